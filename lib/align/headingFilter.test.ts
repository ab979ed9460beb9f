import { createHeadingFilter } from './headingFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startFilter(...samplesDeg: number[]) {
  const headingsDeg: number[] = [];
  const filter = createHeadingFilter((headingDeg) => headingsDeg.push(headingDeg));
  samplesDeg.forEach(filter.addSample);
  return { filter, headingsDeg };
}

test('from 355° to 5° the heading passes through north', () => {
  const { headingsDeg } = startFilter(355, 5);
  jest.runAllTimers();

  expect(headingsDeg.length).toBeGreaterThan(5);
  expect(headingsDeg.filter((headingDeg) => headingDeg > 5 && headingDeg < 355)).toEqual([]);
});

test('the heading reaches the last sample without further samples, and then the timer ends', () => {
  const { headingsDeg } = startFilter(10, 180);
  jest.advanceTimersByTime(1000);

  expect(headingsDeg.at(-1)).toBe(180);
  expect(jest.getTimerCount()).toBe(0);
});

test('a stopped filter reports nothing more', () => {
  const { filter, headingsDeg } = startFilter(10, 180);
  const reportCount = headingsDeg.length;
  filter.stop();
  jest.runAllTimers();

  expect(headingsDeg).toHaveLength(reportCount);
});
