import type { ReactElement } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { FieldRow } from '@/components/ui/FieldRow';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import type { Axis } from '@/lib/geo/coordinates';
import { setCoordinates, splitCoordinatePair } from '@/lib/link/editPlan';
import type { SiteId } from '@/lib/link/sites';

const AXIS_LABELS: Record<Axis, string> = { lat: 'Latitude', lng: 'Longitude' };

/** Room for "−179.123456 °" and for "179°59′59.99″W". */
const MIN_FIELD_WIDTHS_PT = { dd: 138, dms: 156 };

function CoordinateField({ siteId, axis }: { siteId: SiteId; axis: Axis }): ReactElement {
  const { updatePlan } = useDraftActions();

  function splitPair(): void {
    updatePlan((plan) => splitCoordinatePair(plan, siteId, axis));
  }

  return (
    <PlanField
      fieldPath={`site${siteId}.${axis}`}
      quantity={axis}
      label={AXIS_LABELS[axis]}
      accessibilityLabel={`Site ${siteId} ${AXIS_LABELS[axis].toLowerCase()}`}
      onChange={(entry, isPaste) => {
        updatePlan((plan) => setCoordinates(plan, siteId, { [axis]: entry }));
        // A pair that is still being typed stays in one field until the user leaves it.
        if (isPaste) splitPair();
      }}
      onBlur={splitPair}
    />
  );
}

export function CoordinateFields({ siteId }: { siteId: SiteId }): ReactElement {
  const { coordFormat } = useSettings();
  return (
    <FieldRow minFieldWidth={MIN_FIELD_WIDTHS_PT[coordFormat]}>
      <CoordinateField siteId={siteId} axis="lat" />
      <CoordinateField siteId={siteId} axis="lng" />
    </FieldRow>
  );
}
