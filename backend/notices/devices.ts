import type { Device } from '@bottle/protocol/preferences';
import type { Scope, Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import type { Caller } from '../members/sessions';
import { Refusal } from '../platform/errors';

/** A token names a phone, not a person, so it moves to whoever registered it last. */
export async function registerDevice(tx: Tx, caller: Caller, device: Device): Promise<void> {
  await lockActiveMember(tx, caller.id);
  // The session may be ending at this very moment.
  await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caller.sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated', 'Sign in to continue.'));
  await forgetDevice(tx, caller);

  const owner = {
    user_id: caller.id,
    session_id: caller.sessionId,
    platform: device.platform,
    created_at: tx.now,
  };
  await tx.db
    .insertInto('devices')
    .values({ ...owner, push_token: device.pushToken })
    .onConflict((conflict) => conflict.column('push_token').doUpdateSet(owner))
    .execute();
}

export async function forgetDevice({ db }: Scope, { sessionId }: Caller): Promise<void> {
  await db.deleteFrom('devices').where('session_id', '=', sessionId).execute();
}
