import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

test('an unknown address leads back to the Calculator', async () => {
  const { user } = await renderApp({ initialUrl: '/unknown' });

  await user.press(await screen.findByRole('button', { name: 'Open the Calculator' }));

  expect(await screen.findByText('Enter two sites to see the path')).toBeVisible();
});
