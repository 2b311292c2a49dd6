import { findAddress } from './contact-details-addresses';
import { findHandle } from './contact-details-handles';
import { findPhoneNumber } from './contact-details-phones';
import { toPlain } from './contact-details-plain';
import type { ContactDetail, ContactKind } from './content';

/** The kind of contact detail that a text gives away, or null if it gives none. */
export function findContactDetails(text: string): ContactKind | null {
  return findInPlain(toPlain(text), text)?.kind ?? null;
}

/** The same detail, with the place of its words in the text as typed. */
export function locateContactDetails(text: string): ContactDetail | null {
  const positions: number[] = [];
  const detail = findInPlain(toPlain(text, positions), text);
  return (
    detail && {
      ...detail,
      start: positions[detail.start] ?? 0,
      end: positions[detail.end] ?? text.length,
    }
  );
}

function findInPlain(plain: string, typed: string): ContactDetail | null {
  return findAddress(plain) ?? findPhoneNumber(plain) ?? findHandle(plain, typed);
}
