import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useShareText } from '@/components/ui/useShareText';
import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import type { Alignment } from '@/lib/align/alignment';
import { createHandoff } from '@/lib/align/handoff';
import { writeHandoffMessage } from '@/lib/align/handoffMessage';

export function SendToCrewButton({ alignment }: { alignment: Alignment }): ReactElement {
  const { getDraft } = useDraftActions();
  const settings = useSettings();
  const shareText = useShareText();
  const showToast = useShowToast();

  function sendHandoff(): void {
    const handoff = createHandoff(getDraft(), alignment);
    if (handoff) return shareText(writeHandoffMessage(handoff, settings, new Date()));
    showToast({
      tone: 'danger',
      message: 'The plan has an empty or invalid field. Correct it in the Calculator, then send.',
    });
  }

  return (
    <Button variant="secondary" icon={Send} label="Send to the other crew" onPress={sendHandoff} />
  );
}
