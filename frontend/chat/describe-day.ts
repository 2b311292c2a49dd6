import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n';

/** `intlFormat` takes month names from the system, so no locale data joins the bundle. */
export function describeDay(instant: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return i18n.t('conversation:today');
  if (daysAgo === 1) return i18n.t('conversation:yesterday');

  const year = isSameYear(instant, now) ? undefined : 'numeric';
  return intlFormat(instant, { day: 'numeric', month: 'short', year }, { locale: i18n.language });
}
