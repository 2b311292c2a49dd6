import { me as meAnswer, type Me } from '@bottle/protocol/me';
import { reading, type Scope } from '../context/transaction';
import type { Topic } from '../http/topic';
import { activeConversationId } from '../members/active-conversation';
import type { Caller } from '../members/sessions';
import { currentHold, latestEndedHold } from '../ocean/holds';
import { readQuota } from '../ocean/quotas';
import { isWatching } from '../ocean/watches';

/** `GET /me`, which gathers from every topic. */
export const me: Topic = {
  routes(api, context) {
    api.get(
      '/me',
      {
        config: { access: 'joining' },
        schema: { summary: "The caller's state and quotas", response: { 200: meAnswer } },
      },
      ({ caller }) => describeMe(reading(context), caller),
    );
  },
};

async function describeMe(scope: Scope, caller: Caller): Promise<Me> {
  const [user, left, conversationId, heldBottle, endedHold, watching] = await Promise.all([
    scope.db
      .selectFrom('users')
      .select(['verification', 'retake', 'trust_score as trustScore', 'is_sample as isSample'])
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
    readQuota(scope, caller.id),
    activeConversationId(scope, caller.id),
    currentHold(scope, caller.id),
    latestEndedHold(scope, caller.id),
    isWatching(scope, caller.id),
  ]);

  return {
    ...user,
    onboarding: caller.onboarding,
    isPremium: left.isPremium,
    quota: {
      bottlesLeft: left.bottlesLeft,
      pickupsLeft: left.pickupsLeft,
      findsLeft: left.findsLeft,
      bottlesRefillAt: left.bottlesRefillAt.toISOString(),
      pickupsRefillAt: left.pickupsRefillAt.toISOString(),
    },
    activeConversationId: conversationId,
    heldBottle,
    endedHold: heldBottle ? null : endedHold,
    watching,
  };
}
