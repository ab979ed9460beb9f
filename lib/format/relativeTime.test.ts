import { formatRelativeTime } from './relativeTime';

// Times without an offset are local, so the calendar days hold in every time zone.
const NOW_MS = Date.parse('2026-03-10T15:00:00');

test.each([
  ['2026-03-10T15:04:00', 'just now'],
  ['2026-03-10T14:59:01', 'just now'],
  ['2026-03-10T14:58:00', '2 min ago'],
  ['2026-03-10T12:30:00', '2 h ago'],
  ['2026-03-09T23:00:00', 'yesterday'],
  ['2026-03-08T23:00:00', '8 Mar'],
  ['2025-12-18T12:00:00', '18 Dec'],
  ['2025-03-08T12:00:00', '8 Mar 2025'],
])('%s is shown as "%s"', (time, expectedText) => {
  expect(formatRelativeTime(new Date(time).toISOString(), NOW_MS)).toBe(expectedText);
});
