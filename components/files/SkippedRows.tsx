import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { RejectedRow } from '@/lib/files/survey/survey';
import { formatCount } from '@/lib/format/count';

import { CardList } from './CardList';
import { ListHeading } from './ListHeading';

/** What the user calls one entry of the file. */
export type RowNoun = 'Row' | 'Place';

interface SkippedRowsProps {
  rejectedRows: RejectedRow[];
  duplicates: RejectedRow[];
  rowNoun: RowNoun;
}

function summarizeSkippedRows({ rejectedRows, duplicates, rowNoun }: SkippedRowsProps): string {
  return [
    rejectedRows.length > 0 &&
      `${formatCount(rejectedRows.length, rowNoun.toLowerCase())} rejected`,
    duplicates.length > 0 && `${formatCount(duplicates.length, 'duplicate')} skipped`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Gives the reason for a single skipped row, and leads to the list for several. */
export function SkippedRowsNotice({
  onShowAll,
  ...props
}: SkippedRowsProps & { onShowAll: () => void }): ReactElement | null {
  const [firstRow, secondRow] = [...props.rejectedRows, ...props.duplicates];
  if (!firstRow) return null;
  const hasErrors = props.rejectedRows.length > 0;
  return (
    <Notice
      tone={hasErrors ? 'danger' : 'info'}
      icon={hasErrors ? CircleAlert : Copy}
      title={summarizeSkippedRows(props)}
      {...(secondRow
        ? { action: { label: 'See why', onPress: onShowAll } }
        : { message: `${props.rowNoun} ${firstRow.rowNumber}: ${firstRow.reason}` })}
    />
  );
}

export function SkippedRows(props: SkippedRowsProps): ReactElement {
  const { rejectedRows, duplicates, rowNoun } = props;
  return (
    <CardList
      items={[...rejectedRows, ...duplicates]}
      renderItem={({ rowNumber, name, reason }, index) => (
        <View accessible className="flex-row items-center gap-3 py-2.5">
          {index < rejectedRows.length ? (
            <Icon icon={CircleAlert} color="danger" />
          ) : (
            <Icon icon={Copy} color="muted" />
          )}
          <View className="flex-1">
            <Text weight="semibold">{`${rowNoun} ${rowNumber}${name && ` · ${name}`}`}</Text>
            <Text variant="label" color="muted">
              {reason}
            </Text>
          </View>
        </View>
      )}
    >
      <ListHeading title={summarizeSkippedRows(props)} />
    </CardList>
  );
}
