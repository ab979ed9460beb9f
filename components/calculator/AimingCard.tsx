import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowList } from '@/components/ui/Row';
import { useDeferredAnalysis } from '@/context/analysis';
import { useSettings } from '@/context/settings';
import { formatAzimuth, formatHeight, formatTilt } from '@/lib/format/figures';

import { ResultsHeader, SiteResultRow } from './ResultRow';

export function AimingCard(): ReactElement {
  const settings = useSettings();
  const { siteA, siteB } = useDeferredAnalysis().results;
  return (
    <Card variant="rows">
      <RowList>
        <ResultsHeader title="Aiming" />
        <SiteResultRow
          label="Azimuth, true"
          textA={formatAzimuth(siteA.azimuthDeg)}
          textB={formatAzimuth(siteB.azimuthDeg)}
        />
        <SiteResultRow
          label="Tilt"
          textA={formatTilt(siteA.tiltDeg)}
          textB={formatTilt(siteB.tiltDeg)}
        />
        <SiteResultRow
          label="Ground"
          textA={formatHeight(siteA.groundElevM, settings)}
          textB={formatHeight(siteB.groundElevM, settings)}
        />
        <SiteResultRow
          label="Antenna centre"
          textA={formatHeight(siteA.antennaElevationM, settings)}
          textB={formatHeight(siteB.antennaElevationM, settings)}
        />
      </RowList>
      <Button
        variant="secondary"
        icon={Compass}
        label="Align on site"
        className="mb-3 mt-1.5"
        onPress={() => router.navigate('/align')}
      />
    </Card>
  );
}
