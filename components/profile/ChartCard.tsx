import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useSettings } from '@/context/settings';
import { describeClearance } from '@/lib/clearance/describeClearance';
import { type ClearanceAnalysis, getClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { listPathWarnings } from '@/lib/clearance/pathWarnings';
import { computeReadout } from '@/lib/clearance/readout';
import { bindUnitsToNumbers, formatFrequency } from '@/lib/format/figures';
import { formatKFactor } from '@/lib/input/kFactor';

import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { ClearanceBadge } from './ClearanceBadge';
import { InteractiveChart } from './InteractiveChart';
import { ProfilePlaceholder } from './ProfilePlaceholder';
import { ReadoutFigures } from './ReadoutFigures';

/** The sentence has a reserved height, so that the sliders below it stay still under a finger. */
const LAYOUTS = {
  regular: { chartHeight: 226, sentenceClass: 'min-h-10' },
  narrow: { chartHeight: 186, sentenceClass: 'min-h-[60px]' },
};

/** The height of `ChartContent` in both layouts. */
const CONTENT_HEIGHT_PT = 360;

/** About two points of the chart's width, as a share of the path. */
const TOUCH_TOLERANCE_FRACTION = 0.007;

interface ChartContentProps {
  pathAnalysis: ClearanceAnalysis;
  /** Null puts the cursor on the critical point. */
  selectedKm: number | null;
  onSelect: (distKm: number) => void;
}

function ChartContent({ pathAnalysis, selectedKm, onSelect }: ChartContentProps): ReactElement {
  const settings = useSettings();
  const { chartHeight, sentenceClass } = LAYOUTS[useIsNarrowScreen() ? 'narrow' : 'regular'];
  const toleranceKm = pathAnalysis.distanceKm * TOUCH_TOLERANCE_FRACTION;
  const readout =
    selectedKm === null
      ? pathAnalysis.criticalPoint
      : computeReadout(pathAnalysis, selectedKm, toleranceKm);

  return (
    <>
      <View className="px-3">
        <ReadoutFigures readout={readout} />
      </View>
      <ChartFrame pathAnalysis={pathAnalysis} height={chartHeight}>
        {(width) => (
          <InteractiveChart
            pathAnalysis={pathAnalysis}
            width={width}
            height={chartHeight}
            readout={readout}
            onSelect={onSelect}
          />
        )}
      </ChartFrame>
      <View className="gap-2 px-4 pb-3.5 pt-1.5">
        <ChartLegend
          status={pathAnalysis.clearanceStatus}
          worstCaseKFactor={pathAnalysis.worstCase.kFactor}
        />
        <Text variant="detail" className={sentenceClass}>
          {bindUnitsToNumbers(describeClearance(pathAnalysis, settings))}
        </Text>
        {listPathWarnings(pathAnalysis, settings).map((warning) => (
          <InlineMessage key={warning} tone="warning" icon={TriangleAlert} message={warning} />
        ))}
      </View>
    </>
  );
}

function formatConditions({ kFactor, freqGHz }: ClearanceAnalysis): string {
  const frequency = freqGHz === null ? '' : ` · ${formatFrequency(freqGHz)}`;
  return `k = ${formatKFactor(kFactor)}${frequency}`;
}

export function ChartCard({
  pathAnalysis,
}: {
  pathAnalysis: ClearanceAnalysis | null;
}): ReactElement {
  const [selectedKm, setSelectedKm] = useState<number | null>(null);
  return (
    <Card variant="flush">
      <View className="min-h-[52px] flex-row items-center justify-between gap-2 pl-3 pr-4">
        <ClearanceBadge status={getClearanceStatus(pathAnalysis)} wording="short" />
        {selectedKm === null ? (
          <Text variant="label" color="muted">
            {pathAnalysis && formatConditions(pathAnalysis)}
          </Text>
        ) : (
          <Button
            variant="link"
            label="To critical point"
            className="shrink"
            onPress={() => setSelectedKm(null)}
          />
        )}
      </View>
      {pathAnalysis ? (
        <ChartContent
          pathAnalysis={pathAnalysis}
          selectedKm={selectedKm}
          onSelect={setSelectedKm}
        />
      ) : (
        <ProfilePlaceholder height={CONTENT_HEIGHT_PT} />
      )}
    </Card>
  );
}
