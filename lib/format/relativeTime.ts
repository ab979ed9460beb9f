import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** Beyond this age, a date without its year could be taken for a recent one. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** "just now", "2 min ago", "2 h ago", "yesterday", "3 Jan" or "3 Jan 2025". */
export function formatRelativeTime(isoTime: string, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, isoTime);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(nowMs, isoTime);
  if (dayCount === 0) return `${differenceInHours(nowMs, isoTime)} h ago`;
  if (dayCount === 1) return 'yesterday';
  return format(isoTime, dayCount <= MAX_DAYS_WITHOUT_YEAR ? 'd MMM' : 'd MMM yyyy');
}
