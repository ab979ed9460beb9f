import Constants from 'expo-constants';

import { UNKNOWN_TEXT } from '@/lib/format/numbers';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? UNKNOWN_TEXT;
}
