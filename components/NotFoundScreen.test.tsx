import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/linkSteps';
import { renderApp } from '@/test/renderApp';

test('an unknown address leads back to the Calculator', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressControl('button', 'Open the Calculator');

  expect(await screen.findByText('Enter two sites to see the path')).toBeVisible();
});
