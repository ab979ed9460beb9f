import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

import { UnreadableLinksNotice } from './UnreadableLinksNotice';

export function NoLinks(): ReactElement {
  return (
    <ScreenScrollView>
      <UnreadableLinksNotice />
      <EmptyState
        title="No saved links yet — fill in two sites and tap Save."
        action={{ label: 'Open the Calculator', onPress: () => router.navigate('/') }}
      >
        <Button variant="link" label="Import from a file" onPress={() => router.push('/import')} />
      </EmptyState>
    </ScreenScrollView>
  );
}
