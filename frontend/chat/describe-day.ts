import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n';
import { formatDate } from '../i18n/typeset';

export function describeDay(instant: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return i18n.t('conversation:today');
  if (daysAgo === 1) return i18n.t('conversation:yesterday');

  const year = isSameYear(instant, now) ? undefined : 'numeric';
  return formatDate(new Date(instant), i18n.language, { day: 'numeric', month: 'short', year });
}
