import { MAX_NAME_LENGTH } from './limits';

/** The form in which names are compared: trimmed and case-insensitive. */
function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Cuts at a code point, the unit in which the link schema and the server count length. */
export function limitNameLength(name: string, maxLength = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, maxLength).join('');
}

/** As `limitNameLength`, without spaces at either end. */
export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return limitNameLength(name.trim(), maxLength).trimEnd();
}

function appendSuffix(name: string, suffix: string): string {
  return truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

function findFreeName(
  takenNames: ReadonlySet<string>,
  getCandidate: (ordinal: number) => string,
): string {
  let ordinal = 1;
  while (takenNames.has(normalizeName(getCandidate(ordinal)))) ordinal += 1;
  return getCandidate(ordinal);
}

/** Applies `createUniqueName` to each of `names`, so that they also differ from each other. */
export function createUniqueNames(
  names: readonly string[],
  existingNames: readonly string[],
): string[] {
  const takenNames = new Set(existingNames.map(normalizeName));
  return names.map((name) => {
    // A copy of "Ridge (2)" is "Ridge (3)". A longer number, such as a year, is part of the name.
    const stem = name.trim().replace(/ \(\d{1,2}\)$/, '');
    const uniqueName = findFreeName(takenNames, (ordinal) =>
      ordinal === 1 ? truncateName(name) : appendSuffix(stem, ` (${ordinal})`),
    );
    takenNames.add(normalizeName(uniqueName));
    return uniqueName;
  });
}

/** Returns `name` if it is free, or else "name (2)", "name (3)", …, cut to `MAX_NAME_LENGTH`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  return createUniqueNames([name], existingNames)[0];
}

export type CopyLabel = 'conflict' | 'previous path';

/** Returns "name (label)", or "name (label 2)", … if taken, cut to `MAX_NAME_LENGTH`. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
  label: CopyLabel,
): string {
  return findFreeName(new Set(existingNames.map(normalizeName)), (ordinal) =>
    appendSuffix(name, ordinal === 1 ? ` (${label})` : ` (${label} ${ordinal})`),
  );
}
