import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useDraft, useDraftActions } from '@/context/draft';
import { getSaveStatus, type SaveStatus, UNNAMED_DRAFT_TITLE } from '@/lib/draft/draft';
import { formatFrequency } from '@/lib/format/figures';
import { getEntryValue } from '@/lib/input/numberEntry';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';

import { LinkMenuButton } from './LinkMenuButton';
import { SaveButton } from './SaveButton';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  notSaved: 'Not saved',
  modified: 'Unsaved changes',
  saved: 'Saved',
};

function LinkNameInput(): ReactElement {
  const { updateDraft } = useDraftActions();
  const name = useDraft((draft) => draft.name);
  return (
    <TextInput
      aria-label="Link name"
      placeholder={UNNAMED_DRAFT_TITLE}
      value={name}
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="done"
      onChangeText={(text) => updateDraft((draft) => ({ ...draft, name: text }))}
      className="-my-2.5 min-h-11 text-ellipsis p-0 font-inter-bold text-[20px] tracking-[-0.4px]"
    />
  );
}

function SaveStatusLine(): ReactElement {
  const saveStatus = useDraft(getSaveStatus);
  const freqGHz = useDraft(({ plan }) => getEntryValue(plan.freqGHz));
  const band = freqGHz === null ? '' : ` · ${formatFrequency(freqGHz)}`;
  return (
    <Text variant="label" color={saveStatus === 'modified' ? 'warning' : 'muted'} numberOfLines={1}>
      {SAVE_STATUS_LABELS[saveStatus] + band}
    </Text>
  );
}

export function TopBar(): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center px-4">
      <View className="flex-1">
        <LinkNameInput />
        <SaveStatusLine />
      </View>
      <LinkMenuButton />
      <View className="mr-1.5">
        <IconButton
          icon={FolderOpen}
          accessibilityLabel="Load"
          onPress={() => router.navigate('/links')}
        />
      </View>
      <SaveButton />
    </View>
  );
}
