import { randomUUID } from 'node:crypto';
import type { Scope, Tx } from '../context/transaction';
import { lockMember } from '../members/locks';
import { listOwnBottles } from '../ocean/own-bottles';
import { setAdrift } from '../ocean/throwing';
import { notFound } from '../platform/errors';
import type { Creature } from './avatars';
import { createLocalMember } from './members';

const BOTTLES: Record<Creature, string> = {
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

/** Makes the samples that are missing, and gives each a bottle adrift, outside their quota. */
export async function stockSamples(tx: Tx): Promise<void> {
  const stocked = await stockedSamples(tx);
  for (const [firstName, text] of Object.entries(BOTTLES)) {
    const id =
      stocked.get(firstName) ?? (await createLocalMember(tx, { firstName, sample: true })).userId;

    await lockMember(tx, id);
    const bottles = await listOwnBottles(tx, id);
    if (
      !bottles.some(({ state, spent }) => state === 'drifting' || (state === 'opened' && !spent))
    ) {
      await setAdrift(tx, id, { text, clientId: randomUUID() });
    }
  }
}

/** The ids of the samples above, by name. A namesake from `POST /local/members` is younger. */
export async function stockedSamples(scope: Scope): Promise<Map<string | null, string>> {
  const rows = await samples(scope)
    .select(['u.id', 'p.first_name'])
    .where('p.first_name', 'in', Object.keys(BOTTLES))
    .orderBy('u.created_at', 'desc')
    .execute();
  return new Map(rows.map(({ id, first_name }) => [first_name, id]));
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
