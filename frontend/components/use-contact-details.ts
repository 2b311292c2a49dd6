import type { ContactKind } from '@bottle/protocol/content';
import { useContactDetector } from './contact-detector';

/** The kind of contact detail that a text gives away. */
export function useContactDetails(text: string): ContactKind | null {
  return useContactDetector(text)?.kind ?? null;
}
