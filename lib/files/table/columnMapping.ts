import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import {
  type Assignment,
  type FieldId,
  FIELDS,
  getAssignmentLabel,
  isCoordinateField,
} from '../survey/fields';
import { HEIGHT_UNITS } from '../survey/units';
import { getColumnLabel, type Table } from './table';

/** The meaning of each column of a table. Null for a column that is not used. */
export type ColumnMapping = (Assignment | null)[];

/** Whether each row holds a link. Otherwise it holds one site. */
export function isLinkMapping(mapping: ColumnMapping): boolean {
  return mapping.some((column) => column?.siteId && isCoordinateField(column.fieldId));
}

/** The labels of the coordinates that still need a column. */
export function listMissingColumns(mapping: ColumnMapping): string[] {
  const hasColumn = (fieldId: FieldId, siteId: SiteId | null): boolean =>
    mapping.some((column) => column?.fieldId === fieldId && column.siteId === siteId);

  return (isLinkMapping(mapping) ? SITE_IDS : [null])
    .filter((siteId) => !hasColumn('position', siteId))
    .flatMap((siteId) =>
      (['lat', 'lng'] as const)
        .filter((fieldId) => !hasColumn(fieldId, siteId))
        .map((fieldId) => getAssignmentLabel({ fieldId, siteId })),
    );
}

function isConflicting(first: Assignment, second: Assignment): boolean {
  const hasCommonSite = !first.siteId || !second.siteId || first.siteId === second.siteId;
  return first.fieldId === second.fieldId && first.fieldId !== 'coordinatePart' && hasCommonSite;
}

/** Sets the meaning of one column, and releases any other column that had that meaning. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  assignment: Assignment | null,
): ColumnMapping {
  return mapping.map((column, index) => {
    if (index === columnIndex) return assignment;
    return column && assignment && isConflicting(column, assignment) ? null : column;
  });
}

/** Names the lengths whose unit neither a header nor the user has stated. Null if there are none. */
export function describeAssumedUnits(table: Table, mapping: ColumnMapping): string | null {
  const labels = mapping.flatMap((column, index) => {
    const isAssumed =
      column?.unit === null && FIELDS[column.fieldId].units?.[0] === HEIGHT_UNITS[0];
    return isAssumed ? [`“${getColumnLabel(table, index)}”`] : [];
  });
  return labels.length > 0 ? `The header gives no unit for ${labels.join(', ')}.` : null;
}
