import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { ParseResult } from '@/lib/input/parseResult';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** The "decode" algorithm of the WHATWG Encoding Standard: UTF-8, or UTF-16 after its mark. */
export function decodeText(bytes: Uint8Array): ParseResult<string> {
  const text = legacyHookDecode(bytes);
  if (!text.includes(REPLACEMENT_CHARACTER)) return { ok: true, value: text };
  return {
    ok: false,
    error:
      'The file is not UTF-8 text, so accents and degree signs would be misread. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
  };
}
