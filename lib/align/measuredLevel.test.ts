import { parseEntry } from '@/lib/input/fieldText';

import { MEASURED_LEVEL_FORMAT, suggestNegatedDbm } from './measuredLevel';

test.each([
  ['-45,5', -45.5],
  ['−45 dBm', -45],
  ['+5', 5],
  ['0', 0],
])('"%s" is %d dBm', (text, expectedDbm) => {
  expect(parseEntry(text, MEASURED_LEVEL_FORMAT)).toBe(expectedDbm);
});

test.each([
  ['45', -45],
  [' 15,5 dBm', -15.5],
])('"%s" is queried as %d dBm', (text, expectedDbm) => {
  expect(suggestNegatedDbm(parseEntry(text, MEASURED_LEVEL_FORMAT))).toBe(expectedDbm);
});

test.each(['450', '-450', '+45', 'strong'])('"%s" is invalid, with no suggestion', (text) => {
  const entry = parseEntry(text, MEASURED_LEVEL_FORMAT);

  expect(entry).toMatchObject({ text });
  expect(suggestNegatedDbm(entry)).toBeNull();
});

test('a positive level keeps its plus sign, so that it is not queried again', () => {
  expect(MEASURED_LEVEL_FORMAT.format(5)).toBe('+5');
});
