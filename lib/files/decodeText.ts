import type { ParseResult } from '@/lib/input/parseResult';

const ENCODING_MESSAGE =
  'The file is not UTF-8 text, so accents and degree signs would be misread. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).';

export function decodeText(bytes: Uint8Array): ParseResult<string> {
  try {
    return { ok: true, value: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { ok: false, error: ENCODING_MESSAGE };
  }
}
