import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { Accelerometer } from 'expo-sensors';

import { deviceCompass } from './compass';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const subscription = { remove: jest.fn() };
const watchNativeHeading = jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
const addAccelerometerListener = jest.mocked(Accelerometer.addListener);
addAccelerometerListener.mockReturnValue(subscription);

async function convertHeading(heading: Partial<LocationHeadingObject>) {
  const listener = jest.fn();
  await deviceCompass.watchHeading(listener);
  const [emitHeading] = watchNativeHeading.mock.calls[0];
  emitHeading({ magHeading: 10, trueHeading: 13, accuracy: 3, ...heading });
  return listener.mock.calls[0][0];
}

test('reports the magnetic heading while the true heading is unknown', async () => {
  expect(await convertHeading({ trueHeading: -1 })).toMatchObject({ magneticHeadingDeg: 10 });
});

test('wraps a heading of 360° to 0°', async () => {
  expect(await convertHeading({ magHeading: 360 })).toMatchObject({ magneticHeadingDeg: 0 });
});

test.each([
  [3, true],
  [2, false],
])('accuracy level %i has isCalibrated %s', async (accuracy, isCalibrated) => {
  expect(await convertHeading({ accuracy })).toMatchObject({ isCalibrated });
});

test.each([
  ['face up on iOS', true, { x: 0, y: 0, z: -1 }],
  ['face up on Android', true, { x: 0, y: 0, z: 1 }],
  ['raised by 30°', true, { x: 0, y: 0.5, z: 0.866 }],
  ['raised by 60°', false, { x: 0, y: 0.866, z: 0.5 }],
  ['on its side', false, { x: 1, y: 0, z: 0 }],
])('a phone %s has isFlat %s', (_posture, isFlat, gravity) => {
  const listener = jest.fn();
  deviceCompass.watchIsFlat(listener);
  const [emitMeasurement] = addAccelerometerListener.mock.calls[0];

  emitMeasurement({ ...gravity, timestamp: 0 });

  expect(listener).toHaveBeenCalledWith(isFlat);
});

test('unsubscribing stops each sensor', async () => {
  const stopHeading = await deviceCompass.watchHeading(jest.fn());
  const stopAccelerometer = deviceCompass.watchIsFlat(jest.fn());

  stopHeading();
  stopAccelerometer();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
