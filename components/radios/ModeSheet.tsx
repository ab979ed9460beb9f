import { useForm, useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useSettings } from '@/context/settings';
import type { NumberEntry } from '@/lib/input/numberEntry';
import { getNumberFormat } from '@/lib/input/numberFormats';
import { MAX_MODULATION_LENGTH } from '@/lib/link/limits';
import { type RadioMode, radioModeSchema } from '@/lib/link/schema';

const NUMBER_FIELDS = [
  { name: 'capacityMbps', quantity: 'capacityMbps', label: 'Capacity', placeholder: '' },
  { name: 'rxThresholdDbm', quantity: 'rxThresholdDbm', label: 'Threshold', placeholder: '' },
  {
    name: 'maxTxPowerDbm',
    quantity: 'txPowerDbm',
    label: 'Maximum power',
    placeholder: 'Optional',
  },
] as const;

type ModeValues = { modulation: string } & Partial<
  Record<(typeof NUMBER_FIELDS)[number]['name'], NumberEntry>
>;

interface ModeSheetProps {
  /** Absent for a new mode, as is `onDelete`. */
  mode?: RadioMode;
  onSave: (mode: RadioMode) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** A `NumberField` replaces this message with its own when its text is invalid. */
function validateField(name: keyof RadioMode, value: unknown): string | undefined {
  return radioModeSchema.shape[name].safeParse(value).success ? undefined : 'Enter a value';
}

export function ModeSheet({ mode, onSave, onDelete, onClose }: ModeSheetProps): ReactElement {
  const settings = useSettings();
  const defaultValues: ModeValues = mode ?? { modulation: '' };
  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) => {
      onSave(radioModeSchema.parse(value));
      onClose();
    },
  });
  const hasUnsavedInput = useSelector(form.store, (state) => state.isDirty);

  return (
    <FormSheet
      title={mode ? 'Edit mode' : 'Add a mode'}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      <FieldRow>
        <form.Field
          name="modulation"
          validators={{ onSubmit: ({ value }) => validateField('modulation', value) }}
        >
          {({ state, handleChange }) => (
            <TextField
              label="Modulation"
              autoCapitalize="characters"
              maxLength={MAX_MODULATION_LENGTH}
              value={state.value}
              error={state.meta.errors[0]}
              onChangeText={handleChange}
            />
          )}
        </form.Field>
        {NUMBER_FIELDS.map(({ name, quantity, ...fieldProps }) => (
          <form.Field
            key={name}
            name={name}
            validators={{ onSubmit: ({ value }) => validateField(name, value) }}
          >
            {({ state, handleChange }) => (
              <NumberField
                {...fieldProps}
                format={getNumberFormat(quantity, settings)}
                entry={state.value}
                error={state.meta.errors[0]}
                onChange={(entry) => handleChange(entry)}
              />
            )}
          </form.Field>
        ))}
      </FieldRow>
      <Button label="Done" onPress={() => form.handleSubmit()} />
      {onDelete && (
        <Button
          variant="danger"
          label="Delete mode"
          onPress={() => {
            onDelete();
            onClose();
          }}
        />
      )}
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
