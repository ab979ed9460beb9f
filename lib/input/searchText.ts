import deburr from 'lodash/deburr';

/** Drops case and accents, and maps dashes and apostrophes to the ones on a phone's keyboard. */
export function foldText(text: string): string {
  // NFD splits off stacked accents, as in Vietnamese. `deburr` also maps letters such as đ and ø.
  // Upper case, because Greek has two lower-case sigmas.
  return deburr(text.normalize('NFD'))
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'");
}

/** Returns a test of whether a folded name contains every word of `searchText`, in any order. */
export function createNameMatcher(searchText: string): (foldedName: string) => boolean {
  const words = foldText(searchText).split(/[\s-]+/);
  return (foldedName) => words.every((word) => foldedName.includes(word));
}
