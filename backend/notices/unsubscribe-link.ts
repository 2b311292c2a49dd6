import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../context/context';
import { hashToken } from '../platform/secrets';

type Signer = Pick<Context, 'secrets'>;

export const UNSUBSCRIBE_PATH = '/mail/unsubscribe';
export const SUBSCRIBE_PATH = '/mail/subscribe';

/** The token can switch one member's mail and nothing else, so it needn't expire. */
export function unsubscribeLink(context: Omit<Context, 'db'>, memberId: string): string {
  return `${context.publicUrl()}${UNSUBSCRIBE_PATH}/${sign(context, memberId)}`;
}

/** The member that a link's token was made for, or null if it wasn't made here. */
export function readLinkToken(signer: Signer, token: string): string | null {
  const [, memberId = ''] = token.split('.');
  return timingSafeEqual(hashToken(token), hashToken(sign(signer, memberId))) ? memberId : null;
}

/** The id comes last: a signature may end in a dash, which mail readers leave out of a link. */
function sign({ secrets }: Signer, memberId: string): string {
  return `${secrets.fingerprint('unsubscribe', memberId)}.${memberId}`;
}
