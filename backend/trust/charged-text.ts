import type { ChargedText } from '@bottle/protocol/trust';
import type { Evidence } from '../cases/tables';

const EXCERPT_LENGTH = 60;
const GRAPHEMES = new Intl.Segmenter();

/** Enough of a text for its author to know which one a trust change is about. */
export function chargedText({ source, text }: Evidence): ChargedText | undefined {
  if (!source || !text) return undefined;
  const line = text.replace(/\s+/g, ' ');
  const cut = GRAPHEMES.segment(line).containing(EXCERPT_LENGTH)?.index;
  return { source, excerpt: cut === undefined ? line : `${line.slice(0, cut).trimEnd()}…` };
}
