import { type Unzipped, unzipSync } from 'fflate';

import type { ParseResult } from '@/lib/input/parseResult';

import { LIMIT_MESSAGES, MAX_UNPACKED_SIZE_BYTES } from './limits';

export const DAMAGED_FILE_MESSAGE = 'The file is damaged. Save or download it again.';

const XML_ENTRY_PATTERN = /^(?!__MACOSX\/).*\.(xml|rels|kml)$/i;

/** The size that the directory declares. fflate never inflates an entry beyond its declared size. */
function sumUnpackedSizeBytes(bytes: Uint8Array): number {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      sizeBytes += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return sizeBytes;
}

/** Unpacks the XML entries of an XLSX or KMZ file. */
export function unpackXmlEntries(bytes: Uint8Array): ParseResult<Unzipped> {
  try {
    if (sumUnpackedSizeBytes(bytes) > MAX_UNPACKED_SIZE_BYTES) {
      return { ok: false, error: LIMIT_MESSAGES.unpackedSize };
    }
    const entries = unzipSync(bytes, { filter: (entry) => XML_ENTRY_PATTERN.test(entry.name) });
    return { ok: true, value: entries };
  } catch {
    return { ok: false, error: DAMAGED_FILE_MESSAGE };
  }
}
