import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../store/hooks';

const SECOND = 1000;
export const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** One timer for all its readers, so that two figures for the same instant never differ. */
function createTicker(period: number): (check: () => void) => () => void {
  const checks = new Set<() => void>();
  let timer: ReturnType<typeof setInterval>;

  return (check) => {
    if (checks.size === 0) timer = setInterval(() => checks.forEach((run) => run()), period);
    checks.forEach((run) => run());
    checks.add(check);
    return () => {
      checks.delete(check);
      if (checks.size === 0) clearInterval(timer);
    };
  };
}

const OFTEN = createTicker(SECOND / 4);
export const SELDOM = createTicker(5 * SECOND);

/** A reading of the time left until an instant. Its component renders only when that changes. */
function useTimeLeft<Reading extends string | number | boolean>(
  until: string,
  read: (milliseconds: number) => Reading,
  ticker = SELDOM,
): Reading {
  const clock = useServerClock();
  return useSyncExternalStore(ticker, () => read(Math.max(0, Date.parse(until) - clock.now())));
}

export function useHasPassed(instant: string): boolean {
  return useTimeLeft(instant, (left) => left === 0, OFTEN);
}

/** Such as 9:41. */
export function useCountdown(until: string): string {
  const seconds = useTimeLeft(until, (left) => Math.ceil(left / SECOND), OFTEN);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function useDaysLeft(until: string): number {
  return useTimeLeft(until, (left) => Math.max(1, Math.ceil(left / DAY)));
}

/** Such as "25 days", in the largest unit that fits. */
export function useWait(until: string, { short = false } = {}): string {
  const { t } = useTranslation('ocean');
  const minutes = useTimeLeft(until, (left) => Math.max(1, Math.ceil(left / MINUTE)));
  const left = minutes * MINUTE;

  if (left < HOUR) return t('wait.minutes', { count: minutes });
  if (left <= DAY) return t('wait.hours', { count: Math.round(left / HOUR) });
  return t(short ? 'wait.shortDays' : 'wait.days', { count: Math.round(left / DAY) });
}
