import type { ContactKind, EarlierLine } from '@bottle/protocol/content';
import { useContactDetector } from './contact-detector';

/** The kind of contact detail that a text gives away, alone or after the lines before it. */
export function useContactDetails(
  text: string,
  earlier?: readonly EarlierLine[],
): ContactKind | null {
  return useContactDetector(text, earlier)?.kind ?? null;
}
