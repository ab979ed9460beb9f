import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenDraft } from '@/components/draft/useOpenDraft';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { KeyFigures } from '@/components/ui/KeyFigures';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { Text } from '@/components/ui/Text';
import { useSenderFiguresStore } from '@/context/align';
import { useLinks } from '@/context/links';
import { useSettings } from '@/context/settings';
import { useCurrentTime } from '@/context/useCurrentTime';
import { computeHandoffAlignment } from '@/lib/align/alignment';
import { describeCalculationSettings } from '@/lib/align/describeAlignment';
import type { Handoff } from '@/lib/align/handoff';
import { createDraftFromHandoff } from '@/lib/align/handoffDraft';
import { addSenderFigures, getSenderFigures } from '@/lib/align/senderFigures';
import { type Draft, getSaveStatus } from '@/lib/draft/draft';
import { formatDistance, formatFigure, formatFrequency } from '@/lib/format/figures';
import { computeDistanceKm } from '@/lib/geo/geodesy';

import { AimingFigures } from './AimingFigures';
import { ExpectedLevelCaveats } from './ExpectedLevelCaveats';

function SavedLinkNotice({ draft }: { draft: Draft }): ReactNode {
  switch (getSaveStatus(draft)) {
    case 'notSaved':
      return null;
    case 'saved':
      return (
        <Notice
          tone="success"
          icon={CircleCheck}
          title="You already have this link"
          message={`Your “${draft.name}” opens, with its readings.`}
        />
      );
    case 'modified':
      return (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="This plan differs from your saved link"
          message={`It opens as unsaved changes to “${draft.name}”. Your readings stay.`}
        />
      );
  }
}

/** Shows a received plan. Nothing on the device changes until the user opens it. */
export function HandoffPreview({ handoff }: { handoff: Handoff }): ReactElement {
  const { content, siteId, expectedLevel, calculationSettings } = handoff;
  const settings = useSettings();
  const senderFiguresStore = useSenderFiguresStore();
  const openDraft = useOpenDraft();
  const draft = createDraftFromHandoff(handoff, useLinks());
  const alignment = computeHandoffAlignment(handoff, new Date(useCurrentTime()));
  const distance = formatDistance(computeDistanceKm(content.siteA, content.siteB), settings);

  async function openHandoff(): Promise<void> {
    if (!(await openDraft(draft))) return;
    addSenderFigures(senderFiguresStore, getSenderFigures(handoff));
    // Replaces this screen, or returns to an Align screen that is open below it.
    router.dismissTo({ pathname: '/align', params: { site: siteId } });
  }

  return (
    <>
      <Card>
        <View className="flex-row gap-2.5">
          <SiteBadge siteId={siteId} />
          <View className="flex-1">
            <Text role="heading" variant="cardTitle">
              At {alignment.siteLabel}
            </Text>
            <Text variant="label" color="muted">
              {distance} to {alignment.remoteSiteLabel}
            </Text>
          </View>
        </View>
        <AimingFigures alignment={alignment} />
      </Card>
      <Card>
        <KeyFigures
          figures={[
            { label: 'Sender’s expected', text: formatFigure(expectedLevel.rxDbm, 'dBm') },
            { label: 'Frequency', text: formatFrequency(content.freqGHz) },
          ]}
        />
        <ExpectedLevelCaveats {...expectedLevel} />
        <InlineMessage
          tone="neutral"
          message={`The sender used ${describeCalculationSettings(calculationSettings)}. Opening the plan does not change your Settings.`}
        />
      </Card>
      <SavedLinkNotice draft={draft} />
      <View className="grow justify-end gap-1">
        <Button icon={Compass} label="Open and align" onPress={() => void openHandoff()} />
        <Button variant="quiet" label="Not now" onPress={navigateBack} />
      </View>
    </>
  );
}
