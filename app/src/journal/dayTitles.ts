import { daysBetween, type Day } from '@dewprint/core/calendar';
import { formatDate } from '@dewprint/core/titles';
import dayjs from 'dayjs';

/** "Today", "Yesterday", "Tue 5 Jan" or, in another year, "5 Dec 2026". */
export function dayTitle(day: Day, today: Day): string {
  const near = ['Today', 'Yesterday'][daysBetween(day, today)];
  if (near) return near;
  return dayjs(day).isSame(today, 'year') ? dayjs(day).format('ddd D MMM') : formatDate(day);
}
