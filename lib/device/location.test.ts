import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-linking');
jest.mock('expo-location');

function createGrant(details: Partial<Location.LocationPermissionResponse>) {
  const status = Location.PermissionStatus.GRANTED;
  return { status, granted: true, canAskAgain: true, expires: 'never' as const, ...details };
}

test.each([
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
] as const)('a grant with %j has isApproximate %s', async (details, isApproximate) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(createGrant(details));

  expect(await deviceLocation.requestPermission()).toEqual({ status: 'granted', isApproximate });
});

test('reads the permission without prompting', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(createGrant({}));

  expect(await deviceLocation.getPermission()).toMatchObject({ status: 'granted' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('takes a fix at the highest accuracy and drops its altitude', async () => {
  const motion = { altitude: 31, altitudeAccuracy: 9, heading: null, speed: null };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: 10.77652, longitude: 106.70098, accuracy: 6, ...motion },
    timestamp: 1_700_000_000_000,
  });

  expect(await deviceLocation.getCurrentFix()).toEqual({
    position: { lat: 10.77652, lng: 106.70098 },
    accuracyM: 6,
    timestampMs: 1_700_000_000_000,
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Highest,
  });
});

test('opens the system settings', async () => {
  await deviceLocation.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
