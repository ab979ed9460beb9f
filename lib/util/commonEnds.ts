/** The lengths of the common prefix and suffix of two sequences. The two never overlap. */
export function countCommonEnds<T>(
  first: ArrayLike<T>,
  second: ArrayLike<T>,
): { prefixCount: number; suffixCount: number } {
  const maxCount = Math.min(first.length, second.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && first[prefixCount] === second[prefixCount]) prefixCount += 1;
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    first[first.length - 1 - suffixCount] === second[second.length - 1 - suffixCount]
  ) {
    suffixCount += 1;
  }
  return { prefixCount, suffixCount };
}
