import { me as meAnswer, type Me } from '@bottle/protocol/me';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { sharedRead } from '../context/shared-read';
import { databaseScope } from '../context/transaction';
import type { Topic } from '../http/topic';
import type { Caller } from '../members/sessions';
import { currentHold, latestEndedHold } from '../ocean/holds';
import { readQuota } from '../ocean/quotas';
import { isWatching } from '../ocean/watches';
import { Refusal } from '../platform/errors';
import { isPremiumForAll } from '../premium/subscriptions';

type Member = Omit<
  Me,
  'onboarding' | 'isPremium' | 'premiumForAllUntil' | 'quota' | 'heldBottle' | 'endedHold'
>;

const readMember = sharedRead<Member>(
  (_now, member) => sql`
    select verification, retake, trust_score as "trustScore", is_sample as "isSample",
      (select conversation_id from active_members where user_id = u.id) as "activeConversationId",
      exists (select from warnings where user_id = u.id and read_at is null) as "hasWarnings",
      ${isWatching(member)} as watching
    from users u where id = ${member}`,
);

/** `GET /me`, which gathers from every topic. */
export const me: Topic = {
  routes(api, context) {
    api.get(
      '/me',
      {
        config: { access: 'joining' },
        schema: { summary: "The caller's state and quotas", response: { 200: meAnswer } },
      },
      ({ caller }) => describeMe(context, caller),
    );
  },
};

async function describeMe(context: Context, caller: Caller): Promise<Me> {
  const scope = { ...databaseScope(context), context };
  const { settings } = context;
  const [[member], left, heldBottle] = await Promise.all([
    readMember(scope, caller.id),
    readQuota(scope, caller.id),
    currentHold(scope, caller.id),
  ]);
  if (!member) throw new Refusal('unauthenticated', 'Sign in to continue.');
  const endedHold = heldBottle ? null : await latestEndedHold(scope, caller.id);

  return {
    ...member,
    onboarding: caller.onboarding,
    isPremium: left.isPremium,
    premiumForAllUntil: isPremiumForAll(settings, scope.now) ? settings.premiumForAllUntil : null,
    quota: {
      bottlesLeft: left.bottlesLeft,
      pickupsLeft: left.pickupsLeft,
      findsLeft: left.findsLeft,
      bottlesRefillAt: left.bottlesRefillAt.toISOString(),
      pickupsRefillAt: left.pickupsRefillAt.toISOString(),
    },
    heldBottle,
    endedHold,
  };
}
