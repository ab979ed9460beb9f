import type { PickedFile } from '@/lib/device/files';
import type { ParseResult } from '@/lib/input/parseResult';

import { unpackXmlEntries } from './archive';
import { type Backup, readBackup } from './backup';
import { decodeText } from './decodeText';
import { readKml } from './kml/readKml';
import { LIMIT_MESSAGES, MAX_FILE_SIZE_BYTES } from './limits';
import type { Survey } from './survey/survey';
import { readDelimitedText } from './table/readDelimitedText';
import { readWorkbook } from './table/readWorkbook';
import type { Table } from './table/table';

export type ImportContent =
  | { kind: 'tables'; tables: Table[] }
  | { kind: 'placemarks'; survey: Survey }
  | { kind: 'backup'; backup: Backup };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UNSUPPORTED_EXTENSION_PATTERN = /\.(xls|xlsb|doc|pdf|jpe?g|png|heic)$/i;

const UNSUPPORTED_FORMAT = {
  ok: false,
  error: 'Clearhop cannot read this kind of file. Save it as CSV, XLSX, KML or KMZ.',
} as const;

function readKmlContent(documents: string[]): ParseResult<ImportContent> {
  const survey = readKml(documents);
  return survey.ok ? { ok: true, value: { kind: 'placemarks', survey: survey.value } } : survey;
}

async function readArchive(bytes: Uint8Array): Promise<ParseResult<ImportContent>> {
  const entries = unpackXmlEntries(bytes);
  if (!entries.ok) return entries;
  if ('xl/workbook.xml' in entries.value) {
    const tables = await readWorkbook(entries.value);
    return tables.ok ? { ok: true, value: { kind: 'tables', tables: tables.value } } : tables;
  }

  const documents: string[] = [];
  for (const path of Object.keys(entries.value).filter((name) => /\.kml$/i.test(name))) {
    const text = decodeText(entries.value[path]);
    if (!text.ok) return text;
    documents.push(text.value);
  }
  return documents.length > 0 ? readKmlContent(documents) : UNSUPPORTED_FORMAT;
}

function readText(text: string): ParseResult<ImportContent> {
  const firstCharacter = text.trimStart()[0];
  if (firstCharacter === '<') return readKmlContent([text]);
  if (firstCharacter === '{') {
    const backup = readBackup(text);
    return backup.ok ? { ok: true, value: { kind: 'backup', backup: backup.value } } : backup;
  }
  const table = readDelimitedText(text);
  return table.ok ? { ok: true, value: { kind: 'tables', tables: [table.value] } } : table;
}

/** The content decides the format, since file providers do not always keep the extension. */
export async function readImportFile(file: PickedFile): Promise<ParseResult<ImportContent>> {
  if (UNSUPPORTED_EXTENSION_PATTERN.test(file.name)) return UNSUPPORTED_FORMAT;
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { ok: false, error: LIMIT_MESSAGES.fileSize };
  const bytes = await file.readBytes();
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readArchive(bytes);
  const text = decodeText(bytes);
  return text.ok ? readText(text.value) : text;
}
