import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useShowMenu } from '@/components/ui/useShowMenu';
import type { Survey } from '@/lib/files/survey/survey';
import {
  type ColumnMapping,
  listMappingCaveats,
  listMissingColumns,
} from '@/lib/files/table/columnMapping';
import { detectMapping } from '@/lib/files/table/detectMapping';
import { readTable } from '@/lib/files/table/readTable';
import type { Table } from '@/lib/files/table/table';

import { ColumnEditor } from './ColumnEditor';
import { ReadProgress } from './FileStates';
import { SurveyPreview } from './SurveyPreview';

const EMPTY_SURVEY: Survey = { links: [], sites: [], rejectedRows: [] };

function WorksheetPreview({ table }: { table: Table }): ReactElement {
  const [mapping, setMapping] = useState<ColumnMapping>(() => detectMapping(table));
  // Reading thousands of rows blocks the thread, so the progress indicator is rendered first.
  const appliedMapping = useDeferredValue(mapping);
  const result = useMemo(() => readTable(table, appliedMapping), [table, appliedMapping]);
  const error = result.ok ? null : result.error;
  return (
    <SurveyPreview
      survey={result.ok ? result.value : EMPTY_SURVEY}
      rowNoun="Row"
      isStale={mapping !== appliedMapping}
      columns={{
        editor: (
          <ColumnEditor table={table} mapping={mapping} error={error} onChange={setMapping} />
        ),
        isComplete: result.ok,
        ...listMappingCaveats(table, appliedMapping),
      }}
    />
  );
}

function hasCoordinates(table: Table): boolean {
  return listMissingColumns(detectMapping(table)).length === 0;
}

/** Opens the first sheet that has coordinates. */
export function TablePreview({ tables }: { tables: Table[] }): ReactElement {
  const showMenu = useShowMenu();
  const [table, setTable] = useState(() => tables.find(hasCoordinates) ?? tables[0]);
  const deferredTable = useDeferredValue(table);
  const items = tables.map((option) => ({
    label: option.name,
    isSelected: option === table,
    onPress: (): void => setTable(option),
  }));
  return (
    <>
      {tables.length > 1 && (
        <Card variant="flush" className="mx-4 mb-3 px-4">
          <Row
            label="Sheet"
            value={table.name}
            onPress={() => showMenu({ title: 'Sheet to import', items })}
          />
        </Card>
      )}
      {table === deferredTable ? (
        <WorksheetPreview key={table.name} table={table} />
      ) : (
        <ReadProgress />
      )}
    </>
  );
}
