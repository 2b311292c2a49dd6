import { pickLanguage, type Language } from '@bottle/protocol/languages';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { reading, transact } from '../context/transaction';
import { setReveal } from '../conversations/reveal';
import { revealSeenBy, sidesOf, type ConversationRow } from '../conversations/sides';
import { storeMessages } from '../conversations/store-messages';
import type { Topic } from '../http/topic';
import { stockedSamples } from './samples';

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
export const sampleReplies: Topic = { frequentJobs: { replyAsSamples } };

export async function replyAsSamples(context: Context): Promise<void> {
  const sampleIds = [...(await stockedSamples(reading(context))).values()];
  // The session that a sample is made with is given to nobody. Two samples would chat for ever.
  const { rows } = await sql<ConversationRow & { sample_id: string; languages: string[] }>`
    with unattended as (
      select id from users where id = any(${sampleIds}::uuid[]) and not exists (
        select from sessions where user_id = users.id and sessions.created_at <> users.created_at
      )
    )
    select c.*, sample.id as sample_id,
      array_remove(array[b.language, partner.language], null) as languages
    from unattended sample
    join active_members active on active.user_id = sample.id
    join users partner on partner.id = active.partner_id
    join conversations c on c.id = active.conversation_id
    left join bottles b on b.id = c.bottle_id
    where partner.id not in (select id from unattended)
  `.execute(context.db);

  for (const row of rows) {
    const { id: conversationId, sample_id: memberId } = row;
    const sides = sidesOf(row, memberId);
    if (row.turn === sides.mine) {
      const script = SCRIPTS[pickLanguage(row.languages)];
      const sent = row[`sent_${sides.mine}`];
      const text = script[Math.min(sent, script.length - 1)] ?? '';
      const message = { conversationId, senderId: memberId, clientId: `script-${sent}`, text };
      await storeMessages(reading(context), [
        { ...message, contact: null, breaksRules: false, expectedCount: row.message_count },
      ]);
    }
    if (revealSeenBy(row, sides) === 'asked') {
      await transact(context, (tx) => setReveal(tx, { conversationId, memberId, requested: true }));
    }
  }
}
