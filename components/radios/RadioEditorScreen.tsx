import { useForm, useSelector } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { navigateBack } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { useRadios } from '@/context/radios';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';
import { nameSchema, type Radio, radioSchema } from '@/lib/link/schema';

import { ModesCard } from './ModesCard';
import { useConfirmBeforeLeaving } from './useConfirmBeforeLeaving';
import { useRadioWrites } from './useRadioWrites';

const EMPTY_RADIO: Radio = { name: '', modes: [] };

export function RadioEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const radios = useRadios();
  const [savedRadio] = useState(() => radios.find((radio) => radio.id === id));
  const { isFinished, saveRadio, deleteRadio } = useRadioWrites();
  const form = useForm({
    defaultValues: savedRadio ?? EMPTY_RADIO,
    onSubmit: ({ value }) => saveRadio(value, savedRadio?.id),
  });
  const hasUnsavedInput = useSelector(form.store, (state) => !state.isDefaultValue);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  useConfirmBeforeLeaving(hasUnsavedInput && !isFinished);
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
        <form.Field name="modes" validators={{ onSubmit: radioSchema.shape.modes }}>
          {({ state, handleChange }) => (
            <ModesCard
              modes={state.value}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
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
