import truncate from 'lodash/truncate';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShowSheet } from '@/context/sheets';
import { describeAssignment } from '@/lib/files/survey/fields';
import { assignColumn, type ColumnMapping } from '@/lib/files/table/columnMapping';
import { getColumnLabel, type Table } from '@/lib/files/table/table';

import { CardList } from './CardList';
import { ColumnSheet } from './ColumnSheet';

const MAX_TEXT_LENGTH = 40;

interface ColumnEditorProps {
  table: Table;
  mapping: ColumnMapping;
  /** Why `mapping` is not enough to read the rows. */
  error: string | null;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnEditor({ table, mapping, error, onChange }: ColumnEditorProps): ReactElement {
  const showSheet = useShowSheet();

  function editColumn(columnIndex: number): void {
    showSheet((close) => (
      <ColumnSheet
        title={getColumnLabel(table, columnIndex)}
        initialAssignment={mapping[columnIndex]}
        onSubmit={(assignment) => onChange(assignColumn(mapping, columnIndex, assignment))}
        onClose={close}
      />
    ));
  }

  return (
    <CardList
      items={table.columns}
      renderItem={({ samples }, index) => (
        <Row
          label={getColumnLabel(table, index)}
          detail={truncate(samples[0] ?? 'Empty', { length: MAX_TEXT_LENGTH, omission: '…' })}
          value={describeAssignment(mapping[index])}
          onPress={() => editColumn(index)}
        />
      )}
    >
      {error ? (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Where are the coordinates?"
          message={`${error} Tap a column to say what it holds.`}
        />
      ) : (
        <Text variant="detail" color="muted" className="px-1">
          Tap a column to change what it holds, or its unit.
        </Text>
      )}
    </CardList>
  );
}
