import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/components/ui/useShowToast';
import { useSenderFiguresStore } from '@/context/align';
import { describeCalculationSettings } from '@/lib/align/describeAlignment';
import {
  addSenderFigures,
  removeSenderFigures,
  type SenderFigures,
} from '@/lib/align/senderFigures';

interface SenderNoticeProps {
  figures: SenderFigures;
  isLevelFromSender: boolean;
}

/** Says which figures come from the other crew, and lets the user return to their own. */
export function SenderNotice({ figures, isLevelFromSender }: SenderNoticeProps): ReactElement {
  const store = useSenderFiguresStore();
  const hasStorageProblem = useStore(store, ({ problem }) => problem !== null);
  const showToast = useShowToast();
  const settingsText = describeCalculationSettings(figures.calculationSettings);

  function discardFigures(): void {
    removeSenderFigures(store, figures.planChecksum);
    showToast({
      tone: 'info',
      message: 'Showing your own figures',
      action: { label: 'Undo', onPress: () => addSenderFigures(store, figures) },
    });
  }

  return (
    <>
      <Notice
        tone="info"
        icon={Users}
        title={
          isLevelFromSender ? 'Tilt and expected level are the sender’s' : 'Tilt is the sender’s'
        }
        message={`Worked out with ${settingsText}, and used until you change the plan.`}
        action={{ label: 'Use my own figures', onPress: discardFigures }}
      />
      {hasStorageProblem && (
        <InlineMessage
          tone="danger"
          icon={CircleAlert}
          message="Could not store the sender’s figures. If Clearhop restarts, open their link again."
        />
      )}
    </>
  );
}
