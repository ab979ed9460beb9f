import { memo, type ReactElement } from 'react';
import { type TextAnchor, Text as SvgText } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';
import type { ColorToken } from '@/lib/theme/palettes';

/** No `fontWeight`: on Android, a bold weight replaces a font loaded at run time with the system's. */
const VARIANTS = {
  tick: { fontFamily: 'Inter_400Regular', fontSize: 11 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 12 },
};

interface ChartTextProps {
  x: number;
  /** Of the baseline. */
  y: number;
  text: string;
  variant: keyof typeof VARIANTS;
  anchor?: TextAnchor;
  color?: ColorToken;
}

export const ChartText = memo(function ChartText({
  x,
  y,
  text,
  variant,
  anchor = 'middle',
  color = 'muted',
}: ChartTextProps): ReactElement {
  const colors = useThemeColors();
  const textProps = { x, y, textAnchor: anchor, ...VARIANTS[variant] };
  return (
    <>
      {/* An outline keeps a label legible where it crosses a line. */}
      {variant === 'label' && (
        <SvgText {...textProps} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={colors[color]}>
        {text}
      </SvgText>
    </>
  );
});
