import { z } from 'zod';

/** The format version of everything stored on the device. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), value: z.unknown() });

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Returns null when `text` is not JSON, has another version or does not match `schema`. */
export function decodeRecord<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}
