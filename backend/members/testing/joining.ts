import { signIn } from '../../accounts/testing/sign-in';
import type { Member } from '../../testing/client';
import type { TestApp } from '../../testing/harness';

/** A member who signed in with this address, and then got in without a real face. */
export async function joinAs(app: TestApp, email: string): Promise<Member> {
  const { account } = await (await signIn(app.url, email)).ok('GET', '/me/export');
  // A sample member hands over their session and profile.
  const sample = await app.member({ premium: true });
  for (const table of ['sessions', 'profiles', 'subscriptions'] as const) {
    await app.db
      .updateTable(table)
      .set({ user_id: account.id })
      .where('user_id', '=', sample.id)
      .execute();
  }
  await app.db
    .updateTable('users')
    .set({
      birth_date: '1990-01-01',
      verification: account.verification === 'none' ? 'passed' : undefined,
    })
    .where('id', '=', account.id)
    .execute();
  return { ...sample, id: account.id, email };
}

/** A second live account at a member's mailbox, as older databases hold. */
export async function siblingOf(app: TestApp, member: Member, email: string): Promise<Member> {
  const sibling = await app.member({ premium: true });
  const mailbox_id = app.db.selectFrom('users').select('mailbox_id').where('id', '=', member.id);
  await app.db
    .updateTable('users')
    .set({ email, mailbox_id })
    .where('id', '=', sibling.id)
    .execute();
  return { ...sibling, email };
}
