import type { Country } from '@bottle/protocol/countries';
import type { Subscription } from '@bottle/protocol/premium';
import type { TrustEntry } from '@bottle/protocol/trust';
import { sql } from 'kysely';
import { unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { accountsOf, currentAccountOf } from '../members/mailboxes';
import { personStanding, readStanding, type Standing } from '../members/standing';
import { logAction } from '../moderation/log';
import { memberVersion } from '../moderation/member-decisions';
import type { LogLine } from '../moderation/tables';
import { ageAt } from '../platform/calendar';
import { notFound } from '../platform/errors';
import { readSubscription } from '../premium/subscriptions';
import { readTrust } from '../trust/score';
import { readLog } from './lists';

const RECENT_CASES = 50;

export interface Tally {
  total: number;
  confirmed: number;
  dismissed: number;
  badFaith: number;
}

/** What a moderator weighs about someone, across every account they have had. It names nobody. */
export interface MemberRecord extends Standing {
  id: string;
  deleted: boolean;
  faceDeclined: boolean;
  trustScore: number;
  country: Country | null;
  declaredAge: number | null;
  joinedAt: Date;
  warnings: number;
  reportsMade: Tally;
  reportsReceived: Tally;
}

export interface MemberFile {
  record: MemberRecord;
  /** Goes back with each form, so that a stale page decides nothing. */
  version: string;
  email: string | null;
  /** The unsettled age checks, which keep the member suspended. */
  ageCheckIds: string[];
  subscription: Subscription | null;
  cases: Case[];
  trustChanges: TrustEntry[];
  log: LogLine[];
}

export async function readMemberRecord(scope: Scope, anyAccountId: string): Promise<MemberRecord> {
  const id = await currentAccountOf(scope, anyAccountId);
  const user = await scope.db
    .selectFrom('users')
    .select(['status', 'trust_score', 'country', 'birth_date', 'created_at'])
    .select(
      sql<number>`(select count(*) from warnings where user_id = users.id and kind = 'warning')`.as(
        'warnings',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  return {
    ...(await readStanding(scope, id)),
    id,
    deleted: user.status === 'deleted',
    faceDeclined: (await personStanding(scope, id)).face_declined,
    trustScore: user.trust_score,
    country: user.country,
    declaredAge: user.birth_date === null ? null : ageAt(user.birth_date, scope.now),
    joinedAt: user.created_at,
    warnings: user.warnings,
    reportsMade: await tally(scope, 'reporter_id', id),
    reportsReceived: await tally(scope, 'target_id', id),
  };
}

function tally({ db }: Scope, role: 'reporter_id' | 'target_id', id: string): Promise<Tally> {
  return db
    .selectFrom('reports')
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere('state', '=', 'actioned').as('confirmed'),
      fn.countAll<number>().filterWhere('state', '=', 'dismissed').as('dismissed'),
      fn.countAll<number>().filterWhere('bad_faith', '=', true).as('badFaith'),
    ])
    .where(role, 'in', accountsOf(id))
    .executeTakeFirstOrThrow();
}

/** It shows the member's address, so opening it is logged. */
export async function viewMember(tx: Tx, moderator: string, id: string): Promise<MemberFile> {
  const record = await readMemberRecord(tx, id);
  await logAction(tx, { moderator, action: 'view_member', memberId: record.id });

  return {
    record,
    version: await memberVersion(tx, record.id),
    email: await emailOf(tx, record.id),
    ageCheckIds: (await unsettledCases(tx, record.id))
      .filter(({ suspends }) => suspends === 'age_check')
      .map((holding) => holding.id),
    subscription: await readSubscription(tx, record.id),
    cases: await tx.db
      .selectFrom('cases')
      .selectAll()
      .where('subject_id', 'in', accountsOf(id))
      .orderBy('created_at', 'desc')
      .limit(RECENT_CASES)
      .execute(),
    trustChanges: (await readTrust(tx, record.id)).changes,
    log: (await readLog(tx, 1, { memberId: id })).items,
  };
}

export async function emailOf({ db }: Scope, memberId: string): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', memberId)
    .executeTakeFirst();
  return user?.email ?? null;
}
