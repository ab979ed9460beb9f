import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { useConfirm } from './useConfirm';

interface FormSheetProps extends SheetProps {
  hasUnsavedInput: boolean;
}

/** A sheet that asks before a tap outside it or the back button discards typed text. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const confirm = useConfirm();

  async function closeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={hasUnsavedInput ? () => void closeAfterConfirmation() : onClose}
    />
  );
}
