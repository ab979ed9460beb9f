import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderApp } from '@/test/renderApp';

async function openLinkMenu() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', { name: 'Link actions' }));
  return app;
}

test('an open sheet hides the screen below it from screen readers', async () => {
  await openLinkMenu();

  expect(screen.getByRole('menuitem', { name: 'Swap sites' })).toBeVisible();
  expect(screen.queryByLabelText('Site A latitude')).toBeNull();
});

test('a tap outside the sheet closes it', async () => {
  const { user } = await openLinkMenu();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('menuitem', { name: 'Swap sites' })).toBeNull();
});

test('the back button closes the sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLinkMenu();
  const [, latestListener] = addEventListener.mock.lastCall!;

  act(() => void latestListener({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByRole('menuitem', { name: 'Swap sites' })).toBeNull();
});
