import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "9:41 am" */
export function formatTime(date) {
  return format(date, 'h:mm aaa');
}

/** "6 Jan 2027" */
export function formatFullDate(date) {
  return format(date, 'd MMM yyyy');
}

/** "Today", "Yesterday", "6 Jan", or "28 Dec 2026" in another year. */
export function formatDay(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isThisYear(date) ? format(date, 'd MMM') : formatFullDate(date);
}

/** "Today, 9:41 am" */
export function formatDayAndTime(date) {
  return `${formatDay(date)}, ${formatTime(date)}`;
}
