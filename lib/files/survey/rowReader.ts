import truncate from 'lodash/truncate';

import type { ParseResult } from '@/lib/input/parseResult';
import { RADIO_DEFAULTS, SITE_DEFAULTS } from '@/lib/link/defaults';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';
import { truncateName } from '@/lib/link/names';
import type { SiteId } from '@/lib/link/sites';

import { type FieldId, getAssignmentLabel } from './fields';
import { type Cell, type NumericFieldId, parseNumberCell, splitNumberList } from './parseCell';
import type { DefaultedField, Provenance } from './survey';

export const DEFAULT_VALUES: Record<DefaultedField, number> = {
  ...SITE_DEFAULTS,
  ...RADIO_DEFAULTS,
};

const NO_VALUE_PATTERN = /^([-–—?]*|n\/?a|tb[acd]|null)$/i;
/** The apostrophe that keeps a spreadsheet from reading a name as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001F\u007F\u00A0]+/g;
const MAX_QUOTED_LENGTH = 40;

/** Reads the fields of one row, and collects its errors, defaults and notes. */
export class RowReader {
  readonly errors: string[] = [];
  readonly provenance: Provenance;
  private readonly cells: Cell[];

  constructor(rowNumber: number, cells: Cell[]) {
    this.cells = cells;
    this.provenance = { rowNumber, defaultedFields: [], notes: [] };
  }

  /** Undefined where the row has no value for the field, or an invalid one. */
  readField<T>(
    fieldId: FieldId,
    siteId: SiteId | null,
    parseValue: (cell: Cell) => ParseResult<T>,
  ): T | undefined {
    const cell = this.findCell(fieldId, siteId);
    if (!cell || NO_VALUE_PATTERN.test(cell.text)) return undefined;
    const result = parseValue(cell);
    if (result.ok) return result.value;
    const quotedText = truncate(cell.text, { length: MAX_QUOTED_LENGTH, omission: '…' });
    this.errors.push(`${getAssignmentLabel(cell)} is “${quotedText}”. ${result.error}.`);
    return undefined;
  }

  readNumber(fieldId: NumericFieldId, siteId: SiteId | null = null): number | undefined {
    return this.readField(fieldId, siteId, (cell) =>
      parseNumberCell(fieldId === 'freqGHz' ? this.selectFirstFrequency(cell) : cell, fieldId),
    );
  }

  readNumberOrDefault(fieldId: DefaultedField, siteId: SiteId | null = null): number {
    const value = this.readNumber(fieldId, siteId);
    if (value === undefined) this.provenance.defaultedFields.push(fieldId);
    return value ?? DEFAULT_VALUES[fieldId];
  }

  readName(fieldId: 'linkName' | 'siteName', siteId: SiteId | null = null): string {
    const name = (this.findCell(fieldId, siteId)?.text ?? '')
      .normalize('NFC')
      .replace(FORMULA_ESCAPE_PATTERN, '')
      .replace(CONTROL_CHARACTERS_PATTERN, ' ')
      .trim();
    if (name.length <= MAX_NAME_LENGTH) return name;
    this.provenance.notes.push(`A name is shortened to ${MAX_NAME_LENGTH} characters.`);
    return truncateName(name);
  }

  private findCell(fieldId: FieldId, siteId: SiteId | null): Cell | undefined {
    return this.cells.find(
      (cell) => cell.fieldId === fieldId && (cell.siteId ?? siteId) === siteId && cell.text !== '',
    );
  }

  private selectFirstFrequency(cell: Cell): Cell {
    const texts = splitNumberList(cell.text);
    if (texts.length > 1) this.provenance.notes.push('Of several frequencies, the first is used.');
    return { ...cell, text: texts[0] };
  }
}
