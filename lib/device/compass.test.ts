import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { Accelerometer } from 'expo-sensors';

import { deviceCompass } from '@/lib/device/compass';

jest.mock('expo-location');

const subscription = { remove: jest.fn() };
const watchNativeHeading = jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
const addAccelerometerListener = jest.spyOn(Accelerometer, 'addListener');
addAccelerometerListener.mockReturnValue(subscription);

async function convertHeading(heading: Partial<LocationHeadingObject>) {
  const listener = jest.fn();
  await deviceCompass.watchHeading(listener);
  const [emitHeading] = watchNativeHeading.mock.calls[0];
  emitHeading({ magHeading: 10, trueHeading: 13, accuracy: 3, ...heading });
  return listener.mock.calls[0][0];
}

test('reports a true heading of exactly −1 as unknown', async () => {
  expect(await convertHeading({ trueHeading: -1 })).toMatchObject({
    magneticHeadingDeg: 10,
    trueHeadingDeg: null,
  });
});

test('wraps a negative true heading under west declination', async () => {
  expect(await convertHeading({ trueHeading: -4 })).toMatchObject({ trueHeadingDeg: 356 });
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
