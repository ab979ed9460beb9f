import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import { getColumnLabel, type Table } from './table';
import {
  type Assignment,
  type FieldId,
  FIELDS,
  getAssignmentLabel,
  isCoordinateField,
  isSiteField,
} from '../survey/fields';
import { HEIGHT_UNITS } from '../survey/units';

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

export function changeField(
  assignment: Assignment | null,
  fieldId: FieldId | null,
): Assignment | null {
  if (!fieldId) return null;
  return {
    fieldId,
    siteId: isSiteField(fieldId) ? (assignment?.siteId ?? null) : null,
    unit: FIELDS[fieldId].units?.find((unit) => unit === assignment?.unit) ?? null,
  };
}

/** A unit that was shown for editing counts as the user's choice, and is no longer an assumption. */
export function confirmUnit(assignment: Assignment): Assignment {
  return { ...assignment, unit: assignment.unit ?? FIELDS[assignment.fieldId].units?.[0] ?? null };
}

function isUnitlessLength(column: Assignment | null): boolean {
  return column?.unit === null && FIELDS[column.fieldId].units?.[0] === HEIGHT_UNITS[0];
}

/** The labels of the columns that the user should check. */
export interface MappingCaveats {
  /** Lengths whose unit neither the file nor the user has stated. */
  unitlessColumns: string[];
  unusedColumns: string[];
}

export function listMappingCaveats(table: Table, mapping: ColumnMapping): MappingCaveats {
  const listLabels = (predicate: (columnIndex: number) => boolean): string[] =>
    table.columns.flatMap(({ samples }, index) =>
      samples.length > 0 && predicate(index) ? [getColumnLabel(table, index)] : [],
    );
  const hasBareNumber = (columnIndex: number): boolean =>
    table.rows.some(({ cells }) => /\d[.,]?$/.test(cells[columnIndex] ?? ''));
  return {
    unitlessColumns: listLabels(
      (index) => isUnitlessLength(mapping[index]) && hasBareNumber(index),
    ),
    unusedColumns: listLabels((index) => !mapping[index]),
  };
}
