/** Replaces the dashes, spaces and full-width forms of keyboards and documents with ASCII. */
export function normalizePunctuation(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212\uFE63]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
