import { useForm, useSelector } from '@tanstack/react-form';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { nameSchema } from '@/lib/link/schema';
import type { WriteError, WriteResult } from '@/lib/storage/writeResult';

import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { NameField } from './NameField';
import { WriteErrorMessage } from './WriteErrorMessage';

interface NameSheetProps extends PropsWithChildren {
  title: string;
  initialName: string;
  placeholder?: string;
  schema?: typeof nameSchema;
  submitLabel: string;
  /** Receives the trimmed name. After a failure, the sheet stays open and shows it. */
  onSubmit: (name: string) => Promise<WriteResult<unknown>>;
  onSaved?: () => void;
  onClose: () => void;
}

/** Asks for a name and saves it. `children` go above the field. */
export function NameSheet({
  title,
  initialName,
  placeholder,
  schema = nameSchema,
  submitLabel,
  onSubmit,
  onSaved,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const [writeError, setWriteError] = useState<WriteError | null>(null);
  const form = useForm({
    defaultValues: { name: initialName },
    onSubmit: async ({ value }) => {
      const result = await onSubmit(value.name.trim());
      if (!result.ok) {
        setWriteError(result.error);
        return;
      }
      onClose();
      onSaved?.();
    },
  });
  const { isDefaultValue, isSubmitting } = useSelector(form.store, (state) => state);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <FormSheet title={title} hasUnsavedInput={!isDefaultValue} onClose={onClose}>
      {children}
      <form.Field name="name" validators={{ onChange: schema }}>
        {(field) => (
          <NameField
            autoFocus
            placeholder={placeholder}
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      {writeError && <WriteErrorMessage error={writeError} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
