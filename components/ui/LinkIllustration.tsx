import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';

/** Two masts on rolling ground, joined by a dashed beam. */
export function LinkIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={240} height={64} fill="none" strokeWidth={1.6} strokeLinecap="round">
        <Path
          d="M0 52C16 42 32 40 50 47S84 52 104 46S146 46 170 52S220 54 240 40V62H0Z"
          fill={colors.border}
        />
        <Path d="M38 15L205 11" stroke={colors.terrain} strokeDasharray="3 6" />
        <Path d="M23 43L28 15L33 43" stroke={colors.siteA} />
        <Circle cx={28} cy={15} r={4.5} fill={colors.siteA} />
        <Path d="M209 52L214 11L219 50" stroke={colors.siteB} />
        <Circle cx={214} cy={11} r={4.5} fill={colors.siteB} />
      </Svg>
    </View>
  );
}
