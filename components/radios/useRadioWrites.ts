import { useState } from 'react';

import { useConfirm } from '@/components/ui/useConfirm';
import { useShowToast } from '@/components/ui/useShowToast';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useDraftActions } from '@/context/draft';
import { useRadioStore } from '@/context/radios';
import { useServices } from '@/context/services';
import type { Radio } from '@/lib/link/schema';
import { copyRadio, type SavedRadio } from '@/lib/radios/radioStore';
import type { WriteResult } from '@/lib/storage/writeResult';

interface RadioWrites {
  /** A save or a delete has succeeded. */
  isFinished: boolean;
  saveRadio: (radio: Radio, id?: string) => Promise<void>;
  deleteRadio: (radio: SavedRadio) => Promise<void>;
}

export function useRadioWrites(): RadioWrites {
  const store = useRadioStore();
  const { updatePlan } = useDraftActions();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showWriteError = useShowWriteError();
  const [isFinished, setIsFinished] = useState(false);

  function reportResult(result: WriteResult<unknown>, successMessage: string): void {
    if (!result.ok) return showWriteError(result.error);
    haptics.playFeedback('success');
    showToast({ tone: 'success', message: successMessage });
    setIsFinished(true);
  }

  async function saveRadio(radio: Radio, id?: string): Promise<void> {
    const result = await store.saveRadio(radio, id);
    if (result.ok && id === undefined) {
      updatePlan((plan) => ({ ...plan, radio: plan.radio ?? copyRadio(result.value) }));
    }
    reportResult(result, 'Radio saved');
  }

  async function deleteRadio({ id, name }: SavedRadio): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this radio?',
      message: `Links that use “${name}” keep their own copy.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) reportResult(await store.deleteRadio(id), 'Radio deleted');
  }

  return { isFinished, saveRadio, deleteRadio };
}
