import { z } from 'zod';
import { MAX_TEXT_BYTES, type LengthLimit } from './limits';
import { checkText, MAX_MARKS, type TextProblem } from './text';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime();

/** Members' text: cleaned, then counted as a person would count it. */
export function memberText(limit: LengthLimit): z.ZodType<string, string> {
  const messages: Record<TextProblem, string> = {
    unreadable: `holds a NUL, half of a surrogate pair, or over ${MAX_MARKS} marks on one character`,
    too_short: `needs at least ${limit.min} visible character${limit.min === 1 ? '' : 's'}`,
    too_long: `allows at most ${limit.max} characters and ${MAX_TEXT_BYTES / 1024} KB`,
  };
  return z
    .string()
    .describe(`${limit.min} to ${limit.max} characters (graphemes), after trimming and NFC`)
    .transform((typed, context) => {
      const { text, problem } = checkText(typed, limit);
      if (problem) context.addIssue({ code: 'custom', message: messages[problem] });
      return text;
    });
}
