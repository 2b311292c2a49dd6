import { pickLanguage, type Language } from '@bottle/protocol/languages';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { databaseScope, transact, type Tx } from '../context/transaction';
import { openBottle } from '../conversations/opening';
import { setReveal } from '../conversations/reveal';
import { revealSeenBy, sidesOf, type ConversationRow } from '../conversations/sides';
import { storeMessages } from '../conversations/store-messages';
import type { Topic } from '../http/topic';
import { lockFirst } from '../ocean/draw';
import { isFree } from '../ocean/eligibility';
import { startHold } from '../ocean/finding';
import { minutesAfter } from '../platform/calendar';
import { BOTTLES, restockSamples, unattendedSamples } from './samples';

/** One line for each turn. The last is repeated. */
const SCRIPTS: Record<Language, string[]> = {
  en: [
    'Hello! I’m a sample member, not a person, and my answers are scripted. What made you write today?',
    'I’m glad that the sea brought us together. What does a good Sunday look like for you?',
    'That sounds lovely. A sample always accepts a reveal, so that you can see what a card is like.',
    'That’s the end of this sample’s script. Leave whenever you like, and find another bottle.',
  ],
  fr: [
    'Bonjour ! Je suis un membre d’exemple, pas une personne, et mes réponses sont écrites d’avance. Qu’est-ce qui t’amène ?',
    'La mer fait bien les choses. À quoi ressemble un bon dimanche, pour toi ?',
    'Ça fait envie. Un membre d’exemple accepte toujours de se dévoiler, pour que tu voies à quoi ressemble une carte.',
    'Mon texte d’exemple s’arrête là. Pars quand tu veux, et cherche une autre bouteille.',
  ],
  de: [
    'Hallo! Ich bin ein Beispielmitglied, kein Mensch, und meine Antworten sind vorgefertigt. Was führt dich her?',
    'Schön, dass uns das Meer zusammengebracht hat. Wie sieht für dich ein guter Sonntag aus?',
    'Das klingt schön. Ein Beispielmitglied zeigt sich immer, wenn du fragst, damit du siehst, wie eine Karte aussieht.',
    'Hier endet mein Beispieltext. Geh, wann du magst, und such eine neue Flasche.',
  ],
  it: [
    'Ciao! Sono un membro di esempio, non una persona, e le mie risposte sono già scritte. Che cosa ti porta qui?',
    'Che bello che il mare ci abbia fatto incontrare. Com’è per te una bella domenica?',
    'Sembra bellissimo. Un membro di esempio accetta sempre di svelarsi, così vedi com’è fatta una scheda.',
    'Il mio copione di esempio finisce qui. Esci quando vuoi, e cerca un’altra bottiglia.',
  ],
};

/** Plays the sample members whom nobody is signed in as, so that one window shows the whole app. */
export const sampleReplies: Topic = {
  frequentJobs: { playSamples },
  jobs: { restockSamples: (context) => transact(context, restockSamples) },
};

export async function playSamples(context: Context): Promise<void> {
  const sampleIds = await unattendedSamples(databaseScope(context));
  for (const id of sampleIds) await transact(context, (tx) => openWaitingBottle(tx, id, sampleIds));
  await reply(context, sampleIds);
}

/**
 * Opens a bottle that somebody wrote in the app, once they have had a minute to watch it drift. The
 * bottles of plain members from `POST /local/members` are left to the script that made them.
 */
async function openWaitingBottle(tx: Tx, finderId: string, sampleIds: string[]): Promise<void> {
  const isWaiting = sql<boolean>`${isFree(finderId)} and b.created_at <= ${minutesAfter(tx.now, -1)}
    and b.text <> all(${Object.values(BOTTLES)}::text[]) and b.author_id <> all(${sampleIds}::uuid[])
    and (select is_sample or email not like 'member-%@bottle.example' from users where id = b.author_id)`;
  const bottle = await lockFirst(tx, finderId, isWaiting, sql`b.created_at`);
  if (!bottle) return;
  await startHold(tx, finderId, bottle);
  await openBottle(tx, { bottleId: bottle.id, finderId });
}

async function reply(context: Context, sampleIds: string[]): Promise<void> {
  // Two samples would answer each other for ever.
  const { rows } = await sql<ConversationRow & { sample_id: string; languages: string[] }>`
    select c.*, active.user_id as sample_id,
      array[coalesce(b.language, 'und'), partner.language] as languages
    from active_members active
    join users partner on partner.id = active.partner_id
    join conversations c on c.id = active.conversation_id
    left join bottles b on b.id = c.bottle_id
    where active.user_id = any(${sampleIds}::uuid[]) and partner.id <> all(${sampleIds}::uuid[])
  `.execute(context.db);

  for (const row of rows) {
    const { id: conversationId, sample_id: memberId } = row;
    const sides = sidesOf(row, memberId);
    if (row.turn === sides.mine) {
      const script = SCRIPTS[pickLanguage(row.languages)];
      const sent = row[`sent_${sides.mine}`];
      const text = script[Math.min(sent, script.length - 1)] ?? '';
      const message = { conversationId, senderId: memberId, clientId: `script-${sent}`, text };
      await storeMessages(databaseScope(context), [
        { ...message, contact: null, breaksRules: false, expectedCount: row.message_count },
      ]);
    }
    if (revealSeenBy(row, sides) === 'asked') {
      await transact(context, (tx) => setReveal(tx, { conversationId, memberId, requested: true }));
    }
  }
}
