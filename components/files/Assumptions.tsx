import upperFirst from 'lodash/upperFirst';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/settings';
import { listDefaults, listNotes } from '@/lib/files/survey/assumptions';
import type { SurveyLink } from '@/lib/files/survey/survey';
import type { MappingCaveats } from '@/lib/files/table/columnMapping';

const MAX_LISTED_COLUMN_COUNT = 4;

interface AssumptionsProps {
  links: readonly SurveyLink[];
  /** Present for a sheet. */
  caveats?: MappingCaveats;
  onEditColumns: () => void;
}

function formatColumnList(labels: string[] = []): string {
  const list = labels
    .slice(0, MAX_LISTED_COLUMN_COUNT)
    .map((label) => `“${label}”`)
    .join(', ');
  const omittedCount = labels.length - MAX_LISTED_COLUMN_COUNT;
  return omittedCount > 0 ? `${list} and ${omittedCount} more` : list;
}

/** What the file did not say, and what was assumed instead. */
export function Assumptions({ links, caveats, onEditColumns }: AssumptionsProps): ReactElement {
  const settings = useSettings();
  const defaults = useMemo(() => listDefaults(links, settings), [links, settings]);
  const notes = useMemo(() => listNotes(links), [links]);
  const unitlessColumns = formatColumnList(caveats?.unitlessColumns);
  const entries = [
    { title: 'Defaults filled in', text: upperFirst(defaults.join(', ')) },
    { title: 'Notes', text: notes.join(' ') },
    { title: 'Columns not used', text: formatColumnList(caveats?.unusedColumns) },
  ].filter((entry) => entry.text !== '');

  return (
    <>
      {unitlessColumns !== '' && (
        <Notice
          tone="warning"
          icon={Ruler}
          title="Metres assumed"
          message={`The header gives no unit for ${unitlessColumns}.`}
          action={{ label: 'Change units', onPress: onEditColumns }}
        />
      )}
      {links.length > 0 && entries.length > 0 && (
        <Card>
          {entries.map(({ title, text }) => (
            <View key={title} className="gap-0.5">
              <Text variant="detail" weight="semibold">
                {title}
              </Text>
              <Text variant="label" color="muted">
                {text}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
