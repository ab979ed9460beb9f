import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import type { ImportContent } from '@/lib/files/readImportFile';

import { BackupPreview } from './BackupPreview';
import { FilePrompt, ReadFailure, ReadProgress } from './FileStates';
import { SurveyPreview } from './SurveyPreview';
import { TablePreview } from './TablePreview';
import { useImportFile } from './useImportFile';

function ContentPreview({ content }: { content: ImportContent }): ReactElement {
  switch (content.kind) {
    case 'tables':
      return <TablePreview tables={content.tables} />;
    case 'placemarks':
      return <SurveyPreview survey={content.survey} rowNoun="Place" />;
    case 'backup':
      return <BackupPreview backup={content.backup} />;
  }
}

/** Any supported file is accepted. The `mode` parameter only selects the texts of the prompt. */
export function ImportScreen(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const { file, pickFile } = useImportFile();
  const result = file?.result;
  const isRestore = result?.ok ? result.value.kind === 'backup' : mode === 'restore';
  return (
    <StackScreen
      title={isRestore ? 'Restore' : 'Import'}
      subtitle={file?.name}
      actions={
        result?.ok && (
          <IconButton
            icon={FolderOpen}
            accessibilityLabel="Choose another file"
            onPress={pickFile}
          />
        )
      }
    >
      {!file && <FilePrompt isRestore={isRestore} onPickFile={pickFile} />}
      {result === null && <ReadProgress />}
      {result?.ok === false && <ReadFailure message={result.error} onPickFile={pickFile} />}
      {result?.ok && <ContentPreview key={file?.id} content={result.value} />}
    </StackScreen>
  );
}
