import { useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { decodeHandoffCode, type HandoffError } from '@/lib/align/handoffUrl';

import { HandoffPreview } from './HandoffPreview';
import { usePasteHandoff } from './usePasteHandoff';

const ERROR_STATES: Record<HandoffError, { icon: LucideIcon; title: string; message: string }> = {
  missing: {
    icon: ClipboardX,
    title: 'No Clearhop link to paste',
    message: 'Copy the other crew’s whole message, then paste again. Allow pasting if asked.',
  },
  malformed: {
    icon: Unlink,
    title: 'This link is damaged',
    message:
      'It was cut short or changed on the way. Copy the whole message and paste it, or ask the crew to send it again.',
  },
  unsupportedVersion: {
    icon: CircleArrowUp,
    title: 'This link needs a newer Clearhop',
    message: 'Update the app to open it. Until then, use the figures in the message.',
  },
  tooLarge: {
    icon: Unlink,
    title: 'This link is too large',
    message: 'It holds more than any Clearhop plan. Ask the crew to send it again.',
  },
};

/** The target of `clearhop://plan?code=…`. */
export function HandoffScreen(): ReactElement {
  const code = String(useLocalSearchParams().code ?? '');
  const result = useMemo(() => decodeHandoffCode(code), [code]);
  const pasteAction = usePasteHandoff();
  return (
    <StackScreen
      title="Plan from a crew"
      subtitle={result.ok ? result.value.content.name : undefined}
    >
      <ScreenScrollView>
        {result.ok ? (
          <HandoffPreview handoff={result.value} />
        ) : (
          <EmptyState {...ERROR_STATES[result.error]} action={pasteAction} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
