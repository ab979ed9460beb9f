import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { CALCULATOR_ACTION } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="There is nothing at this address"
        message="It may be incomplete, or meant for a newer version of Clearhop."
        action={CALCULATOR_ACTION}
      />
    </Screen>
  );
}
