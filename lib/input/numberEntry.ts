import { z } from 'zod';

const invalidEntrySchema = z.object({ text: z.string(), error: z.string() });

export const numberEntrySchema = z.union([z.number(), invalidEntrySchema]).nullish();

/** Text that could not be read as a valid number, with the message for the user. */
export type InvalidEntry = z.infer<typeof invalidEntrySchema>;

/**
 * The content of a numeric field: a valid number in its stored unit, invalid text, or nothing.
 * Valid text is not kept, so a change of display unit or format cannot alter a value.
 */
export type NumberEntry = z.infer<typeof numberEntrySchema>;

export function isInvalidEntry(entry: unknown): entry is InvalidEntry {
  return typeof entry === 'object' && entry !== null && 'error' in entry;
}

/** Returns null for invalid text, and `defaultValue` for an empty field. */
export function getEntryValue(
  entry: NumberEntry,
  defaultValue: number | null = null,
): number | null {
  return isInvalidEntry(entry) ? null : (entry ?? defaultValue);
}
