import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useSettings, useUpdateSettings } from '@/context/settings';
import { formatKFactor, isIncompleteKFactor, parseKFactor } from '@/lib/input/kFactor';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

interface Edit {
  text: string;
  /** The value before the edit. It applies while `text` is invalid, so "13" does not leave 1. */
  initialKFactor: number;
}

function getErrorMessage({ text, initialKFactor }: Edit): string | null {
  const result = parseKFactor(text);
  return result.ok ? null : `${result.error}. Still using ${formatKFactor(initialKFactor)}.`;
}

export function KFactorRow(): ReactElement {
  const { kFactor } = useSettings();
  const updateSettings = useUpdateSettings();
  const [edit, setEdit] = useState<Edit | null>(null);
  const error = edit && !isIncompleteKFactor(edit.text) ? getErrorMessage(edit) : null;
  const isStandard = kFactor === DEFAULT_SETTINGS.kFactor;

  function changeText(text: string): void {
    const initialKFactor = edit?.initialKFactor ?? kFactor;
    const result = parseKFactor(text);
    setEdit({ text, initialKFactor });
    updateSettings({ kFactor: result.ok ? result.value : initialKFactor });
  }

  /** Refused text stays in the field with its message. */
  function endEdit(): void {
    if (error === null) setEdit(null);
  }

  return (
    <View>
      <Row
        label="k-factor"
        detail={
          isStandard
            ? 'Standard atmosphere'
            : `The standard is ${formatKFactor(DEFAULT_SETTINGS.kFactor)}`
        }
      >
        <TextField
          isLabelHidden
          isErrorHidden
          label="k-factor"
          value={edit?.text ?? formatKFactor(kFactor)}
          error={error ?? undefined}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          enterKeyHint="done"
          onChangeText={changeText}
          onBlur={endEdit}
          className="w-24"
        />
      </Row>
      {error !== null && (
        <View className="pb-2">
          <InlineMessage tone="danger" message={error} />
        </View>
      )}
    </View>
  );
}
