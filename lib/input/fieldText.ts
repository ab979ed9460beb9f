import { countCommonEnds } from '@/lib/util/commonEnds';

import { isInvalidEntry, type NumberEntry } from './numberEntry';
import type { NumberFormat } from './numberFormats';
import { normalizePunctuation } from './punctuation';

export function parseEntry(text: string, format: NumberFormat): NumberEntry {
  if (text.trim() === '') return undefined;
  const result = format.parse(text);
  return result.ok ? result.value : { text, error: result.error };
}

export function formatEntry(entry: NumberEntry, format: NumberFormat): string {
  if (typeof entry === 'number') return format.format(entry);
  return isInvalidEntry(entry) ? entry.text : '';
}

/** Whether the text is only a sign or a separator, to which digits are about to be added. */
export function isIncompleteNumber(text: string): boolean {
  return /^[+-]?[.,]?$/.test(normalizePunctuation(text));
}

/** The length of the part of `text` that lies between the ends it shares with `previousText`. */
export function countInsertedCharacters(previousText: string, text: string): number {
  const { prefixCount, suffixCount } = countCommonEnds(previousText, text);
  return text.length - prefixCount - suffixCount;
}
