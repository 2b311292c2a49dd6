import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '../i18n/i18n';
import { formatDate } from '../i18n/typeset';

export function describeDay(instant: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return i18n.t('conversation:today');
  if (daysAgo === 1) return i18n.t('conversation:yesterday');

  const year = isSameYear(instant, now) ? undefined : 'numeric';
  return formatDate(new Date(instant), i18n.language, { day: 'numeric', month: 'short', year });
}

/** Such as 14:05, which is how all four languages are written in both countries. */
export function describeTime(instant: string): string {
  return lightFormat(instant, 'HH:mm');
}

/** For an instant less than a week ahead, such as "tomorrow at 14:05". */
export function describeDeadline(instant: string, now: number): string {
  const daysAhead = differenceInCalendarDays(instant, now);
  const time = describeTime(instant);
  if (daysAhead <= 0) return i18n.t('conversation:deadline.today', { time });
  if (daysAhead === 1) return i18n.t('conversation:deadline.tomorrow', { time });

  const day = formatDate(new Date(instant), i18n.language, { weekday: 'long' });
  return i18n.t('conversation:deadline.later', { day, time });
}
