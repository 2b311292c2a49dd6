/** Month names come from the system, which doesn't know that French writes "1er mars". */
export function formatDate(
  date: Date,
  language: string | undefined,
  options: Intl.DateTimeFormatOptions,
): string {
  const text = new Intl.DateTimeFormat(language, options).format(date);
  return language === 'fr' ? text.replace(/^1\s/, '1er\u00a0') : text;
}
