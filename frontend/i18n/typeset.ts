// Building a formatter takes far longer than using one, and lists format a date in every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Month names come from the system, which doesn't know that French writes "1er mars". */
export function formatDate(
  date: Date,
  language: string | undefined,
  options: Intl.DateTimeFormatOptions,
): string {
  // i18next passes a sentence's values among the options, the date included.
  const { weekday, year, month, day, hour, minute, dateStyle, timeStyle, timeZone } = options;
  const format = { weekday, year, month, day, hour, minute, dateStyle, timeStyle, timeZone };
  const key = JSON.stringify([language, format]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, format);
  formatters.set(key, formatter);

  const text = formatter.format(date);
  return language === 'fr' ? text.replace(/^1\s/, '1er\u00a0') : text;
}
