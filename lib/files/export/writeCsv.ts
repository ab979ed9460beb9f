import Papa from 'papaparse';

import type { AnalyzedLink } from '../analyzedLink';
import { getInputValues, getListValues, getResultValues } from './columns';

/** Leading apostrophes are included, so that an import can remove exactly the one that was added. */
const FORMULA_PATTERN = /^('*[=+\-@]|[\t\r])/;

/** One row of inputs and results for each link. */
export function writeCsv(links: readonly AnalyzedLink[]): string {
  const rows = links.map(({ link, analysis }) => ({
    ...getInputValues(link),
    ...getResultValues(analysis),
    ...getListValues(link),
  }));
  const csv = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string',
  });
  // Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
