import { memo, type ReactElement } from 'react';

import { UNKNOWN_TEXT } from '@/lib/format/numbers';

import { Text, type TextProps } from './Text';

interface FigureProps extends Omit<TextProps, 'children'> {
  /** A formatted value such as "12.19 km". */
  text: string;
  /** What the figure is. Screen readers hear "Distance: 12.19 km". */
  label?: string;
}

/** The unit is whatever follows the first space after the last digit. */
const UNIT_PATTERN = /^(.*\d\S*)( \D+)$/;

/** A number with its unit in small, muted type. */
export const Figure = memo(function Figure({
  text,
  label,
  variant = 'body',
  ...props
}: FigureProps): ReactElement {
  const [, value = text, unit] = UNIT_PATTERN.exec(text) ?? [];
  return (
    <Text
      isTabular
      variant={variant}
      weight={variant === 'body' ? 'semibold' : undefined}
      color={text === UNKNOWN_TEXT ? 'muted' : 'foreground'}
      aria-label={label && `${label}: ${text}`}
      {...props}
    >
      {value}
      {unit && (
        <Text variant="unit" color="muted">
          {unit}
        </Text>
      )}
    </Text>
  );
});
