import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/context/services';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';

interface RenderAppOptions {
  initialUrl?: string;
  services?: FakeServices;
}

/** Runs the timers due within `durationMs` of fake time, and renders what they change. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on fake timers, and resolves once it has read its storage. */
export async function renderApp({
  initialUrl = '/',
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);

  return {
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname,
    /** Leaves the app as a user would, then starts it again on the same storage and server. */
    restartApp: async (url = '/'): Promise<void> => {
      await act(async () => services.appState.setForeground(false));
      await advanceTime(0);
      screen.unmount();
      await renderApp({ initialUrl: url, services });
    },
  };
}
