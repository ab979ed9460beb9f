import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '@/components/ui/useConfirm';

/** Asks before the back button or gesture closes a screen that has unsaved input. */
export function useConfirmBeforeLeaving(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'This radio has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
