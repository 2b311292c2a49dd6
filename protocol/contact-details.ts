import { findAddress } from './contact-details-addresses';
import { findHandle } from './contact-details-handles';
import { findPhoneNumber } from './contact-details-phones';
import { toPlain, typedPositions } from './contact-details-plain';
import type { ContactDetail, ContactKind } from './content';

/** The kind of contact detail that a text gives away, or null if it gives none. */
export function findContactDetails(text: string): ContactKind | null {
  return findInPlain(text)?.kind ?? null;
}

/** The same detail, with the place of its words in the text as typed. */
export function locateContactDetails(text: string): ContactDetail | null {
  const detail = findInPlain(text);
  if (!detail) return null;
  const positions = typedPositions(text);
  return {
    ...detail,
    start: positions[detail.start] ?? 0,
    end: positions[detail.end] ?? text.length,
  };
}

function findInPlain(text: string): ContactDetail | null {
  const plain = toPlain(text);
  return findAddress(plain) ?? findPhoneNumber(plain) ?? findHandle(plain, text);
}
