import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import type { KeptQuota } from './tables';

export interface ShutOut {
  memberId: string;
  cause: 'sanction' | 'deletion';
}

declare module '../context/hooks' {
  interface Hooks {
    /** The status, trust, absence or blocks of these members changed. They are locked. */
    standingChanged: string[];
    /** A member can no longer talk. They and their partner are locked. */
    memberShutOut: ShutOut;
    /** Both accounts are locked, with their partners. */
    memberBlocked: { blockerId: string; blockedId: string };
    /** This locked account was banned, and has been shut out. */
    memberBanned: string;
    /** The first signed-in call since `markAbsent` or `awaitReturn`. The member is locked. */
    memberReturned: string;
    /** An unfinished sign-up that a moderator's decision has reached needs a full deletion. */
    draftNeedsDeletion: string;
    /** A new account has the mailbox of an earlier one. */
    memberRejoined: { memberId: string; quota: KeptQuota | null };
  }
}

/** Ends a member's conversation, holds and sockets, after their status has been written. */
export async function shutOut(tx: Tx, event: ShutOut): Promise<void> {
  await runHook(tx, 'memberShutOut', event);
  await runHook(tx, 'standingChanged', [event.memberId]);
  tx.disconnect(event.memberId);
}
