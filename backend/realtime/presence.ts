import { sql, type Expression, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context/context';
import { transact, type Scope } from '../context/transaction';
import { inBatches } from '../platform/batches';

export const NODE_BEAT_MS = 2000;
/** By the database's own clock, which the local controls can't move. */
const LIVE_NODES = sql`array(select id from nodes where seen_at > now() - interval '6 seconds')`;

/** One open socket. */
export interface Visit {
  id: string;
  memberId: string;
  sessionId: string;
}

/** In SQL: whether a member has an open socket on a node that is alive. */
export function isConnected(memberId: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from sockets
    where sockets.user_id = ${memberId} and node_id = any(${LIVE_NODES})
  )`;
}

export async function connectedAmong({ db }: Scope, memberIds: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ member: string }>`
    select member from unnest(${memberIds}::uuid[]) as member
    where ${isConnected(sql.ref('member'))}`.execute(db);
  return new Set(rows.map((row) => row.member));
}

/** This node's entries in the list of open sockets. */
export interface Presence {
  /** False if the session has ended, or its member was shut out, since the handshake. */
  arrive(visit: Visit): Promise<boolean>;
  depart(visit: Visit): Promise<void>;
  /** Says that this node is alive, and catches up on departures that couldn't be written. */
  beat(): Promise<void>;
}

export function trackPresence({ db }: Context): Presence {
  const nodeId = randomUUID();
  const admitted = new Set<string>();
  const departed = new Set<string>();

  const writeArrivals = inBatches(async (visits: Visit[]) => {
    const { rows } = await sql<{ id: string }>`
      insert into sockets (id, node_id, user_id, session_id)
      select visit.id, ${nodeId}, users.id, sessions.id
      from unnest(
        ${visits.map((visit) => visit.id)}::uuid[], ${visits.map((visit) => visit.sessionId)}::uuid[]
      ) as visit (id, session_id)
      join sessions on sessions.id = visit.session_id
      join users on users.id = sessions.user_id and users.status = 'active'
      returning id`.execute(db);
    for (const { id } of rows) admitted.add(id);
  });

  const writeDepartures = inBatches(async (ids: string[]) => {
    await sql`delete from sockets where id = any(${ids}::uuid[])`.execute(db);
    for (const id of ids) departed.delete(id);
  });

  return {
    async arrive(visit) {
      await writeArrivals([visit]);
      return admitted.delete(visit.id);
    },
    async depart({ id }) {
      departed.add(id);
      await writeDepartures([id]);
    },
    async beat() {
      await sql`
        insert into nodes values (${nodeId}, now())
        on conflict (id) do update set seen_at = excluded.seen_at`.execute(db);
      await Promise.all([...departed].map((id) => writeDepartures([id])));
    },
  };
}

export async function forgetDeadNodes({ db }: Context): Promise<void> {
  await sql`
    with dead as (delete from nodes where seen_at < now() - interval '1 hour' returning id)
    delete from sockets where node_id in (select id from dead)`.execute(db);
}

/** Sessions also end by age, which tells nobody. */
export function closeSocketsOfEndedSessions(context: Context): Promise<void> {
  return transact(context, async (tx) => {
    const { rows } = await sql<{ user_id: string; session_id: string }>`
      select user_id, session_id from sockets
      where node_id = any(${LIVE_NODES})
        and not exists (select from sessions where id = session_id)`.execute(tx.db);
    for (const socket of rows) tx.disconnect(socket.user_id, socket.session_id);
  });
}
