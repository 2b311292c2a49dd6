import type { Language } from '@bottle/protocol/languages';

const en = {
  off: {
    title: 'These e-mails are off',
    body: 'We won’t write to you about your bottles and conversations. Sign-in codes and notices about your account still arrive.',
    action: 'Turn them back on',
  },
  on: {
    title: 'These e-mails are on',
    body: 'We write to you when something waits for you in the app, at most once an hour.',
    action: 'Turn them off',
  },
  unknown: {
    title: 'This link doesn’t work',
    body: 'It may be incomplete, or its account may have been deleted. You can also turn e-mails off in the app, under Settings.',
  },
};

export const PAGE_WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    off: {
      title: 'Ces e-mails sont désactivés',
      body: 'Nous ne t’écrirons plus au sujet de tes bouteilles et de tes conversations. Les codes de connexion et les avis sur ton compte arrivent toujours.',
      action: 'Les réactiver',
    },
    on: {
      title: 'Ces e-mails sont activés',
      body: 'Nous t’écrivons quand quelque chose t’attend dans l’app, au plus une fois par heure.',
      action: 'Les désactiver',
    },
    unknown: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Il est peut-être incomplet, ou son compte a été supprimé. Tu peux aussi désactiver les e-mails dans les réglages de l’app.',
    },
  },
  de: {
    off: {
      title: 'Diese E-Mails sind ausgeschaltet',
      body: 'Wir schreiben dir nicht mehr zu deinen Flaschen und Gesprächen. Anmeldecodes und Hinweise zu deinem Konto kommen weiterhin.',
      action: 'Wieder einschalten',
    },
    on: {
      title: 'Diese E-Mails sind eingeschaltet',
      body: 'Wir schreiben dir, wenn in der App etwas auf dich wartet, höchstens einmal pro Stunde.',
      action: 'Ausschalten',
    },
    unknown: {
      title: 'Dieser Link funktioniert nicht',
      body: 'Vielleicht ist er unvollständig, oder sein Konto wurde gelöscht. Du kannst E-Mails auch in den Einstellungen der App ausschalten.',
    },
  },
  it: {
    off: {
      title: 'Queste e-mail sono disattivate',
      body: 'Non ti scriveremo più per le tue bottiglie e conversazioni. I codici di accesso e gli avvisi sul tuo account continuano ad arrivare.',
      action: 'Riattivale',
    },
    on: {
      title: 'Queste e-mail sono attive',
      body: 'Ti scriviamo quando qualcosa ti aspetta nell’app, al massimo una volta all’ora.',
      action: 'Disattivale',
    },
    unknown: {
      title: 'Questo link non funziona',
      body: 'Forse è incompleto, oppure il suo account è stato eliminato. Puoi disattivare le e-mail anche nelle impostazioni dell’app.',
    },
  },
};
