import { TZDate } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ZONE = 'Europe/Zurich';

/** A day in Zurich, where quotas and birthdays are counted. */
export interface ZurichDay {
  /** `YYYY-MM-DD` */
  day: string;
  /** `YYYY-MM` */
  month: string;
  start: Date;
  nextDay: Date;
  nextMonth: Date;
}

// Nearly every call asks about today, and time-zone arithmetic is slow.
let latest: ZurichDay | undefined;

export function zurichDay(instant: Date): ZurichDay {
  if (latest && latest.start <= instant && instant < latest.nextDay) return latest;

  const local = new TZDate(instant, ZONE);
  const [year, month, date] = [local.getFullYear(), local.getMonth(), local.getDate()];
  const day = local.toISOString().slice(0, 10);
  latest = {
    day,
    month: day.slice(0, 7),
    start: midnight(year, month, date),
    nextDay: midnight(year, month, date + 1),
    nextMonth: midnight(year, month + 1, 1),
  };
  return latest;
}

function midnight(year: number, month: number, date: number): Date {
  return new Date(new TZDate(year, month, date, ZONE).getTime());
}

/** Whole years. Comparing `MM-DD` as text moves a 29 February birthday to 1 March. */
export function ageAt(birthDate: string, instant: Date): number {
  const { day } = zurichDay(instant);
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function minutesAfter(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function hoursAfter(instant: Date, hours: number): Date {
  return new Date(instant.getTime() + hours * HOUR_MS);
}

/** Days of 24 hours, whatever the clocks do in between. */
export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * DAY_MS);
}

export function secondsUntil(then: Date, now: Date): number {
  return (then.getTime() - now.getTime()) / 1000;
}
