import { useForm, useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { navigateBack, StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { useConfirm } from '@/components/ui/useConfirm';
import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { useRadios, useRadioStore } from '@/context/radios';
import { useServices } from '@/context/services';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';
import { nameSchema, type Radio } from '@/lib/link/schema';
import { copyRadio, type SavedRadio } from '@/lib/radios/radioStore';
import { WRITE_ERROR_MESSAGES, type WriteResult } from '@/lib/storage/writeResult';

import { ModesCard } from './ModesCard';
import { useConfirmBeforeLeaving } from './useConfirmBeforeLeaving';

const EMPTY_RADIO: Radio = { name: '', modes: [] };

interface RadioWrites {
  /** A save or a delete has succeeded. */
  isFinished: boolean;
  saveRadio: (radio: Radio, id?: string) => Promise<void>;
  deleteRadio: (radio: SavedRadio) => Promise<void>;
}

function useRadioWrites(): RadioWrites {
  const store = useRadioStore();
  const { updatePlan } = useDraftActions();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const [isFinished, setIsFinished] = useState(false);

  function reportResult(result: WriteResult<unknown>, successMessage: string): void {
    if (!result.ok)
      return showToast({ tone: 'danger', message: WRITE_ERROR_MESSAGES[result.error] });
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

export function RadioEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const radios = useRadios();
  const [savedRadio] = useState(() => radios.find((radio) => radio.id === id));
  const { isFinished, saveRadio, deleteRadio } = useRadioWrites();
  const form = useForm({
    defaultValues: savedRadio ?? EMPTY_RADIO,
    onSubmit: ({ value }) => saveRadio(value, savedRadio?.id),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  useConfirmBeforeLeaving(isEdited && !isFinished);
  // An effect, because the confirmation is lifted only by the next render.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return (
    <StackScreen title={savedRadio ? 'Edit radio' : 'New radio'}>
      <ScreenScrollView>
        <Card>
          <form.Field name="name" validators={{ onSubmit: nameSchema }}>
            {({ state, handleChange }) => (
              <TextField
                label="Radio name"
                placeholder="Model, band and channel"
                maxLength={MAX_NAME_LENGTH}
                enterKeyHint="done"
                value={state.value}
                error={state.meta.errors[0]?.message}
                onChangeText={handleChange}
              />
            )}
          </form.Field>
        </Card>
        <form.Field
          name="modes"
          validators={{
            onSubmit: ({ value }) => (value.length === 0 ? 'Add at least one mode' : undefined),
          }}
        >
          {({ state, handleChange }) => (
            <ModesCard modes={state.value} error={state.meta.errors[0]} onChange={handleChange} />
          )}
        </form.Field>
        <Button
          label="Save radio"
          isLoading={isSubmitting}
          isDisabled={isFinished}
          onPress={() => form.handleSubmit()}
        />
        {savedRadio && (
          <Button variant="danger" label="Delete radio" onPress={() => deleteRadio(savedRadio)} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
