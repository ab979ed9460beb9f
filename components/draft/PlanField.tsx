import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import { useRevealInput } from '@/components/ui/ScreenScrollView';
import { useDraft, useDraftActions, useDraftFormState } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { getNumberFormat } from '@/lib/input/numberFormats';
import { setEntry } from '@/lib/link/editPlan';
import { type FieldPath, getEntry } from '@/lib/link/fieldPaths';
import type { Quantity } from '@/lib/link/limits';

interface PlanFieldProps extends Omit<NumberFieldProps, 'format' | 'entry' | 'onChange'> {
  fieldPath: FieldPath;
  quantity: Quantity;
  isOptional?: boolean;
  /** Shown instead of the entry at `fieldPath`. */
  entry?: NumberFieldProps['entry'];
  /** Replaces the default, which writes the entry to `fieldPath`. */
  onChange?: NumberFieldProps['onChange'];
}

/** A numeric field of the open link. */
export function PlanField({
  fieldPath,
  quantity,
  isOptional = false,
  error,
  onChange,
  onBlur,
  ...fieldProps
}: PlanFieldProps): ReactElement {
  const settings = useSettings();
  const { updatePlan, clearFieldToFocus } = useDraftActions();
  const entry = useDraft(({ plan }) => getEntry(plan, fieldPath));
  const isSaveRejected = useDraftFormState((state) => state.isSaveRejected);
  const needsFocus = useDraftFormState((state) => state.fieldToFocus === fieldPath);
  const [editPhase, setEditPhase] = useState<'untouched' | 'editing' | 'edited'>('untouched');
  const revealInput = useRevealInput();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!needsFocus || !inputRef.current) return;
    revealInput(inputRef.current);
    clearFieldToFocus();
  }, [needsFocus, revealInput, clearFieldToFocus]);

  const isMissing =
    !isOptional && entry === undefined && (isSaveRejected || editPhase === 'edited');
  return (
    <NumberField
      ref={inputRef}
      format={getNumberFormat(quantity, settings)}
      entry={entry}
      error={isMissing ? 'Enter a value' : error}
      onChange={(typedEntry, isPaste) => {
        setEditPhase('editing');
        if (onChange) onChange(typedEntry, isPaste);
        else updatePlan((plan) => setEntry(plan, fieldPath, typedEntry));
      }}
      onBlur={(event) => {
        if (editPhase === 'editing') setEditPhase('edited');
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
