import type { CaseText, Evidence } from './tables';

/** Enough to judge by. Without a limit, one member could make a case of any size. */
export const MOST_MESSAGES = 20;

/** The bottles, messages, bios and names that a case is about, oldest first. */
export function textsOf({ source, text, bottleId, laterTexts = [] }: Evidence): CaseText[] {
  return source ? [{ source, text, bottleId }, ...laterTexts] : [];
}

export function bottlesIn(evidence: Evidence): string[] {
  return textsOf(evidence).flatMap(({ bottleId }) => bottleId ?? []);
}

export function withTexts(evidence: Evidence, [first, ...laterTexts]: CaseText[]): Evidence {
  return {
    ...evidence,
    source: first?.source,
    text: first?.text,
    bottleId: first?.bottleId,
    laterTexts,
  };
}

/**
 * The evidence with one more flagged text, or null if it has enough. Every bottle is kept, since the
 * decision frees or removes it, and the quota bounds them. Of bios and names, the first and the
 * latest are kept.
 */
export function addText(evidence: Evidence, added: CaseText): Evidence | null {
  const texts = textsOf(evidence);
  const alike = texts.filter(({ source }) => source === added.source);
  if (added.source === 'message' && alike.length >= MOST_MESSAGES) return null;

  const replaced = added.source === 'bio' || added.source === 'name' ? alike[1] : undefined;
  return withTexts(evidence, [...texts.filter((text) => text !== replaced), added]);
}
