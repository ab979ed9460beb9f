import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Reads the flag that app.config.ts sets. Mounting a Google map without a key crashes the app. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
