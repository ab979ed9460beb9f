import { router } from 'expo-router';

import type { Action } from './Button';

/** A screen that a URL opened directly has no history, and returns to the Calculator. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const CALCULATOR_ACTION: Action = {
  label: 'Open the Calculator',
  onPress: () => router.dismissTo('/'),
};
