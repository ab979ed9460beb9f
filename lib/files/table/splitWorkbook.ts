import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

/** A batch ends with the first row that takes it past this many characters. */
const BATCH_LENGTH = 500_000;
const SHEET_DATA_TAG_PATTERN = /<(\w+:)?sheetData[^<>]*>/;

/** XML text by its path in the archive. */
export type WorkbookDocuments = Record<string, string>;

interface SplitDocument {
  head: string;
  rowBatches: string[];
  tail: string;
}

/** A document without rows is all `head`. */
function splitDocument(xml: string): SplitDocument {
  const match = SHEET_DATA_TAG_PATTERN.exec(xml);
  const namespacePrefix = match?.[1] ?? '';
  const tailIndex = xml.lastIndexOf(`</${namespacePrefix}sheetData`);
  if (match === null || tailIndex === -1) return { head: xml, rowBatches: [], tail: '' };

  const head = xml.slice(0, match.index + match[0].length);
  const rowBatches: string[] = [];
  let startIndex = head.length;
  while (startIndex < tailIndex) {
    const nextRowIndex = xml.indexOf(`<${namespacePrefix}row `, startIndex + BATCH_LENGTH);
    const endIndex = nextRowIndex === -1 ? tailIndex : nextRowIndex;
    rowBatches.push(xml.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return { head, rowBatches, tail: xml.slice(tailIndex) };
}

/**
 * Returns workbooks that have the same sheets, each with one batch of their rows.
 *
 * read-excel-file slices chunks off a sheet's text, and halves the chunk size after a step of over
 * 7 ms. Hermes copies the remaining text in each step, so on a sheet of several megabytes the chunk
 * size falls to zero and the parse does not finish.
 */
export function splitWorkbook(documents: WorkbookDocuments): WorkbookDocuments[] {
  const splitDocuments = mapValues(documents, splitDocument);
  const batchCounts = Object.values(splitDocuments).map(({ rowBatches }) => rowBatches.length);
  return times(Math.max(1, ...batchCounts), (index) =>
    mapValues(
      splitDocuments,
      ({ head, rowBatches, tail }) => head + (rowBatches[index] ?? '') + tail,
    ),
  );
}
