import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import {
  describeSuggestions,
  listSuggestionOptions,
  type SuggestionOption,
} from '@/lib/clearance/describeSuggestions';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';
import { suggestHeights } from '@/lib/clearance/suggestHeights';
import { updateSite } from '@/lib/link/editPlan';
import { SITE_IDS } from '@/lib/link/sites';
import type { AntennaHeights } from '@/lib/propagation/clearance';

import { HeightSlider } from './HeightSlider';

function SuggestionButton({ label, value, heights }: SuggestionOption): ReactElement {
  const { updatePlan } = useDraftActions();
  const layoutClass = useHasLargeText()
    ? 'min-h-11 flex-row justify-between gap-2 px-3'
    : 'min-h-14 flex-1 justify-center px-0.5';
  const color = heights ? 'primary' : 'muted';

  function applyHeights({ A, B }: AntennaHeights): void {
    updatePlan((plan) =>
      updateSite(updateSite(plan, 'A', { antennaHeightM: A }), 'B', { antennaHeightM: B }),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label} ${value}`}
      disabled={!heights}
      onPress={() => heights && applyHeights(heights)}
      className={`items-center rounded-control py-1.5 active:opacity-60 ${layoutClass} ${heights ? 'bg-primarySubtle' : 'bg-input'}`}
    >
      <Text variant="unit" color={color}>
        {label}
      </Text>
      <Text
        variant={heights ? 'body' : 'label'}
        weight="semibold"
        color={color}
        isTabular={heights !== null}
        className="shrink text-center"
      >
        {value}
      </Text>
    </Pressable>
  );
}

function HeightSuggestions({ pathAnalysis }: { pathAnalysis: ClearanceAnalysis }): ReactElement {
  const settings = useSettings();
  const hasLargeText = useHasLargeText();
  const suggestions = suggestHeights(pathAnalysis, settings);
  const options = listSuggestionOptions(suggestions, settings);
  return (
    <View className="gap-2">
      <Text variant="label" color="muted">
        {describeSuggestions(suggestions, settings)}
      </Text>
      {options.length > 0 && (
        <View className={hasLargeText ? 'gap-2' : 'flex-row gap-2'}>
          {options.map((option, index) => (
            <SuggestionButton key={index} {...option} />
          ))}
        </View>
      )}
    </View>
  );
}

export function HeightsCard({
  pathAnalysis,
}: {
  pathAnalysis: ClearanceAnalysis | null;
}): ReactElement {
  return (
    <Card>
      <View className="gap-1.5">
        <CardHeader title="Antenna heights" />
        {SITE_IDS.map((siteId) => (
          <HeightSlider key={siteId} siteId={siteId} />
        ))}
      </View>
      {pathAnalysis && <HeightSuggestions pathAnalysis={pathAnalysis} />}
    </Card>
  );
}
