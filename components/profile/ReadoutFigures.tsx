import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useSettings } from '@/context/settings';
import { formatFresnelFraction } from '@/lib/clearance/describeClearance';
import type { Readout } from '@/lib/clearance/readout';
import { formatDistance, formatHeight } from '@/lib/format/figures';

/** The values at the chart's cursor. They sit above the chart, where a finger does not hide them. */
export function ReadoutFigures({ readout }: { readout: Readout | null }): ReactElement {
  const settings = useSettings();
  const isNarrow = useIsNarrowScreen();
  // The row count must not depend on the values, or the chart would move during a drag.
  const hasTwoRows = useHasLargeText();
  const figures = [
    { label: 'From A', text: formatDistance(readout?.distKm ?? null, settings) },
    { label: 'Ground', text: formatHeight(readout?.groundElevM ?? null, settings, 0) },
    { label: 'Clearance', text: formatHeight(readout?.clearanceM ?? null, settings, 1) },
    { label: 'Fresnel', text: formatFresnelFraction(readout?.fresnelFraction ?? null) },
  ];
  return (
    <View
      className={`flex-row rounded-control bg-input px-1 py-1.5 ${hasTwoRows ? 'flex-wrap gap-y-1' : ''}`}
    >
      {figures.map(({ label, text }) => (
        <View key={label} className={`items-center ${hasTwoRows ? 'w-1/2' : 'min-w-[20%] grow'}`}>
          <Text variant="unit" weight="regular" color="muted">
            {label}
          </Text>
          <Figure
            variant={isNarrow ? 'label' : 'body'}
            weight="semibold"
            label={label}
            text={text}
          />
        </View>
      ))}
    </View>
  );
}
