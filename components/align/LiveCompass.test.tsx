import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '@/components/ui/Text';
import { createFakeServices, createServicesWithLocation } from '@/test/fakes/services';
import { createLevelLink } from '@/test/fixtures/align';
import { changeSite } from '@/test/fixtures/links';
import { advanceTime } from '@/test/renderApp';
import { emitHeading, renderAlign } from '@/test/steps/align';
import { pressControl } from '@/test/steps/links';

// Unwraps `memo`, which would hide the renders of a text's parent.
jest.mock('@/components/ui/Text', () => {
  const actual = jest.requireActual('@/components/ui/Text');
  return { ...actual, Text: actual.Text.type };
});

function createNorthwardLink(lat: number, lng: number) {
  return changeSite(changeSite(createLevelLink(), 'A', { lat, lng }), 'B', { lat: lat + 0.1, lng });
}

/** NOAA's WMM2025 test value at site A is 17.49° west, so the magnetic azimuth is 17.49°. */
async function renderCompass(services = createServicesWithLocation()) {
  await renderAlign({ link: createNorthwardLink(-13, -59), services });
  return services;
}

function expectFiguresWithoutGuidance() {
  expect(screen.getByLabelText('Compass: From true north 0.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('True: 0.00°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Magnetic: 17.5°')).toBeOnTheScreen();
}

test.each([
  [9.49, 'Turn right 8°'],
  [27.49, 'Turn left 10°'],
  [17.49, 'On bearing'],
])('a magnetic heading of %d° reads "%s"', async (headingDeg, instruction) => {
  await emitHeading(await renderCompass(), headingDeg);

  expect(screen.getByLabelText(`Compass: ${instruction}`)).toBeOnTheScreen();
});

test('reaching the bearing plays one haptic, and another only after a clear turn away', async () => {
  const services = await renderCompass();

  for (const headingDeg of [40, 18, 21, 17]) await emitHeading(services, headingDeg);
  expect(services.haptics.playFeedback).toHaveBeenCalledTimes(1);

  for (const headingDeg of [30, 17]) await emitHeading(services, headingDeg);
  expect(services.haptics.playFeedback).toHaveBeenCalledTimes(2);
});

test('a heading update re-renders only the dial', async () => {
  const services = await renderCompass();
  await emitHeading(services, 100);
  // A component that renders again passes a new props object to each of its texts.
  const listTextProps = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const previousProps = new Set(listTextProps());

  await emitHeading(services, 9.49);

  const updatedProps = listTextProps().filter((props) => !previousProps.has(props));
  expect(updatedProps.map(({ children }) => children)).toEqual(['8°', 'Turn right']);
});

test('without a sensor, the figures stay', async () => {
  const services = createServicesWithLocation();
  services.compass.isAvailable.mockResolvedValue(false);
  await renderCompass(services);

  expect(screen.getByText('This device has no compass')).toBeOnTheScreen();
  expectFiguresWithoutGuidance();
});

test('location permission is requested only on a press, and then the compass starts', async () => {
  const services = await renderCompass(createFakeServices());
  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expectFiguresWithoutGuidance();

  await pressControl('button', 'Allow location');
  await emitHeading(services, 9.49);

  expect(screen.getByLabelText('Compass: Turn right 8°')).toBeOnTheScreen();
});

test('after a denial, the compass starts on return from the system settings', async () => {
  const services = createFakeServices();
  services.location.state.permissionStatus = 'denied';
  await renderCompass(services);
  expectFiguresWithoutGuidance();

  await pressControl('button', 'Open settings');
  await act(async () => services.appState.setForeground(false));
  services.location.state.permissionStatus = 'granted';
  await act(async () => services.appState.setForeground(true));
  await emitHeading(services, 9.49);

  expect(services.location.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Compass: Turn right 8°')).toBeOnTheScreen();
});

test('location services that are off are named as the cause', async () => {
  const services = createFakeServices();
  Object.assign(services.location.state, { isEnabled: false, permissionStatus: 'denied' });
  await renderCompass(services);

  expect(screen.getByText('Location is switched off on this device')).toBeOnTheScreen();
});

test('poor calibration adds a warning to the instruction', async () => {
  await emitHeading(await renderCompass(), 9.49, false);

  expect(screen.getByText(/^Poor calibration/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Compass: Turn right 8°')).toBeOnTheScreen();
});

test('a phone that is not flat gets no instruction and no haptic', async () => {
  const services = await renderCompass();

  act(() => services.compass.emitIsFlat(false));
  await emitHeading(services, 17.49);

  expect(screen.getByText(/^Hold the phone flat/)).toBeOnTheScreen();
  expect(services.haptics.playFeedback).not.toHaveBeenCalled();
  expectFiguresWithoutGuidance();
});

test('a sensor that reports nothing for 5 s is reported until its first heading', async () => {
  const services = await renderCompass();

  await advanceTime(5000);
  expect(screen.getByText('The compass is not responding')).toBeOnTheScreen();

  await emitHeading(services, 9.49);
  expect(screen.queryByText('The compass is not responding')).toBeNull();
});

test('a sensor that fails to start can be tried again', async () => {
  const services = createServicesWithLocation();
  services.compass.watchHeading.mockRejectedValueOnce(new Error('Heading unavailable'));
  await renderCompass(services);

  await pressControl('button', 'Try again');
  await emitHeading(services, 9.49);

  expect(screen.getByLabelText('Compass: Turn right 8°')).toBeOnTheScreen();
});

test('in the blackout zone of the magnetic pole, the sensors stay off', async () => {
  const services = createServicesWithLocation();
  await renderAlign({ link: createNorthwardLink(87, -154), services });

  expect(screen.getByText('No compass works here')).toBeOnTheScreen();
  expect(services.compass.getListenerCount()).toBe(0);
});

test('the sensors stop and the screen may sleep while another screen is on top', async () => {
  const { compass, keepAwake } = await renderCompass();
  const getCounts = () => [compass.getListenerCount(), keepAwake.getLockCount()];

  await act(async () => router.push('/about'));
  expect(getCounts()).toEqual([0, 0]);

  await act(async () => router.back());
  expect(getCounts()).toEqual([2, 1]);
});

test('the sensors stop in the background', async () => {
  const { appState, compass } = await renderCompass();
  expect(compass.getListenerCount()).toBe(2);

  await act(async () => appState.setForeground(false));

  expect(compass.getListenerCount()).toBe(0);
});

test('a subscription that resolves after the screen has closed is removed', async () => {
  const services = createServicesWithLocation();
  const unsubscribe = jest.fn();
  services.compass.watchHeading.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(unsubscribe), 1000)),
  );
  await renderCompass(services);

  await pressControl('button', 'Back');
  await advanceTime(1000);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
