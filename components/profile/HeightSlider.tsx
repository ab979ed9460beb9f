import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlanField } from '@/components/draft/PlanField';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { MAX_FONT_SCALE } from '@/components/ui/theme';
import { useDraft, useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { useThemeColors } from '@/context/theme';
import { formatHeight } from '@/lib/format/figures';
import { METERS_PER_HEIGHT_UNIT } from '@/lib/format/units';
import { getEntryValue } from '@/lib/input/numberEntry';
import { setEntry } from '@/lib/link/editPlan';
import { getEntry } from '@/lib/link/fieldPaths';
import { RANGES } from '@/lib/link/limits';
import type { SiteId } from '@/lib/link/sites';
import type { DisplaySettings } from '@/lib/settings/settings';

const STEP_COUNT = 200;
const FIELD_WIDTH_PT = 96;

const styles = StyleSheet.create({ slider: { flex: 1, height: 44 } });

/** A square-root scale gives common mast heights, up to 75 m, half of the track. */
function toSliderValue(heightM: number): number {
  return Math.round(STEP_COUNT * Math.sqrt(heightM / RANGES.antennaHeightM.max));
}

/** Rounds to a whole meter or foot. */
function toHeightM(sliderValue: number, { heightUnit }: DisplaySettings): number {
  const heightM = RANGES.antennaHeightM.max * (sliderValue / STEP_COUNT) ** 2;
  const unitM = METERS_PER_HEIGHT_UNIT[heightUnit];
  return round(Math.round(heightM / unitM) * unitM, 4);
}

export const HeightSlider = memo(function HeightSlider({
  siteId,
}: {
  siteId: SiteId;
}): ReactElement {
  const settings = useSettings();
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const { updatePlan } = useDraftActions();
  const fieldPath = `site${siteId}.antennaHeightM` as const;
  const heightM = useDraft(({ plan }) => getEntryValue(getEntry(plan, fieldPath)));

  return (
    <View className="flex-row items-start gap-2">
      <View className="h-11 justify-center">
        <SiteBadge siteId={siteId} />
      </View>
      <Slider
        accessibilityLabel={`Adjust antenna ${siteId}`}
        accessibilityValue={{ text: formatHeight(heightM, settings, 1) }}
        maximumValue={STEP_COUNT}
        step={1}
        value={toSliderValue(heightM ?? 0)}
        onValueChange={(value) =>
          updatePlan((plan) => setEntry(plan, fieldPath, toHeightM(value, settings)))
        }
        minimumTrackTintColor={colors[`site${siteId}`]}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors[`site${siteId}`]}
        style={styles.slider}
      />
      <View style={{ width: FIELD_WIDTH_PT * clamp(fontScale, 1, MAX_FONT_SCALE) }}>
        <PlanField
          isLabelHidden
          label={`Antenna ${siteId} height`}
          fieldPath={fieldPath}
          quantity="antennaHeightM"
        />
      </View>
    </View>
  );
});
