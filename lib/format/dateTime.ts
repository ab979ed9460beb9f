import { format } from 'date-fns/format';

/** "3 Jan 2025, 14:05", in the device's time zone. */
export function formatDateTime(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm');
}
