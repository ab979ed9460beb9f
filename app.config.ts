import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.clearhop.mobile';
const LIGHT_BACKGROUND = '#F3F5F9';
const DARK_BACKGROUND = '#0A101C';

const LOCATION_PURPOSE =
  'Clearhop uses your location to fill in a site’s coordinates, show you on the map and aim the antenna.';
// The app never prompts for motion access. App Store Connect refuses a build without this text,
// because expo-location links the motion activity API (expo/expo#49319).
const MOTION_PURPOSE =
  'Clearhop uses the motion sensors to tell whether the phone is flat enough for the compass.';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;

const isRelease =
  process.env.NODE_ENV === 'production' || process.env.EAS_BUILD_PROFILE === 'production';
if (isRelease && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release needs an https:// URL in EXPO_PUBLIC_API_URL, got ${apiUrl}.`);
}

const config: ExpoConfig = {
  name: 'Clearhop',
  slug: 'clearhop',
  scheme: 'clearhop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The compass heading is that of the top edge in portrait, so a rotated screen would show it
    // 90° or 180° off. An iPad applies an orientation lock only to a full-screen app.
    requireFullScreen: true,
    infoPlist: { 'UISupportedInterfaceOrientations~ipad': ['UIInterfaceOrientationPortrait'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Declared by Expo's template and modules for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The sitemap is a debugging screen, which `clearhop://_sitemap` would open in a release.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackup',
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    // Mounting a Google map without a key crashes, so the Map tab checks this first.
    hasGoogleMapsKey: {
      android: androidGoogleMapsApiKey !== undefined,
      ios: iosGoogleMapsApiKey !== undefined,
    },
  },
};

export default config;
