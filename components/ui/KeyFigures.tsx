import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from './Figure';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface KeyFiguresProps {
  figures: { label: string; text: string }[];
}

/** A row of two or three large labelled figures. It wraps rather than clips. */
export function KeyFigures({ figures }: KeyFiguresProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-2">
      {figures.map(({ label, text }) => (
        <View key={label} className="min-w-[22%]">
          <Text variant={isNarrow ? 'unit' : 'label'} weight="regular" color="muted">
            {label}
          </Text>
          <Figure
            variant={isNarrow ? 'cardTitle' : 'keyFigure'}
            weight="bold"
            label={label}
            text={text}
          />
        </View>
      ))}
    </View>
  );
}
