import { countInsertedCharacters } from './fieldText';

test.each([
  ['typing at the end', '47.4', '47.42', 1],
  ['typing a repeated digit in the middle', '100', '1000', 1],
  ['deleting', '47.42', '47.4', 0],
  ['pasting shorter text over a selection', '36.26667', '0, 1', 4],
])('%s, from %j to %j, inserts %d characters', (_action, previousText, text, expectedCount) => {
  expect(countInsertedCharacters(previousText, text)).toBe(expectedCount);
});
