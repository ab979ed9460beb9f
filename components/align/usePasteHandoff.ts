import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import type { MenuItem } from '@/components/ui/useShowMenu';
import { useServices } from '@/context/services';
import { PASTE_ACTION_LABEL } from '@/lib/align/handoffMessage';
import { extractHandoffCode } from '@/lib/align/handoffUrl';

/** The action for messaging apps in which a `clearhop://` URL cannot be tapped. */
export function usePasteHandoff(): MenuItem {
  const { clipboard } = useServices();

  async function pasteHandoff(): Promise<void> {
    // The screen's message for a missing link also covers a refused read.
    const text = await clipboard.readText().catch(() => '');
    router.navigate({ pathname: '/plan', params: { code: extractHandoffCode(text) } });
  }

  return { label: PASTE_ACTION_LABEL, icon: ClipboardPaste, onPress: () => void pasteHandoff() };
}
