import { ADULT_AGE, EARLIEST_BIRTH_DATE } from '@bottle/protocol/limits';
import { formatDate } from '../../i18n/typeset';

/**
 * A birth date is a day, `YYYY-MM-DD`, and never an instant. Where a `Date` is needed it is noon
 * in UTC and is read in UTC, so the phone's time zone can't move it to another day.
 */
export type Day = string;

export const toDate = (day: Day): Date => new Date(`${day}T12:00:00Z`);

export const toDay = (date: Date): Day => date.toISOString().slice(0, 10);

export function spellOut(day: Day, language: string): string {
  return formatDate(toDate(day), language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** Whether the day is in the calendar, unlike 31 April, and someone alive could be born on it. */
export function isPossibleBirthDate(day: Day, today: Day): boolean {
  const date = toDate(day);
  const exists = !Number.isNaN(date.getTime()) && toDay(date) === day;
  return exists && day >= EARLIEST_BIRTH_DATE && day <= today;
}

export interface BirthDateInputProps {
  /** Null until every part is given. */
  value: Day | null;
  today: Day;
  onChange: (day: Day | null) => void;
  onSubmit: () => void;
}

/** The server decides. The app needs this only to explain the deletion if the answer is lost. */
export function looksUnderage(birthDate: Day, today: Day): boolean {
  return birthDate.replace(/^\d+/, (year) => String(Number(year) + ADULT_AGE)) > today;
}
