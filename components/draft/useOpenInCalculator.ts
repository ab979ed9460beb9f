import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Draft } from '@/lib/draft/draft';

import { useOpenDraft } from './useOpenDraft';

/** Returns a function that opens a draft and, unless the user declines, shows the Calculator. */
export function useOpenInCalculator(): (draft: Draft) => void {
  const openDraft = useOpenDraft();
  return (draft) => {
    Keyboard.dismiss();
    void openDraft(draft).then((isOpened) => isOpened && router.navigate('/'));
  };
}
