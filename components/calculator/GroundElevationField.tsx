import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useDraft, useDraftActions } from '@/context/draft';
import { useElevationRequest } from '@/context/draftTerrain';
import { useSettings } from '@/context/settings';
import { resetToAutomaticElevation, setManualElevation } from '@/lib/link/editPlan';
import { isManualElevationStale, needsAutomaticElevation } from '@/lib/link/groundElevation';
import type { SiteId } from '@/lib/link/sites';

export function GroundElevationField({ siteId }: { siteId: SiteId }): ReactElement {
  const { heightUnit } = useSettings();
  const { updatePlan } = useDraftActions();
  const isNarrow = useIsNarrowScreen();
  const isAutomatic = useDraft(({ plan }) => plan[`site${siteId}`].elevSource === 'auto');
  const isEmpty = useDraft(({ plan }) => plan[`site${siteId}`].groundElevM === null);
  const { status } = useElevationRequest(siteId);
  const isLoading = isAutomatic && (status === 'loading' || status === 'downloading');

  return (
    <PlanField
      isOptional
      fieldPath={`site${siteId}.groundElevM`}
      quantity="groundElevM"
      label="Ground elevation"
      accessibilityLabel={`Site ${siteId} ground elevation`}
      placeholder={isLoading ? 'Loading…' : undefined}
      suffix={
        isAutomatic && !isNarrow && status !== 'unavailable' ? `auto · ${heightUnit}` : heightUnit
      }
      onChange={(entry) => updatePlan((plan) => setManualElevation(plan, siteId, entry))}
      onBlur={() => {
        if (isEmpty && !isAutomatic) updatePlan((plan) => resetToAutomaticElevation(plan, siteId));
      }}
    />
  );
}

function ManualElevationStatus({ siteId }: { siteId: SiteId }): ReactElement {
  const { updatePlan } = useDraftActions();
  const isStale = useDraft(({ plan }) => isManualElevationStale(plan[`site${siteId}`]));
  return (
    <>
      {isStale && (
        <InlineMessage
          tone="warning"
          icon={TriangleAlert}
          message="This elevation was typed for another position"
        />
      )}
      <Button
        variant="link"
        icon={Undo2}
        label="Use terrain value"
        accessibilityLabel={`Use terrain value for site ${siteId}`}
        className="-my-2.5 self-start"
        onPress={() => updatePlan((plan) => resetToAutomaticElevation(plan, siteId))}
      />
    </>
  );
}

/** The full-width line under the ground elevation field. */
export function GroundElevationStatus({ siteId }: { siteId: SiteId }): ReactNode {
  const isManual = useDraft(({ plan }) => plan[`site${siteId}`].elevSource === 'manual');
  const isMissing = useDraft(({ plan }) => needsAutomaticElevation(plan[`site${siteId}`]));
  const { status } = useElevationRequest(siteId);

  if (isManual) return <ManualElevationStatus siteId={siteId} />;
  if (isMissing && status === 'downloading') {
    return <InlineMessage tone="neutral" icon={CloudDownload} message="Downloading terrain…" />;
  }
  if (isMissing && status === 'unavailable') {
    return (
      <InlineMessage
        tone="warning"
        icon={CloudOff}
        message="Elevation unavailable — enter manually"
      />
    );
  }
  return null;
}
