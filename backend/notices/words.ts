import type { Language } from '@bottle/protocol/languages';

const en = {
  push: {
    bottle_answered: 'Your bottle was answered.',
    message: 'You have a new message.',
    reveal_asked: 'Something is waiting for you in your conversation.',
  },
  answered: {
    subject: 'Your bottle was answered',
    body: 'Someone found your bottle and opened it. Your conversation is waiting in the app:',
    optOut: 'To stop these e-mails, open this link:',
  },
  off: {
    title: 'These e-mails are off',
    body: 'We won’t write to you when a bottle is answered. Sign-in codes and notices about your account still arrive.',
    action: 'Turn them back on',
  },
  on: {
    title: 'These e-mails are on again',
    body: 'We’ll write to you when a bottle is answered while you’re away.',
    action: 'Turn them off',
  },
  unknown: {
    title: 'This link doesn’t work',
    body: 'It may be incomplete, or its account may have been deleted. You can also turn e-mails off in the app, under Settings.',
  },
};

export const WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    push: {
      bottle_answered: 'Quelqu’un a répondu à ta bouteille.',
      message: 'Tu as un nouveau message.',
      reveal_asked: 'Quelque chose t’attend dans ta conversation.',
    },
    answered: {
      subject: 'Quelqu’un a répondu à ta bouteille',
      body: 'Quelqu’un a repêché ta bouteille et l’a ouverte. Ta conversation t’attend dans l’app :',
      optOut: 'Pour ne plus recevoir ces e-mails, ouvre ce lien :',
    },
    off: {
      title: 'Ces e-mails sont désactivés',
      body: 'Nous ne t’écrirons plus quand une bouteille reçoit une réponse. Les codes de connexion et les avis sur ton compte arrivent toujours.',
      action: 'Les réactiver',
    },
    on: {
      title: 'Ces e-mails sont réactivés',
      body: 'Nous t’écrirons quand une bouteille reçoit une réponse en ton absence.',
      action: 'Les désactiver',
    },
    unknown: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Il est peut-être incomplet, ou son compte a été supprimé. Tu peux aussi désactiver les e-mails dans les réglages de l’app.',
    },
  },
  de: {
    push: {
      bottle_answered: 'Jemand hat auf deine Flaschenpost geantwortet.',
      message: 'Du hast eine neue Nachricht.',
      reveal_asked: 'In deinem Gespräch wartet etwas auf dich.',
    },
    answered: {
      subject: 'Jemand hat auf deine Flaschenpost geantwortet',
      body: 'Jemand hat deine Flasche gefunden und geöffnet. Euer Gespräch wartet in der App:',
      optOut: 'Wenn du diese E-Mails nicht mehr möchtest, öffne diesen Link:',
    },
    off: {
      title: 'Diese E-Mails sind ausgeschaltet',
      body: 'Wir schreiben dir nicht mehr, wenn eine Flaschenpost beantwortet wird. Anmeldecodes und Hinweise zu deinem Konto kommen weiterhin.',
      action: 'Wieder einschalten',
    },
    on: {
      title: 'Diese E-Mails sind wieder eingeschaltet',
      body: 'Wir schreiben dir, wenn eine Flaschenpost in deiner Abwesenheit beantwortet wird.',
      action: 'Ausschalten',
    },
    unknown: {
      title: 'Dieser Link funktioniert nicht',
      body: 'Vielleicht ist er unvollständig, oder sein Konto wurde gelöscht. Du kannst E-Mails auch in den Einstellungen der App ausschalten.',
    },
  },
  it: {
    push: {
      bottle_answered: 'Qualcuno ha risposto alla tua bottiglia.',
      message: 'Hai un nuovo messaggio.',
      reveal_asked: 'Qualcosa ti aspetta nella tua conversazione.',
    },
    answered: {
      subject: 'Qualcuno ha risposto alla tua bottiglia',
      body: 'Qualcuno ha trovato la tua bottiglia e l’ha aperta. La vostra conversazione ti aspetta nell’app:',
      optOut: 'Per non ricevere più queste e-mail, apri questo link:',
    },
    off: {
      title: 'Queste e-mail sono disattivate',
      body: 'Non ti scriveremo più quando una bottiglia riceve una risposta. I codici di accesso e gli avvisi sul tuo account continuano ad arrivare.',
      action: 'Riattivale',
    },
    on: {
      title: 'Queste e-mail sono di nuovo attive',
      body: 'Ti scriveremo quando una bottiglia riceve una risposta in tua assenza.',
      action: 'Disattivale',
    },
    unknown: {
      title: 'Questo link non funziona',
      body: 'Forse è incompleto, oppure il suo account è stato eliminato. Puoi disattivare le e-mail anche nelle impostazioni dell’app.',
    },
  },
};
