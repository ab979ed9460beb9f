import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { SystemThemeProvider } from '@/context/theme';
import { advanceTime } from '@/test/renderApp';

import type { Action } from './Button';
import { ToastHost, useShowToast } from './useShowToast';

function renderToastHost(hook = useShowToast) {
  const { result } = renderHook(hook, {
    wrapper: ({ children }) => (
      <SystemThemeProvider>
        <ToastHost>{children}</ToastHost>
      </SystemThemeProvider>
    ),
  });
  return (message: string, action?: Action) =>
    act(async () => result.current({ tone: 'info', message, action }));
}

test('a toast disappears after 3 s', async () => {
  const showToast = renderToastHost();
  await showToast('Saved');

  await advanceTime(2999);
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');

  await advanceTime(1);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a second toast replaces the first and gets its own full duration', async () => {
  const showToast = renderToastHost();
  await showToast('First');
  await advanceTime(2000);

  await showToast('Second');
  await advanceTime(2000);

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

test('the action of a toast runs and closes the toast', async () => {
  const showToast = renderToastHost();
  const onPress = jest.fn();
  await showToast('Moved', { label: 'Undo', onPress });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('showing and hiding a toast does not re-render a caller of the hook', async () => {
  const hookSpy = jest.fn(useShowToast);
  const showToast = renderToastHost(hookSpy);

  await showToast('Saved');
  await advanceTime(3000);

  expect(hookSpy).toHaveBeenCalledTimes(1);
});
