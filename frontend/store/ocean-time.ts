import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from './hooks';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** A reading of the time left until an instant. Its component renders only when that changes. */
function useTimeLeft<Reading extends string | number | boolean>(
  until: string,
  read: (milliseconds: number) => Reading,
  checkEvery: number,
): Reading {
  const clock = useServerClock();
  const watch = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, checkEvery);
      return () => clearInterval(timer);
    },
    [checkEvery],
  );
  return useSyncExternalStore(watch, () => read(Math.max(0, Date.parse(until) - clock.now())));
}

export function useHasPassed(instant: string): boolean {
  return useTimeLeft(instant, (left) => left === 0, SECOND / 4);
}

/** Such as 9:41. */
export function useCountdown(until: string): string {
  const seconds = useTimeLeft(until, (left) => Math.ceil(left / SECOND), SECOND / 4);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function useDaysLeft(until: string): number {
  return useTimeLeft(until, (left) => Math.max(1, Math.ceil(left / DAY)), MINUTE);
}

/** Such as "25 days", in the largest unit that fits. */
export function useWait(until: string, { short = false } = {}): string {
  const { t } = useTranslation('ocean');
  const minutes = useTimeLeft(until, (left) => Math.max(1, Math.ceil(left / MINUTE)), MINUTE / 4);
  const left = minutes * MINUTE;

  if (left < HOUR) return t('wait.minutes', { count: minutes });
  if (left <= DAY) return t('wait.hours', { count: Math.round(left / HOUR) });
  return t(short ? 'wait.shortDays' : 'wait.days', { count: Math.round(left / DAY) });
}
