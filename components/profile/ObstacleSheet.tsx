import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useDraftActions } from '@/context/draft';
import {
  createDistanceFormat,
  createObstacleFormValues,
  type ObstacleFormContext,
  parseObstacleForm,
} from '@/lib/clearance/obstacleForm';
import { OBSTACLE_KIND_LABELS, removeObstacle, upsertObstacle } from '@/lib/clearance/obstacles';
import { getNumberFormat } from '@/lib/input/numberFormats';

const KIND_OPTIONS = (['trees', 'building', 'other'] as const).map((value) => ({
  value,
  label: OBSTACLE_KIND_LABELS[value],
}));

const POSITION_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'coordinates', label: 'Coordinates' },
] as const;

interface ObstacleSheetProps {
  context: ObstacleFormContext;
  onClose: () => void;
}

export function ObstacleSheet({ context, onClose }: ObstacleSheetProps): ReactElement {
  const { id, original, path, settings } = context;
  const { updatePlan } = useDraftActions();
  const form = useForm({
    defaultValues: createObstacleFormValues(context),
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const result = parseObstacleForm(value, context);
        return result.ok ? undefined : result.errors;
      },
    },
    onSubmit: ({ value }) => {
      const result = parseObstacleForm(value, context);
      if (result.ok) updatePlan((plan) => upsertObstacle(plan, result.obstacle));
      onClose();
    },
  });
  const positionMode = useSelector(form.store, (state) => state.values.positionMode);
  const errors = useSelector(form.store, (state) => state.errorMap.onDynamic);
  const hasUnsavedInput = useSelector(form.store, (state) => !state.isDefaultValue);

  function removeAndClose(): void {
    updatePlan((plan) => removeObstacle(plan, id));
    onClose();
  }

  return (
    <FormSheet
      title={original ? 'Edit obstacle' : 'New obstacle'}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      <form.Field name="kind">
        {({ state, handleChange }) => (
          <SegmentedControl
            accessibilityLabel="Kind"
            options={KIND_OPTIONS}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="heightM">
        {({ state, handleChange }) => (
          <NumberField
            label="Height above ground"
            format={getNumberFormat('obstacleHeightM', settings)}
            entry={state.value}
            error={errors?.heightM}
            onChange={(entry) => handleChange(entry ?? null)}
          />
        )}
      </form.Field>
      <form.Field name="positionMode">
        {({ state, handleChange }) => (
          <SegmentedControl
            accessibilityLabel="Position"
            options={POSITION_OPTIONS}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="distKm">
        {({ state, handleChange }) =>
          positionMode === 'distance' && (
            <NumberField
              label="Distance from site A"
              format={createDistanceFormat(path, settings)}
              entry={state.value}
              error={errors?.distKm}
              onChange={(entry) => handleChange(entry ?? null)}
            />
          )
        }
      </form.Field>
      <form.Field name="coordinatesText">
        {({ state, handleChange }) =>
          positionMode === 'coordinates' && (
            <TextField
              label="Latitude, longitude"
              autoCapitalize="none"
              value={state.value}
              error={errors?.coordinatesText}
              onChangeText={handleChange}
            />
          )
        }
      </form.Field>
      <Button
        label={original ? 'Update obstacle' : 'Add to path'}
        onPress={() => void form.handleSubmit()}
      />
      {original && <Button variant="danger" label="Remove obstacle" onPress={removeAndClose} />}
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
