import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeScheme } from '@/context/theme';
import { PALETTES } from '@/lib/theme/palettes';

const VARIABLES = mapValues(PALETTES, (palette) =>
  vars(mapKeys(palette, (_color, token) => `--${token}`)),
);

/** Gives the color classes below it their values for the current theme. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={VARIABLES[useThemeScheme()]} className="flex-1 overflow-hidden">
      {children}
    </View>
  );
}
