import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { SystemThemeProvider } from '@/context/theme';

/** Replaces the app and its providers after a render error. The router hides the splash screen. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <SystemThemeProvider>
      <ThemeScope>
        <Screen>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your saved links are still on this device. Try again, or restart Clearhop."
            action={{ label: 'Try again', onPress: () => void retry() }}
          >
            <Text
              selectable
              variant="label"
              color="muted"
              numberOfLines={4}
              className="pt-4 text-center"
            >
              {error.message}
            </Text>
          </EmptyState>
        </Screen>
      </ThemeScope>
    </SystemThemeProvider>
  );
}
