import { me as meAnswer, type Me } from '@bottle/protocol/me';
import { sql } from 'kysely';
import { reading, type Scope } from '../context/transaction';
import type { Topic } from '../http/topic';
import type { Caller } from '../members/sessions';
import { currentHold, latestEndedHold } from '../ocean/holds';
import { readQuota } from '../ocean/quotas';
import { isWatching } from '../ocean/watches';

const LOOK_UPS = [
  sql<string | null>`(select conversation_id from active_members where user_id = u.id)`.as(
    'activeConversationId',
  ),
  sql<boolean>`exists (select from warnings where user_id = u.id and read_at is null)`.as(
    'hasWarnings',
  ),
  sql<boolean>`exists (select from bottles where held_by = u.id)`.as('mayHold'),
  sql<boolean>`exists (select from finds where finder_id = u.id)`.as('hasFound'),
];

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
  // Every app asks this when it opens or reconnects, so the plain look-ups share one query.
  const [{ mayHold, hasFound, ...user }, left] = await Promise.all([
    scope.db
      .selectFrom('users as u')
      .select(['verification', 'retake', 'trust_score as trustScore', 'is_sample as isSample'])
      .select(LOOK_UPS)
      .select(isWatching(caller.id).as('watching'))
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
    readQuota(scope, caller.id),
  ]);
  const heldBottle = mayHold ? await currentHold(scope, caller.id) : null;
  const endedHold = hasFound && !heldBottle ? await latestEndedHold(scope, caller.id) : null;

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
    heldBottle,
    endedHold,
  };
}
