import { findAddress } from './contact-details-addresses';
import { hasHandle } from './contact-details-handles';
import { hasPhoneNumber } from './contact-details-phones';
import type { ContactKind } from './content';

const NOT_ASCII = /[^\0-\x7f]/;
// Accents, the frame of a keycap emoji and characters that take no space.
const UNSEEN = /[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const DOTS = /[\u00b7\u2022\u3002]/g;

/** The kind of contact detail that a text gives away, or null if it gives none. */
export function findContactDetails(text: string): ContactKind | null {
  const plain = toPlain(text);
  return (
    findAddress(plain) ?? (hasPhoneNumber(plain) ? 'phone' : hasHandle(plain) ? 'handle' : null)
  );
}

/** Lower case without accents, with full-width and decorated characters as their plain selves. */
function toPlain(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(UNSEEN, '')
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(DOTS, '.')
    .replace(/\u2019/g, "'")
    .replace(/\u00df/g, 'ss');
}
