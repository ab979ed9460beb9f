import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { ServicesProvider } from '@/context/services';
import { encodeHandoffUrl } from '@/lib/align/handoffUrl';
import { createFakeServices } from '@/test/fakes/services';
import { createLevelLink, createTestHandoff } from '@/test/fixtures/align';
import { advanceTime } from '@/test/renderApp';
import { pressControl } from '@/test/steps/links';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `clearhop://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const HANDOFF_URL = encodeHandoffUrl(createTestHandoff());
const OTHER_HANDOFF_URL = encodeHandoffUrl(
  createTestHandoff({ siteId: 'A', content: createLevelLink({ name: 'Job 17' }) }),
);

/** Unlike `renderApp`, passes no location, so that expo-router asks the system for the URL. */
async function launchApp(launchUrl: string | null, delayMs = 0) {
  const delayedUrl = new Promise<string | null>((resolve) => {
    setTimeout(() => resolve(launchUrl), delayMs);
  });
  // expo-router reads the first on iOS, and the second on Android.
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(delayedUrl);
  render(
    <ServicesProvider services={createFakeServices()}>
      <ExpoRoot context={getMockContext('./app')} />
    </ServicesProvider>,
  );
  await advanceTime(delayMs);
}

async function emitUrl(url: string) {
  const [, listener] = jest.mocked(addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

test('a URL that launches the app shows its plan above the Calculator', async () => {
  await launchApp(HANDOFF_URL);
  expect(screen.getByRole('heading', { name: 'At Tower' })).toBeOnTheScreen();

  await pressControl('button', 'Not now');

  expect(screen.getByRole('tab', { name: 'Calculator' })).toBeSelected();
});

test('a launch URL that the system reports after two seconds shows its plan', async () => {
  await launchApp(HANDOFF_URL, 2000);

  expect(screen.getByRole('heading', { name: 'At Tower' })).toBeOnTheScreen();
});

test('a URL that reaches the running app shows its plan above the current tab', async () => {
  await launchApp(null);
  await pressControl('tab', 'Settings');

  await emitUrl(HANDOFF_URL);
  expect(screen.getByRole('heading', { name: 'At Tower' })).toBeOnTheScreen();
  await pressControl('button', 'Not now');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('a second URL replaces the plan of the first', async () => {
  await launchApp(HANDOFF_URL);

  await emitUrl(OTHER_HANDOFF_URL);

  expect(screen.getByRole('heading', { name: 'At Hill' })).toBeOnTheScreen();
});

test('a URL opens again after it was dismissed', async () => {
  await launchApp(null);
  await emitUrl(HANDOFF_URL);
  await pressControl('button', 'Not now');

  await emitUrl(HANDOFF_URL);

  expect(screen.getByRole('heading', { name: 'At Tower' })).toBeOnTheScreen();
});

test('a URL opened above Align returns to that screen, at the end that it names', async () => {
  await launchApp(HANDOFF_URL);
  await pressControl('button', 'Open and align');

  await emitUrl(OTHER_HANDOFF_URL);
  await pressControl('button', 'Open and align');
  await pressControl('button', 'Discard changes');
  expect(screen.getByRole('radio', { name: 'At Hill' })).toBeChecked();
  await pressControl('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Calculator' })).toBeSelected();
});
