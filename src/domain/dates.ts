import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

function getRelativeDay(isoTime: string): string | undefined {
  if (isToday(isoTime)) return 'Today';
  return isYesterday(isoTime) ? 'Yesterday' : undefined;
}

/** Returns "Today", "Yesterday", "4 Jan" or "18 Dec 2026". */
export function formatDay(isoTime: string): string {
  return getRelativeDay(isoTime) ?? format(isoTime, isThisYear(isoTime) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns text for the middle of a sentence, such as "yesterday at 16:20". */
export function formatDayAndTime(isoTime: string): string {
  const day = getRelativeDay(isoTime)?.toLowerCase() ?? formatDay(isoTime);
  return `${day} at ${format(isoTime, 'HH:mm')}`;
}
