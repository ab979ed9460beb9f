import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/steps/links';

test('an unknown address leads back to the Calculator', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressControl('button', 'Open the Calculator');

  expect(await screen.findByText('Enter two sites to see the path')).toBeVisible();
});
