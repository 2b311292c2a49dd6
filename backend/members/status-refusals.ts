import { Refusal } from '../platform/errors';
import type { Settings } from '../platform/settings';
import { describeStanding } from './sanction-words';
import type { MemberStatus, StoredSanction } from './tables';

export interface AccountStatus {
  status: MemberStatus;
  sanction: StoredSanction | null;
}

export function notSignedIn(): Refusal {
  return new Refusal('unauthenticated', 'Sign in to continue.');
}

/** A sanctioned member's refusal always carries the reason, and where to appeal. */
export function refuseUnlessActive(settings: Settings, account: AccountStatus | undefined): void {
  if (!account || account.status === 'deleted') throw notSignedIn();
  const { status } = account;
  if (status === 'active') return;

  const { reason = 'rules', note = null, automatic = false } = account.sanction ?? {};
  const appealTo = settings.contactEmail;
  const sanction = { reason, note, automatic, appealTo };
  const { paragraphs } = describeStanding({ status, sanction }, 'en', appealTo);
  throw new Refusal(status, paragraphs.join(' '), { sanction });
}
