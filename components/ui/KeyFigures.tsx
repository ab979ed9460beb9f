import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from './Figure';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface KeyFiguresProps {
  figures: { label: string; text: string }[];
}

/** As many characters of large figures as fit across a 375 pt screen. */
const MAX_LARGE_CHARACTER_COUNT = 26;
/** Fits a label and a large figure. Smaller figures keep it, so that nothing below moves. */
const LARGE_ROW_HEIGHT_PT = 50;

/** A row of two or three large labeled figures. Long figures get smaller, and then wrap. */
export function KeyFigures({ figures }: KeyFiguresProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const isLong = sumBy(figures, ({ text }) => text.length) > MAX_LARGE_CHARACTER_COUNT;
  return (
    <View
      className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-2"
      style={{ minHeight: isNarrow ? 0 : LARGE_ROW_HEIGHT_PT }}
    >
      {figures.map(({ label, text }) => (
        <View key={label} className="min-w-[22%]">
          <Text variant={isNarrow ? 'unit' : 'label'} weight="regular" color="muted">
            {label}
          </Text>
          <Figure
            variant={isNarrow || isLong ? 'cardTitle' : 'keyFigure'}
            weight="bold"
            label={label}
            text={text}
          />
        </View>
      ))}
    </View>
  );
}
