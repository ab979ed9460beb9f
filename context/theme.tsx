import { colorScheme as nativewindColorScheme } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/lib/theme/palettes';

import { useSettings } from './settings';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext<ColorScheme | null>(null);

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useSettings();
  const systemScheme = useSystemScheme();

  // Makes native views, such as the keyboard and the share sheet, follow the setting too.
  useEffect(() => nativewindColorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeContext>
  );
}

/** For the error screen, which cannot rely on the stored settings. */
export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={useSystemScheme()}>{children}</ThemeContext>;
}

export function useThemeScheme(): ColorScheme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** Token values, for props that take no class name. */
export function useThemeColors(): Palette {
  return PALETTES[useThemeScheme()];
}
