import { sql } from 'kysely';
import type { Scope } from '../context/transaction';

/** Stops a member's notices: mailing an address that doesn't exist harms the sender's reputation. */
export async function markAddressDead({ db, now }: Scope, address: string): Promise<void> {
  await sql`
    insert into dead_addresses (user_id, refused_at)
    select id, ${now} from users where email = ${address}
    on conflict do nothing`.execute(db);
}

/** Lets notices go out again, when a member signs in or gets a new address. */
export async function forgetDeadAddress({ db }: Scope, memberId: string): Promise<void> {
  await db.deleteFrom('dead_addresses').where('user_id', '=', memberId).execute();
}
