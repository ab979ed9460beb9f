import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useThemeColors } from '@/context/theme';
import type { ColorToken } from '@/lib/theme/palettes';

import { MAX_FONT_SCALE, TABULAR_FIGURES } from './theme';

const WEIGHT_CLASSES = {
  regular: 'font-inter-regular',
  medium: 'font-inter-medium',
  semibold: 'font-inter-semibold',
  bold: 'font-inter-bold',
};

const VARIANTS = {
  display: { sizeClass: 'text-[44px] leading-[52px] tracking-[-1px]', weight: 'bold' },
  screenTitle: { sizeClass: 'text-[28px] leading-[34px] tracking-[-0.6px]', weight: 'bold' },
  keyFigure: { sizeClass: 'text-[22px] leading-[28px] tracking-[-0.6px]', weight: 'bold' },
  header: { sizeClass: 'text-[20px] leading-[26px] tracking-[-0.4px]', weight: 'bold' },
  cardTitle: { sizeClass: 'text-[17px] leading-[22px] tracking-[-0.2px]', weight: 'semibold' },
  body: { sizeClass: 'text-[15px] leading-[21px]', weight: 'regular' },
  detail: { sizeClass: 'text-[14px] leading-[20px]', weight: 'regular' },
  label: { sizeClass: 'text-[13px] leading-[18px]', weight: 'regular' },
  unit: { sizeClass: 'text-[12px] tracking-[0px]', weight: 'medium' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorToken;
  /** Gives all digits one width, for numbers that change or line up. */
  isTabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  isTabular = false,
  className = '',
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, isTabular && TABULAR_FIGURES]}
      {...props}
    />
  );
});
