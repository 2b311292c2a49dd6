import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Scope, Tx } from '../context/transaction';
import { lockMember } from '../members/locks';
import { listOwnBottles } from '../ocean/own-bottles';
import { setAdrift } from '../ocean/throwing';
import { notFound } from '../platform/errors';
import { CREATURES, type Creature } from './avatars';
import { createLocalMember } from './members';

export const BOTTLES: Record<Creature, string> = {
  Whale:
    'Every Sunday I take the first train that leaves and get off where the name sounds best. So far the winner is Cully. Where should I end up next?',
  Starfish:
    "My grandmother left me her recipe book, and every page says “add enough”. Eleven tarts later I still don't know how much that is. What are you slowly getting better at?",
  Crab: 'Je connais par cœur le bruit de chaque marche de mon immeuble, mais pas le prénom de mon voisin. Alors je commence par plus loin : toi. Quel bruit te dit que tu es chez toi ?',
  Jellyfish:
    'Ich schwimme den ganzen Winter im See. Alle finden das mutig, dabei gehe ich nur wegen der heissen Schokolade danach. Was nimmst du in Kauf, nur für den Moment danach?',
  Sardine:
    'Ce matin, une dame a lu mon livre par-dessus mon épaule et m’a demandé d’attendre avant de tourner la page. On a fini le chapitre ensemble. Tu me lirais quoi, toi ?',
};

const LISTED = 12;

/** Makes the samples that are missing, and gives each a bottle. */
export async function stockSamples(tx: Tx): Promise<void> {
  const stocked = await stockedSamples(tx);
  for (const firstName of CREATURES.filter((name) => !stocked.has(name))) {
    await createLocalMember(tx, { firstName, sample: true });
  }
  await restockSamples(tx);
}

/** Gives a new bottle, outside their quota, to each sample whose last is spent or has expired. */
export async function restockSamples(tx: Tx): Promise<void> {
  for (const [firstName, id] of await stockedSamples(tx)) {
    await lockMember(tx, id);
    const hasOne = (await listOwnBottles(tx, id)).some(
      ({ state, spent }) => state === 'drifting' || (state === 'opened' && !spent),
    );
    if (!hasOne) await setAdrift(tx, id, { text: BOTTLES[firstName], clientId: randomUUID() });
  }
}

/** The ids of the samples above, by name. A namesake from `POST /local/members` is younger. */
async function stockedSamples(scope: Scope): Promise<Map<Creature, string>> {
  const rows = await samples(scope)
    .select(['u.id', 'p.first_name'])
    .where('p.first_name', 'in', CREATURES)
    .orderBy('u.created_at', 'desc')
    .$narrowType<{ first_name: Creature }>()
    .execute();
  return new Map(rows.map(({ id, first_name }) => [first_name, id]));
}

/** Those whom nobody is signed in as. The session that a sample is made with is given to nobody. */
export async function unattendedSamples(scope: Scope): Promise<string[]> {
  const ids = [...(await stockedSamples(scope)).values()];
  const { rows } = await sql<{ id: string }>`
    select id from users where id = any(${ids}::uuid[]) and not exists (
      select from sessions where user_id = users.id and sessions.created_at <> users.created_at
    )`.execute(scope.db);
  return rows.map(({ id }) => id);
}

export async function listSamples(scope: Scope): Promise<{ id: string; firstName: string }[]> {
  return samples(scope)
    .select(['u.id', 'p.first_name as firstName'])
    .orderBy('u.created_at')
    .orderBy('p.first_name')
    .limit(LISTED)
    .$narrowType<{ firstName: string }>()
    .execute();
}

export async function readSample(scope: Scope, id: string): Promise<{ photo: Buffer | null }> {
  return samples(scope).select('p.photo').where('u.id', '=', id).executeTakeFirstOrThrow(notFound);
}

function samples({ db }: Scope) {
  return db
    .selectFrom('users as u')
    .innerJoin('profiles as p', 'p.user_id', 'u.id')
    .where('u.is_sample', '=', true);
}
