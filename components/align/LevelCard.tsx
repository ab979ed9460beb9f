import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { EMPTY_MEASUREMENT_INPUT, useMeasurementInput } from '@/context/align';
import type { Alignment } from '@/lib/align/alignment';
import { MEASURED_LEVEL_FORMAT } from '@/lib/align/measuredLevel';
import { formatFigure } from '@/lib/format/figures';
import { getEntryValue } from '@/lib/input/numberEntry';
import { MAX_NOTE_LENGTH } from '@/lib/link/limits';

import { DiagnosisNotice } from './DiagnosisNotice';
import { ExpectedLevelCaveats } from './ExpectedLevelCaveats';
import { useRecordMeasurement } from './useRecordMeasurement';

interface LevelCardProps {
  alignment: Alignment;
  onFieldFocus: () => void;
}

export function LevelCard({ alignment, onFieldFocus }: LevelCardProps): ReactElement {
  const [input, updateInput] = useMeasurementInput(alignment);
  const { isRecording, errorMessage, recordLevel } = useRecordMeasurement(alignment);
  const [isLevelRequired, setIsLevelRequired] = useState(false);
  const rxDbm = getEntryValue(input.rxDbm);
  const expectedLabel = alignment.isLevelFromSender ? 'Sender’s expected' : 'Expected on site';

  async function submitInput(): Promise<void> {
    setIsLevelRequired(rxDbm === null);
    if (rxDbm === null) return;
    if (await recordLevel(rxDbm, input.note)) updateInput(EMPTY_MEASUREMENT_INPUT);
  }

  return (
    <Card>
      <FieldRow>
        <NumberField
          label="Measured level"
          format={MEASURED_LEVEL_FORMAT}
          entry={input.rxDbm}
          error={isLevelRequired && rxDbm === null ? 'Enter the level' : undefined}
          onFocus={onFieldFocus}
          onChange={(entry) => updateInput({ rxDbm: entry })}
        />
        <View className="gap-3">
          <Text variant="label" color="muted">
            {expectedLabel}
          </Text>
          <Figure
            variant="keyFigure"
            label={expectedLabel}
            text={formatFigure(alignment.expectedLevel.rxDbm, 'dBm')}
          />
        </View>
      </FieldRow>
      <DiagnosisNotice
        alignment={alignment}
        entry={input.rxDbm}
        onCorrectLevel={(entry) => updateInput({ rxDbm: entry })}
      />
      <ExpectedLevelCaveats {...alignment.expectedLevel} />
      <TextField
        label="Note"
        placeholder="Optional"
        maxLength={MAX_NOTE_LENGTH}
        value={input.note}
        onFocus={onFieldFocus}
        onChangeText={(note) => updateInput({ note })}
      />
      {errorMessage !== null && (
        <Notice tone="danger" icon={CircleAlert} title="Not recorded" message={errorMessage} />
      )}
      <Button
        label={`Record at ${alignment.siteLabel}`}
        isLoading={isRecording}
        onPress={() => void submitInput()}
      />
    </Card>
  );
}
