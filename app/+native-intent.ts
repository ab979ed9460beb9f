import { getInitialURL } from 'expo-linking';
import type { NativeIntent } from 'expo-router';
import { Platform } from 'react-native';

/** On Android, expo-router drops a launch URL after a 150 ms timeout. This reads it without one. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!initial || Platform.OS !== 'android') return path;
  return getInitialURL().then(
    (launchUrl) => launchUrl ?? path,
    () => path,
  );
};
