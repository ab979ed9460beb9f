import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { useDraftReportMenuItem } from '@/components/files/useExportMenuItems';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { CALCULATOR_ACTION } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSenderFigures } from '@/context/align';
import { useLinkAnalysis } from '@/context/analysis';
import { useDraft, useDraftPath } from '@/context/draft';
import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import { useCurrentTime } from '@/context/useCurrentTime';
import { computeAlignment } from '@/lib/align/alignment';
import { getExpectedLevel } from '@/lib/align/expectedLevel';
import { getDraftTitle } from '@/lib/draft/draft';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getOtherSiteId, getSiteLabel, type Path, SITE_IDS, type SiteId } from '@/lib/link/sites';

import { AimingFigures } from './AimingFigures';
import { LevelCard } from './LevelCard';
import { LiveCompass } from './LiveCompass';
import { MeasurementsCard } from './MeasurementsCard';
import { ReferencesCard } from './ReferencesCard';
import { SenderNotice } from './SenderNotice';
import { SendToCrewButton } from './SendToCrewButton';
import { usePasteHandoff } from './usePasteHandoff';
import { useSelectedSite } from './useSelectedSite';

/** Keeps the diagnosis visible between the level field and the keyboard. */
const KEYBOARD_GAP_PT = 150;

/** What a segment shows in full on the smallest phone. */
const MAX_SEGMENT_NAME_LENGTH = 13;

/** Long names carry their letter, because they may look alike once truncated. */
function listSiteOptions(plan: DraftPlan): { value: SiteId; label: string }[] {
  return SITE_IDS.map((value) => {
    const name = getSiteLabel(plan[`site${value}`], value);
    return {
      value,
      label: name.length > MAX_SEGMENT_NAME_LENGTH ? `At ${value}: ${name}` : `At ${name}`,
    };
  });
}

function ReportButton(): ReactElement {
  return <Button variant="secondary" {...useDraftReportMenuItem()} />;
}

function AlignContent({ path }: { path: Path }): ReactElement {
  const { keepAwake } = useServices();
  const plan = useDraft((draft) => draft.plan);
  const senderFigures = useSenderFigures();
  const [siteId, selectSite] = useSelectedSite(path);
  const alignment = computeAlignment({
    plan,
    path,
    siteId,
    senderFigures,
    calculationSettings: useSettings(),
    expectedLevel: getExpectedLevel(useLinkAnalysis()),
    time: new Date(useCurrentTime()),
  });
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Your end"
        className="mx-4 mb-2 border border-border"
        options={listSiteOptions(plan)}
        value={siteId}
        onChange={selectSite}
      />
      <ScreenScrollView bottomOffset={KEYBOARD_GAP_PT}>
        <LiveCompass alignment={alignment} />
        <Card>
          <AimingFigures alignment={alignment} />
          <InlineMessage
            tone="neutral"
            message="Steel disturbs a compass. Take the bearing away from the tower, then peak on signal."
          />
          {senderFigures && (
            <SenderNotice figures={senderFigures} isLevelFromSender={alignment.isLevelFromSender} />
          )}
        </Card>
        <LevelCard
          key={siteId}
          alignment={alignment}
          // A late GPS fix must not change the end while the user types.
          onFieldFocus={() => selectSite(siteId)}
        />
        <MeasurementsCard siteId={siteId} />
        <ReferencesCard alignment={alignment} />
        <MeasurementsCard siteId={getOtherSiteId(siteId)} />
        <SendToCrewButton alignment={alignment} />
        <ReportButton />
      </ScreenScrollView>
    </>
  );
}

function MissingPath(): ReactElement {
  const pasteAction = usePasteHandoff();
  return (
    <ScreenScrollView>
      <EmptyState
        title="Nothing to align yet"
        message="Enter both sites in the Calculator, or open the plan that another crew sent you."
        action={CALCULATOR_ACTION}
      >
        <Button variant="link" {...pasteAction} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function AlignScreen(): ReactElement {
  const title = useDraft(getDraftTitle);
  const path = useDraftPath();
  return (
    <StackScreen title="Align" subtitle={title}>
      {path ? <AlignContent path={path} /> : <MissingPath />}
    </StackScreen>
  );
}
