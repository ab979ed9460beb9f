import type { ReactElement, ReactNode } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDraft } from '@/context/draft';
import { areSitesTooClose, type SiteId, SITES_TOO_CLOSE_MESSAGE } from '@/lib/link/sites';

import { CoordinateFields } from './CoordinateFields';
import { GroundElevationField, GroundElevationStatus } from './GroundElevationField';
import { LocationButton } from './LocationButton';
import { SiteHeader } from './SiteHeader';
import { SiteMoreFields } from './SiteMoreFields';

function SeparationError(): ReactNode {
  const isTooClose = useDraft(({ plan }) => areSitesTooClose(plan));
  return isTooClose && <InlineMessage tone="danger" message={SITES_TOO_CLOSE_MESSAGE} />;
}

export function SiteCard({ siteId }: { siteId: SiteId }): ReactElement {
  return (
    <Card>
      <SiteHeader siteId={siteId} />
      <CoordinateFields siteId={siteId} />
      {siteId === 'B' && <SeparationError />}
      <LocationButton siteId={siteId} />
      <FieldRow>
        <GroundElevationField siteId={siteId} />
        <PlanField
          fieldPath={`site${siteId}.antennaHeightM`}
          quantity="antennaHeightM"
          label="Antenna height"
          accessibilityLabel={`Site ${siteId} antenna height`}
        />
      </FieldRow>
      <GroundElevationStatus siteId={siteId} />
      <FieldRow>
        <PlanField
          fieldPath={`site${siteId}.antennaDiameterM`}
          quantity="antennaDiameterM"
          label="Antenna diameter"
          accessibilityLabel={`Site ${siteId} antenna diameter`}
        />
        <PlanField
          fieldPath={`site${siteId}.efficiencyPct`}
          quantity="efficiencyPct"
          label="Efficiency"
          accessibilityLabel={`Site ${siteId} antenna efficiency`}
        />
      </FieldRow>
      <SiteMoreFields siteId={siteId} />
    </Card>
  );
}
