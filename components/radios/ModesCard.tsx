import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShowSheet } from '@/context/sheets';
import { MAX_RADIO_MODE_COUNT } from '@/lib/link/limits';
import type { RadioMode } from '@/lib/link/schema';

import { ModeRow } from './ModeRow';
import { ModeSheet } from './ModeSheet';
import { PasteModesSheet } from './PasteModesSheet';

interface ModesCardProps {
  modes: RadioMode[];
  error?: string;
  onChange: (modes: RadioMode[]) => void;
}

export function ModesCard({ modes, error, onChange }: ModesCardProps): ReactElement {
  const showSheet = useShowSheet();

  function addMode(): void {
    showSheet((close) => (
      <ModeSheet onSave={(mode) => onChange([...modes, mode])} onClose={close} />
    ));
  }

  function editMode(mode: RadioMode): void {
    showSheet((close) => (
      <ModeSheet
        mode={mode}
        onSave={(editedMode) =>
          onChange(modes.map((other) => (other === mode ? editedMode : other)))
        }
        onDelete={() => onChange(modes.filter((other) => other !== mode))}
        onClose={close}
      />
    ));
  }

  function pasteModes(): void {
    showSheet((close) => (
      <PasteModesSheet replacesModes={modes.length > 0} onSave={onChange} onClose={close} />
    ));
  }

  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Modes" className="min-h-12">
          <Button
            variant="link"
            icon={Plus}
            label="Add"
            accessibilityLabel="Add a mode"
            isDisabled={modes.length >= MAX_RADIO_MODE_COUNT}
            onPress={addMode}
          />
        </CardHeader>
        {modes.map((mode, index) => (
          <ModeRow key={index} mode={mode} onPress={() => editMode(mode)} />
        ))}
        <View className="gap-3 py-3">
          {modes.length === 0 && (
            <Text variant="detail" color="muted">
              A mode is one modulation, with its capacity and receiver threshold. Paste them from
              the datasheet, or add them one by one.
            </Text>
          )}
          {error !== undefined && <InlineMessage tone="danger" message={error} />}
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label="Paste a table"
            onPress={pasteModes}
          />
        </View>
      </RowList>
    </Card>
  );
}
