import type { Me } from '@bottle/protocol/me';
import { activeConversationId } from '../conversations/active';
import type { Scope } from '../database/transaction';
import { currentHold } from '../ocean/holds';
import { readAllowance } from '../ocean/quotas';
import type { Caller } from './sessions';

export async function describeMe(scope: Scope, caller: Caller): Promise<Me> {
  const [user, allowance, conversationId, heldBottle] = await Promise.all([
    scope.db
      .selectFrom('users')
      .select(['verification', 'retake', 'trust_score as trustScore', 'is_sample as isSample'])
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
    readAllowance(scope, caller.id),
    activeConversationId(scope, caller.id),
    currentHold(scope, caller.id),
  ]);

  return {
    ...user,
    onboarding: caller.onboarding,
    isPremium: allowance.isPremium,
    quota: {
      bottlesLeft: allowance.bottlesLeft,
      pickupsLeft: allowance.pickupsLeft,
      bottlesRefillAt: allowance.bottlesRefillAt.toISOString(),
      pickupsRefillAt: allowance.pickupsRefillAt.toISOString(),
    },
    activeConversationId: conversationId,
    heldBottle,
  };
}
