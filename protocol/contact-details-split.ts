import { findAddress } from './contact-details-addresses';
import { findPhoneNumber } from './contact-details-phones';
import { toPlain } from './contact-details-plain';
import { LINES_READ_BACK, type ContactDetail, type EarlierLine } from './content';

/** Finds the contact detail that a message, in plain text, completes. */
export function findSplitDetail(
  plain: string,
  earlier: readonly EarlierLine[],
): ContactDetail | null {
  const own = earlier.slice(-LINES_READ_BACK).filter(({ mine }) => mine);
  if (own.length === 0 || !/[\d@]|mail/.test(plain)) return null;
  const before = toPlain(own.map(({ text }) => text.slice(-40)).join(' '));
  const joined = `${before} ${plain.slice(0, 40)}`;
  const detail = findAddress(joined) ?? findPhoneNumber(joined);
  if (!detail || detail.end <= before.length) return null;
  return { kind: detail.kind, start: 0, end: detail.end - before.length - 1 };
}
