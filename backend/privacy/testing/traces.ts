import { localReceipt, PREMIUM_MONTHLY } from '@bottle/protocol/products';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { askForCode } from '../../accounts/testing/sign-in';
import { chatting, THREAT } from '../../realtime/testing/chat';
import { tablesHolding } from '../../testing/dump';
import type { TestApp } from '../../testing/harness';

/** The tables in which any of these strings stands, in any column. */
export async function tracesOf(app: TestApp, ...needles: string[]) {
  const tables = await Promise.all(needles.map((needle) => tablesHolding(app.db, needle)));
  return [...new Set(tables.flat())].sort();
}

export const LEA = {
  name: 'Léa-Marguerite',
  bio: 'Keeper of bees',
  link: 'https://example.ch/lea',
  birthDate: '1961-05-04',
  drifting: 'A bottle of mine that nobody has found so far.',
  message: 'My bees all answer to Gaston',
  rejected: THREAT,
  pushToken: 'the-phone-of-lea',
  passkey: 'the-passkey-of-lea',
};

/** Léa has used every part of the app, and is in a revealed conversation about her bottle. */
export async function livedIn(app: TestApp) {
  const chat = await chatting(app, {}, { firstName: 'Noémien' });
  const { author: lea, finder: partner } = chat;
  const [photo, template] = [randomBytes(32), randomBytes(32)];
  const receipt = localReceipt(PREMIUM_MONTHLY, randomUUID());

  await lea.ok('PUT', '/me/profile', {
    firstName: LEA.name,
    bio: LEA.bio,
    socialLinks: [LEA.link],
  });
  await lea.ok('PUT', '/me/device', { pushToken: LEA.pushToken, platform: 'ios' });
  await lea.ok('POST', '/me/subscription', { receipt });
  await lea.throw(LEA.drifting);
  await sql`update users set birth_date = ${LEA.birthDate} where id = ${lea.id}`.execute(app.db);
  await sql`update profiles set photo = ${photo} where user_id = ${lea.id}`.execute(app.db);
  await sql`
    insert into face_checks (user_id, consented_at, template) values (${lea.id}, now(), ${template})
  `.execute(app.db);
  await sql`
    insert into passkeys values (${LEA.passkey}, ${lea.id}, ${randomBytes(8)}, 0, now())
  `.execute(app.db);
  await askForCode(app.url, lea.email);

  await chat.a.say(chat.id, LEA.message);
  await chat.b.say(chat.id, 'Mine answer to nobody');
  await chat.a.say(chat.id, LEA.rejected);
  await chat.revealBoth();

  const { name, bio, link, birthDate, pushToken, passkey } = LEA;
  const identity = [name, bio, link, birthDate, pushToken, passkey, lea.email, receipt];
  identity.push(photo.toString('hex'), template.toString('hex'));
  return { ...chat, lea, partner, photo, identity };
}
