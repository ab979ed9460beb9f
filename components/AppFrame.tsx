import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from '@/components/ui/SheetHost';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/useShowToast';
import { useThemeScheme } from '@/context/theme';
import { type Palette, PALETTES } from '@/lib/theme/palettes';

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  const { primary, background, surface, foreground, border, danger } = palette;
  return {
    ...baseTheme,
    colors: { primary, background, border, card: surface, text: foreground, notification: danger },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};

/** What surrounds every screen: theme, gestures, keyboard handling, sheets and toasts. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const scheme = useThemeScheme();
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <ThemeScope>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ToastHost>
              <SheetHost>{children}</SheetHost>
            </ToastHost>
          </ThemeScope>
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
