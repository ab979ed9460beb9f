import { isSameBand, listLowerBandsGHz } from './bands';

test.each([
  [17.7, 19.7, true],
  [58.32, 64.8, true],
  [5.18, 5.8, true],
  [24.05, 24.25, true],
  [69.12, 73.5, false],
  [23.5, 24.1, false],
  [2.4, 5.8, false],
])('%d GHz and %d GHz are in one band: %s', (firstGHz, secondGHz, expected) => {
  expect(isSameBand(firstGHz, secondGHz)).toBe(expected);
});

test('the lower bands exclude the band of the frequency itself', () => {
  expect(listLowerBandsGHz(19.2)).toEqual([15, 13, 11, 8, 6]);
});
