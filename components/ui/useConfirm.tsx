import { type ReactElement, useCallback } from 'react';

import { useShowSheet } from '@/context/sheets';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: Question & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button variant="quiet" label={cancelLabel} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}

/** Returns a function that asks a question in a sheet and resolves to whether it was confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const showSheet = useShowSheet();
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        showSheet((close) => (
          <ConfirmSheet
            {...question}
            onAnswer={(isConfirmed) => {
              close();
              resolve(isConfirmed);
            }}
          />
        ));
      }),
    [showSheet],
  );
}
