import type { Language } from '@bottle/protocol/languages';
import { DRIFT_DAYS, UNANSWERED_DAYS } from '@bottle/protocol/limits';
import { ZONE } from '../platform/calendar';
import type { NoticeKind } from './tables';

/** A notice has its kind's words, unless another wording fits what is true as it goes out. */
export type Wording =
  NoticeKind | 'closing_soon' | 'first_word' | 'nobody_wrote' | 'earlier_closed';

/** A sentence that a mail adds only while it is true. */
export type Remark = 'free' | 'bottleDrifts' | 'bottleWaits' | 'bottleWouldDrift';

/** A title is a mail's subject and a push's whole text. */
type Words = Record<Wording, { title: string; body: string }> &
  Record<Remark | 'optOut', string> & { deadline(at: Date): string };

function dayAndTime(at: Date, locale: string): string {
  return at.toLocaleString(locale, { dateStyle: 'full', timeStyle: 'short', timeZone: ZONE });
}

export const WORDS: Record<Language, Words> = {
  en: {
    reopened: {
      title: 'Your conversation is open again',
      body: 'Your conversation was closed by mistake. You can carry on where you left off.',
    },
    closed: {
      title: 'Your conversation has closed',
      body: 'Your partner left. You can still read the conversation.',
    },
    closed_for_silence: {
      title: 'Your conversation has closed',
      body: 'Your conversation went quiet, so it closed by itself.',
    },
    revealed: {
      title: 'You can see each other now',
      body: 'You both asked to reveal yourselves. Their card is waiting in your conversation.',
    },
    bottle_answered: {
      title: 'Your bottle was answered',
      body: 'Someone found your bottle and wrote to you.',
    },
    reveal_asked: {
      title: 'They asked to reveal',
      body: 'Your partner would like you both to reveal yourselves. Nothing is shown unless you agree.',
    },
    message: { title: 'You have a new message', body: 'Your partner wrote to you.' },
    closing_soon: {
      title: 'It’s your turn to write',
      body: 'Your partner is waiting for a word from you.',
    },
    first_word: {
      title: 'It’s your turn to write',
      body: 'You opened a bottle, and nobody has written yet. The first word is yours.',
    },
    reminder: {
      title: 'A message is still waiting',
      body: 'Your partner’s last message is still waiting for you.',
    },
    bottle_adrift: {
      title: 'A bottle is drifting by',
      body: 'There’s a bottle in the ocean that you could find. It isn’t kept for you, so come and look soon.',
    },
    bottle_expired: {
      title: 'Your bottle’s journey has ended',
      body: `Your bottle’s ${DRIFT_DAYS} days are over, and it has expired.`,
    },
    earlier_closed: {
      title: 'An earlier conversation has closed',
      body: 'An earlier conversation of yours has closed. You can still read it in History.',
    },
    nobody_wrote: {
      title: 'Your bottle was opened, but nobody wrote',
      body: 'Your bottle was opened, but nobody wrote.',
    },
    unanswered: {
      title: 'Still no answer',
      body: `You’ve had no answer for ${UNANSWERED_DAYS} days. You can keep waiting, or leave the conversation to look for someone else.`,
    },
    new_bottle: {
      title: 'Your new bottle has come',
      body: 'It’s a new month, and you have a new bottle to throw.',
    },
    free: 'You’re free to find another bottle.',
    bottleDrifts: 'Your bottle drifts again. If you’d rather, you can keep it out of the sea.',
    bottleWaits:
      'Your bottle waits until you next open the app, and then drifts again. If you’d rather, you can keep it out of the sea.',
    bottleWouldDrift: 'If you leave, your bottle will drift again.',
    deadline: (at) =>
      `Without one, the conversation will close by itself on ${dayAndTime(at, 'en-GB')} (Zurich and Paris time).`,
    optOut: 'To stop these e-mails, open this link:',
  },
  fr: {
    reopened: {
      title: 'Ta conversation est rouverte',
      body: 'Ta conversation a été fermée par erreur. Tu peux la reprendre là où elle s’était arrêtée.',
    },
    closed: {
      title: 'Ta conversation est terminée',
      body: 'L’autre personne a quitté la conversation. Tu peux encore la relire.',
    },
    closed_for_silence: {
      title: 'Ta conversation est terminée',
      body: 'Ta conversation est restée silencieuse et s’est fermée d’elle-même.',
    },
    revealed: {
      title: 'Vous pouvez maintenant vous voir',
      body: 'Vous avez choisi ensemble de vous dévoiler. Sa carte t’attend dans votre conversation.',
    },
    bottle_answered: {
      title: 'Quelqu’un a répondu à ta bouteille',
      body: 'Quelqu’un a repêché ta bouteille et t’a écrit.',
    },
    reveal_asked: {
      title: 'On te propose de vous dévoiler',
      body: 'L’autre personne propose de vous dévoiler. Rien n’est montré sans ton accord.',
    },
    message: { title: 'Tu as un nouveau message', body: 'L’autre personne t’a écrit.' },
    closing_soon: {
      title: 'À toi d’écrire',
      body: 'L’autre personne attend un mot de toi.',
    },
    first_word: {
      title: 'À toi d’écrire',
      body: 'Tu as ouvert une bouteille, et personne n’a encore écrit. À toi le premier mot.',
    },
    reminder: {
      title: 'Un message t’attend toujours',
      body: 'Le dernier message de votre conversation t’attend toujours.',
    },
    bottle_adrift: {
      title: 'Une bouteille passe au large',
      body: 'Une bouteille dérive dans l’océan. Elle ne t’est pas réservée, alors viens vite voir.',
    },
    bottle_expired: {
      title: 'Le voyage de ta bouteille est terminé',
      body: `Les ${DRIFT_DAYS} jours de ta bouteille sont écoulés, et elle a expiré.`,
    },
    earlier_closed: {
      title: 'Une conversation précédente est terminée',
      body: 'Une de tes conversations précédentes est terminée. Tu peux encore la relire dans l’historique.',
    },
    nobody_wrote: {
      title: 'Ta bouteille a été ouverte, mais personne n’a écrit',
      body: 'Ta bouteille a été ouverte, mais personne n’a écrit.',
    },
    unanswered: {
      title: 'Toujours pas de réponse',
      body: `Tu n’as pas de réponse depuis ${UNANSWERED_DAYS} jours. Tu peux encore attendre, ou quitter la conversation pour rencontrer quelqu’un d’autre.`,
    },
    new_bottle: {
      title: 'Ta nouvelle bouteille est arrivée',
      body: 'C’est un nouveau mois, et tu as une nouvelle bouteille à lancer.',
    },
    free: 'Tu peux chercher une autre bouteille.',
    bottleDrifts: 'Ta bouteille dérive à nouveau. Si tu préfères, tu peux la garder à terre.',
    bottleWaits:
      'Ta bouteille attend que tu rouvres l’app, puis dérivera à nouveau. Si tu préfères, tu peux la garder à terre.',
    bottleWouldDrift: 'Si tu pars, ta bouteille dérivera à nouveau.',
    deadline: (at) =>
      `Sans cela, la conversation se fermera d’elle-même le ${dayAndTime(at, 'fr')} (heure de Paris et de Zurich).`,
    optOut: 'Pour ne plus recevoir ces e-mails, ouvre ce lien :',
  },
  de: {
    reopened: {
      title: 'Dein Gespräch ist wieder offen',
      body: 'Dein Gespräch wurde irrtümlich beendet. Du kannst dort weitermachen, wo ihr aufgehört habt.',
    },
    closed: {
      title: 'Dein Gespräch ist beendet',
      body: 'Dein Gegenüber ist gegangen. Du kannst das Gespräch noch lesen.',
    },
    closed_for_silence: {
      title: 'Dein Gespräch ist beendet',
      body: 'In deinem Gespräch blieb es still, darum hat es sich geschlossen.',
    },
    revealed: {
      title: 'Ihr könnt euch jetzt sehen',
      body: 'Ihr wolltet euch beide zeigen. Die Karte deines Gegenübers wartet in eurem Gespräch.',
    },
    bottle_answered: {
      title: 'Jemand hat auf deine Flaschenpost geantwortet',
      body: 'Jemand hat deine Flasche gefunden und dir geschrieben.',
    },
    reveal_asked: {
      title: 'Dein Gegenüber möchte, dass ihr euch zeigt',
      body: 'Dein Gegenüber schlägt vor, dass ihr euch zeigt. Ohne dein Ja wird nichts sichtbar.',
    },
    message: { title: 'Du hast eine neue Nachricht', body: 'Dein Gegenüber hat dir geschrieben.' },
    closing_soon: {
      title: 'Du bist dran',
      body: 'Dein Gegenüber wartet auf ein Wort von dir.',
    },
    first_word: {
      title: 'Du bist dran',
      body: 'Du hast eine Flasche geöffnet, und noch hat niemand geschrieben. Schreib du das erste Wort.',
    },
    reminder: {
      title: 'Eine Nachricht wartet noch',
      body: 'Die letzte Nachricht deines Gegenübers wartet noch auf dich.',
    },
    bottle_adrift: {
      title: 'Eine Flasche treibt vorbei',
      body: 'Im Ozean treibt eine Flasche, die du finden könntest. Sie ist nicht reserviert, also schau bald vorbei.',
    },
    bottle_expired: {
      title: 'Die Reise deiner Flasche ist zu Ende',
      body: `Die ${DRIFT_DAYS} Tage deiner Flasche sind vorbei, sie ist abgelaufen.`,
    },
    earlier_closed: {
      title: 'Ein früheres Gespräch ist beendet',
      body: 'Eines deiner früheren Gespräche ist beendet. Du kannst es im Verlauf noch lesen.',
    },
    nobody_wrote: {
      title: 'Deine Flasche wurde geöffnet, aber niemand hat geschrieben',
      body: 'Deine Flasche wurde geöffnet, aber niemand hat geschrieben.',
    },
    unanswered: {
      title: 'Noch keine Antwort',
      body: `Seit ${UNANSWERED_DAYS} Tagen hast du keine Antwort. Du kannst weiter warten oder das Gespräch verlassen, um jemand anderen kennenzulernen.`,
    },
    new_bottle: {
      title: 'Deine neue Flasche ist da',
      body: 'Ein neuer Monat hat begonnen, und du kannst wieder eine Flasche werfen.',
    },
    free: 'Du kannst eine neue Flasche suchen.',
    bottleDrifts: 'Deine Flasche treibt wieder. Wenn du magst, kannst du sie an Land behalten.',
    bottleWaits:
      'Deine Flasche wartet, bis du die App wieder öffnest, und treibt dann weiter. Wenn du magst, kannst du sie an Land behalten.',
    bottleWouldDrift: 'Wenn du gehst, treibt deine Flasche wieder.',
    deadline: (at) =>
      `Sonst schliesst sich das Gespräch am ${dayAndTime(at, 'de-CH')} (Schweizer Zeit) von selbst.`,
    optOut: 'Wenn du diese E-Mails nicht mehr möchtest, öffne diesen Link:',
  },
  it: {
    reopened: {
      title: 'La tua conversazione è di nuovo aperta',
      body: 'La tua conversazione è stata chiusa per errore. Puoi riprenderla da dove si era fermata.',
    },
    closed: {
      title: 'La tua conversazione si è chiusa',
      body: 'L’altra persona ha lasciato la conversazione. Puoi ancora rileggerla.',
    },
    closed_for_silence: {
      title: 'La tua conversazione si è chiusa',
      body: 'La conversazione è rimasta in silenzio e si è chiusa da sola.',
    },
    revealed: {
      title: 'Ora potete vedervi',
      body: 'Avete scelto insieme di svelarvi. La sua scheda ti aspetta nella vostra conversazione.',
    },
    bottle_answered: {
      title: 'Qualcuno ha risposto alla tua bottiglia',
      body: 'Qualcuno ha trovato la tua bottiglia e ti ha scritto.',
    },
    reveal_asked: {
      title: 'Ti propone di svelarvi',
      body: 'L’altra persona propone di svelarvi. Niente viene mostrato senza il tuo consenso.',
    },
    message: { title: 'Hai un nuovo messaggio', body: 'L’altra persona ti ha scritto.' },
    closing_soon: {
      title: 'Tocca a te scrivere',
      body: 'L’altra persona aspetta una tua parola.',
    },
    first_word: {
      title: 'Tocca a te scrivere',
      body: 'Hai aperto una bottiglia e nessuno ha ancora scritto. Scrivi tu la prima parola.',
    },
    reminder: {
      title: 'Un messaggio ti aspetta ancora',
      body: 'L’ultimo messaggio della vostra conversazione ti aspetta ancora.',
    },
    bottle_adrift: {
      title: 'Passa una bottiglia',
      body: 'Nell’oceano c’è una bottiglia che potresti trovare. Non è riservata, quindi vieni presto a vedere.',
    },
    bottle_expired: {
      title: 'Il viaggio della tua bottiglia è finito',
      body: `I ${DRIFT_DAYS} giorni della tua bottiglia sono passati ed è scaduta.`,
    },
    earlier_closed: {
      title: 'Una conversazione precedente si è chiusa',
      body: 'Una tua conversazione precedente si è chiusa. Puoi ancora rileggerla nella cronologia.',
    },
    nobody_wrote: {
      title: 'La tua bottiglia è stata aperta, ma nessuno ha scritto',
      body: 'La tua bottiglia è stata aperta, ma nessuno ha scritto.',
    },
    unanswered: {
      title: 'Ancora nessuna risposta',
      body: `Non ricevi risposta da ${UNANSWERED_DAYS} giorni. Puoi aspettare ancora, oppure lasciare la conversazione per conoscere qualcun altro.`,
    },
    new_bottle: {
      title: 'È arrivata la tua nuova bottiglia',
      body: 'È un nuovo mese, e hai una nuova bottiglia da lanciare.',
    },
    free: 'Puoi cercare un’altra bottiglia.',
    bottleDrifts: 'La tua bottiglia è di nuovo in mare. Se preferisci, puoi tenerla a riva.',
    bottleWaits:
      'La tua bottiglia aspetta che tu riapra l’app, poi tornerà in mare. Se preferisci, puoi tenerla a riva.',
    bottleWouldDrift: 'Se te ne vai, la tua bottiglia tornerà in mare.',
    deadline: (at) =>
      `Altrimenti la conversazione si chiuderà da sola ${dayAndTime(at, 'it')} (ora svizzera).`,
    optOut: 'Per non ricevere più queste e-mail, apri questo link:',
  },
};
