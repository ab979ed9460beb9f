import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { hasGoogleMapsKey } from './hasGoogleMapsKey';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test.each(['ios', 'android'])('a key for %s counts only on that platform', (platform) => {
  Constants.expoConfig!.extra = {
    hasGoogleMapsKey: { ios: false, android: false, [platform]: true },
  };

  expect(hasGoogleMapsKey()).toBe(platform === Platform.OS);
});

test('a configuration without the flag has no key', () => {
  Constants.expoConfig!.extra = undefined;

  expect(hasGoogleMapsKey()).toBe(false);
});
