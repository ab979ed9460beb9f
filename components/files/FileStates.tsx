import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Earth from 'lucide-react-native/icons/earth';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, RowList } from '@/components/ui/Row';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

interface PickFileProps {
  onPickFile: () => void;
}

export function FilePrompt({
  isRestore,
  onPickFile,
}: PickFileProps & { isRestore: boolean }): ReactElement {
  const action = { label: 'Choose a file', onPress: onPickFile };
  if (isRestore) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={ArchiveRestore}
          title="Restore links and radios"
          message="Choose a Clearhop backup (.json). Nothing on this device is overwritten."
          action={action}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <EmptyState
        icon={FileInput}
        title="Bring in a survey"
        message="You see a preview before anything is saved."
        action={action}
      />
      <Card variant="rows">
        <RowList>
          <Row
            icon={FileSpreadsheet}
            label="A sheet of links"
            detail="CSV, TSV or XLSX with Lat A, Long A, Lat B and Long B. Names, heights and frequency are optional."
          />
          <Row
            icon={MapPin}
            label="A sheet of sites"
            detail="Name, Latitude and Longitude. You then pick a pair, or a hub and its remotes."
          />
          <Row
            icon={Earth}
            label="Google Earth"
            detail="KML or KMZ. Points become sites, and two-point lines become links."
          />
        </RowList>
      </Card>
    </ScreenScrollView>
  );
}

export function ReadProgress(): ReactElement {
  return (
    <View aria-live="polite" className="flex-1 items-center justify-center gap-3">
      <Spinner />
      <Text color="muted">Reading the file…</Text>
    </View>
  );
}

export function ReadFailure({
  message,
  onPickFile,
}: PickFileProps & { message: string }): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={FileX}
        title="This file can’t be read"
        message={message}
        action={{ label: 'Choose another file', onPress: onPickFile }}
      />
    </ScreenScrollView>
  );
}
