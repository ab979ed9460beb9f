import type { ParseResult } from '@/lib/input/parseResult';

import type { Survey } from './survey/survey';
import { detectMapping } from './table/detectMapping';
import { readDelimitedText } from './table/readDelimitedText';
import { readTable } from './table/readTable';

/** Reads CSV or TSV text with the columns that its headers name. */
export function parseSurveyCsv(text: string): ParseResult<Survey> {
  const table = readDelimitedText(text);
  return table.ok ? readTable(table.value, detectMapping(table.value)) : table;
}
