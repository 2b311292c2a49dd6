import type { Language } from '@bottle/protocol/languages';
import { DRIFT_DAYS } from '@bottle/protocol/limits';
import type { NoticeKind } from './tables';

/** A title is a mail's subject and a push's whole text. */
type Words = Record<NoticeKind, { title: string; body: string }> & { optOut: string };

export const WORDS: Record<Language, Words> = {
  en: {
    reopened: {
      title: 'Your conversation is open again',
      body: 'Your conversation was closed by mistake. You can carry on where you left off.',
    },
    closed: {
      title: 'Your conversation has closed',
      body: 'Your partner left. You can still read the conversation, and you’re free to find another bottle.',
    },
    closed_for_silence: {
      title: 'Your conversation has closed',
      body: 'Your conversation went quiet, so it closed by itself. You’re free to find another bottle.',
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
      body: 'Your partner is waiting for a word from you. Without one, the conversation will close by itself.',
    },
    first_word: {
      title: 'It’s your turn to write',
      body: 'Nobody has written yet. The first word is yours.',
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
      body: `Your bottle’s ${DRIFT_DAYS} days are over, and it has expired. A new one may have better luck.`,
    },
    optOut: 'To stop these e-mails, open this link:',
  },
  fr: {
    reopened: {
      title: 'Ta conversation est rouverte',
      body: 'Ta conversation a été fermée par erreur. Tu peux la reprendre là où elle s’était arrêtée.',
    },
    closed: {
      title: 'Ta conversation est terminée',
      body: 'L’autre personne a quitté la conversation. Tu peux encore la relire, et chercher une autre bouteille.',
    },
    closed_for_silence: {
      title: 'Ta conversation est terminée',
      body: 'Ta conversation est restée silencieuse et s’est fermée d’elle-même. Tu peux chercher une autre bouteille.',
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
      body: 'L’autre personne attend un mot de toi. Sans cela, la conversation se fermera d’elle-même.',
    },
    first_word: {
      title: 'À toi d’écrire',
      body: 'Personne n’a encore écrit. À toi le premier mot.',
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
      body: `Les ${DRIFT_DAYS} jours de ta bouteille sont écoulés, et elle a expiré. La prochaine aura peut-être plus de chance.`,
    },
    optOut: 'Pour ne plus recevoir ces e-mails, ouvre ce lien :',
  },
  de: {
    reopened: {
      title: 'Dein Gespräch ist wieder offen',
      body: 'Dein Gespräch wurde irrtümlich beendet. Du kannst dort weitermachen, wo ihr aufgehört habt.',
    },
    closed: {
      title: 'Dein Gespräch ist beendet',
      body: 'Dein Gegenüber ist gegangen. Du kannst das Gespräch noch lesen und eine neue Flasche suchen.',
    },
    closed_for_silence: {
      title: 'Dein Gespräch ist beendet',
      body: 'In deinem Gespräch blieb es still, darum hat es sich geschlossen. Du kannst eine neue Flasche suchen.',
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
      body: 'Dein Gegenüber wartet auf ein Wort von dir. Sonst schliesst sich das Gespräch von selbst.',
    },
    first_word: {
      title: 'Du bist dran',
      body: 'Noch hat niemand geschrieben. Das erste Wort gehört dir.',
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
      body: `Die ${DRIFT_DAYS} Tage deiner Flasche sind vorbei, sie ist abgelaufen. Vielleicht hat die nächste mehr Glück.`,
    },
    optOut: 'Wenn du diese E-Mails nicht mehr möchtest, öffne diesen Link:',
  },
  it: {
    reopened: {
      title: 'La tua conversazione è di nuovo aperta',
      body: 'La tua conversazione è stata chiusa per errore. Puoi riprenderla da dove si era fermata.',
    },
    closed: {
      title: 'La tua conversazione si è chiusa',
      body: 'L’altra persona ha lasciato la conversazione. Puoi ancora rileggerla e cercare un’altra bottiglia.',
    },
    closed_for_silence: {
      title: 'La tua conversazione si è chiusa',
      body: 'La conversazione è rimasta in silenzio e si è chiusa da sola. Puoi cercare un’altra bottiglia.',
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
      body: 'L’altra persona aspetta una tua parola. Altrimenti la conversazione si chiuderà da sola.',
    },
    first_word: {
      title: 'Tocca a te scrivere',
      body: 'Nessuno ha ancora scritto. A te la prima parola.',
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
      body: `I ${DRIFT_DAYS} giorni della tua bottiglia sono passati ed è scaduta. Forse la prossima avrà più fortuna.`,
    },
    optOut: 'Per non ricevere più queste e-mail, apri questo link:',
  },
};
