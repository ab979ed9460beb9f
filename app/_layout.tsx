import '@/global.css';

import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { SyncToasts } from '@/components/account/SyncToasts';
import { AppFrame } from '@/components/AppFrame';
import { AppProviders } from '@/components/AppProviders';
import { useInterFonts } from '@/components/ui/useInterFonts';
import { renderScreenLayout } from '@/context/screenFocus';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

// Keeps the tabs below a screen that a URL opens.
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const areFontsReady = useInterFonts();
  return (
    <AppProviders>
      {areFontsReady && (
        <AppFrame>
          <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
          <SyncToasts />
        </AppFrame>
      )}
    </AppProviders>
  );
}
