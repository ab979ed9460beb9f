import { MAX_NAME_LENGTH } from './limits';

/** The form in which names are compared: trimmed and case-insensitive. */
function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Truncates `name` so that it fits `MAX_NAME_LENGTH` together with `suffix`. */
function appendSuffix(name: string, suffix: string): string {
  const prefix = name.trim().slice(0, MAX_NAME_LENGTH - suffix.length);
  // The server refuses the unpaired surrogate that a cut through an emoji leaves.
  return prefix.replace(/[\uD800-\uDBFF]$/, '').trimEnd() + suffix;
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
      ordinal === 1 ? appendSuffix(name, '') : appendSuffix(stem, ` (${ordinal})`),
    );
    takenNames.add(normalizeName(uniqueName));
    return uniqueName;
  });
}

/** Returns `name` if it is free, or else "name (2)", "name (3)", …, cut to `MAX_NAME_LENGTH`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  return createUniqueNames([name], existingNames)[0];
}

/** Returns "name (conflict)", or "name (conflict 2)", … if taken, cut to `MAX_NAME_LENGTH`. */
export function createConflictName(name: string, existingNames: readonly string[]): string {
  return findFreeName(new Set(existingNames.map(normalizeName)), (ordinal) =>
    appendSuffix(name, ordinal === 1 ? ' (conflict)' : ` (conflict ${ordinal})`),
  );
}
