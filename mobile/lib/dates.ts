import { countOf } from '@vouch/contract/rules/text';
import { DAY_SECONDS, describeWait, HOUR_SECONDS, MINUTE_SECONDS, secondsBetween } from '@vouch/contract/rules/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { serverNow } from './clock';

type Moment = string | number | Date;

/** "20 Jan", with the year when it is not this one. */
export function formatDate(moment: Moment): string {
  return format(moment, new Date(moment).getFullYear() === serverNow().getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** "2:05 PM". */
export function formatTime(moment: Moment): string {
  return format(moment, 'p');
}

/** "20 Jan, 2:05 PM". */
export function formatDateTime(moment: Moment): string {
  return `${formatDate(moment)}, ${formatTime(moment)}`;
}

/** "Today", "Yesterday" or the date, for the heading over a day's rows. */
export function formatDay(moment: Moment): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(serverNow(), moment)] ?? formatDate(moment);
}

/** "Just now", "5m", "3h", "2d", and after a week the date. */
export function formatAge(moment: Moment): string {
  const seconds = secondsBetween(new Date(moment), serverNow());
  if (seconds < MINUTE_SECONDS) return 'Just now';
  if (seconds < HOUR_SECONDS) return `${Math.floor(seconds / MINUTE_SECONDS)}m`;
  if (seconds < DAY_SECONDS) return `${Math.floor(seconds / HOUR_SECONDS)}h`;
  return seconds < 7 * DAY_SECONDS ? `${Math.floor(seconds / DAY_SECONDS)}d` : formatDate(moment);
}

/** "14 days left", "3 hours left", "Ended". */
export function formatTimeLeft(deadline: Moment): string {
  const seconds = secondsBetween(serverNow(), new Date(deadline));
  if (seconds <= 0) return 'Ended';
  if (seconds < HOUR_SECONDS) return `${countOf(Math.ceil(seconds / MINUTE_SECONDS), 'minute')} left`;
  if (seconds < 2 * DAY_SECONDS) return `${countOf(Math.round(seconds / HOUR_SECONDS), 'hour')} left`;
  return `${countOf(Math.round(seconds / DAY_SECONDS), 'day')} left`;
}

/** "14:05", or in words above an hour. */
export function formatCountdown(seconds: number): string {
  if (seconds > HOUR_SECONDS) return describeWait(seconds);
  return `${Math.floor(seconds / MINUTE_SECONDS)}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`;
}
