import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';

type ImportFooterProps = ComponentProps<typeof Button> & { error?: string | null };

/** The screen's main action, which stays in view below the list. */
export function ImportFooter({ error, ...buttonProps }: ImportFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {error ? <InlineMessage tone="danger" message={error} /> : null}
      <Button {...buttonProps} />
    </View>
  );
}
