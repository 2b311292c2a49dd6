import { findAddress } from './contact-details-addresses';
import { findHandle } from './contact-details-handles';
import { findPhoneNumber } from './contact-details-phones';
import { toPlain } from './contact-details-plain';
import { findSplitDetail } from './contact-details-split';
import type { ContactDetail, ContactKind, EarlierLine } from './content';

/**
 * The kind of contact detail that a text gives away, or null if it gives none. A message also gives
 * away the one that it completes, so pass the lines before it, oldest first.
 */
export function findContactDetails(
  text: string,
  earlier: readonly EarlierLine[] = [],
): ContactKind | null {
  return findInPlain(toPlain(text), text, earlier)?.kind ?? null;
}

/** The same detail, with the place of its words in the text as typed. */
export function locateContactDetails(
  text: string,
  earlier: readonly EarlierLine[] = [],
): ContactDetail | null {
  const positions: number[] = [];
  const detail = findInPlain(toPlain(text, positions), text, earlier);
  return (
    detail && {
      ...detail,
      start: positions[detail.start] ?? 0,
      end: positions[detail.end] ?? text.length,
    }
  );
}

function findInPlain(
  plain: string,
  typed: string,
  earlier: readonly EarlierLine[],
): ContactDetail | null {
  return (
    findAddress(plain) ??
    findPhoneNumber(plain) ??
    findHandle(plain, typed) ??
    findSplitDetail(plain, earlier)
  );
}
