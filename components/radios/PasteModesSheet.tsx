import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { RadioMode } from '@/lib/link/schema';
import { describeModes } from '@/lib/radios/describeRadio';
import { parseModeTable } from '@/lib/radios/parseModeTable';

import { ModeRow } from './ModeRow';

interface PasteModesSheetProps {
  replacesModes: boolean;
  onSave: (modes: RadioMode[]) => void;
  onClose: () => void;
}

export function PasteModesSheet({
  replacesModes,
  onSave,
  onClose,
}: PasteModesSheetProps): ReactElement {
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const result = parseModeTable(text);

  return (
    <FormSheet title="Paste a table" hasUnsavedInput={hasText} onClose={onClose}>
      <Text variant="detail" color="muted">
        Copy the modes for one band and channel width: modulation, capacity, threshold and, if
        given, maximum power.
      </Text>
      <TextField
        multiline
        label="Table of modes"
        placeholder={'QPSK  88  −77  23\n16 QAM  178  −71  21'}
        autoCapitalize="none"
        value={text}
        error={hasText && !result.ok ? result.error : undefined}
        onChangeText={setText}
      />
      {result.ok && (
        <>
          <InlineMessage
            tone="success"
            icon={CircleCheck}
            message={`Found ${describeModes(result.value)}`}
          />
          <Button
            label={replacesModes ? 'Replace the modes' : 'Use these modes'}
            onPress={() => {
              onSave(result.value);
              onClose();
            }}
          />
          <RowList>
            {result.value.map((mode, index) => (
              <ModeRow key={index} mode={mode} />
            ))}
          </RowList>
        </>
      )}
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
