import type { Language } from '@bottle/protocol/languages';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import type { Mail } from '../platform/mailer';

const { minutes } = SIGN_IN_CODE;

const WORDS: Record<Language, { subject: string; lead: string; note: string }> = {
  en: {
    subject: 'is your Bottle code',
    lead: 'Here is your code to sign in to Bottle:',
    note: `It works for ${minutes} minutes. Never share it. If you didn't ask for it, you can ignore this message.`,
  },
  fr: {
    subject: 'est ton code Bottle',
    lead: 'Voici ton code pour te connecter à Bottle :',
    note: `Il est valable ${minutes} minutes. Ne le partage jamais. Si tu ne l’as pas demandé, tu peux ignorer ce message.`,
  },
  de: {
    subject: 'ist dein Bottle-Code',
    lead: 'Hier ist dein Code für die Anmeldung bei Bottle:',
    note: `Er gilt ${minutes} Minuten. Gib ihn nie weiter. Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.`,
  },
  it: {
    subject: 'è il tuo codice Bottle',
    lead: 'Ecco il tuo codice per accedere a Bottle:',
    note: `È valido per ${minutes} minuti. Non condividerlo mai. Se non l’hai richiesto, puoi ignorare questo messaggio.`,
  },
};

export function codeMail(to: string, language: Language, code: string): Mail {
  const { subject, lead, note } = WORDS[language];
  return { to, subject: `${code} ${subject}`, text: `${lead}\n\n${code}\n\n${note}\n` };
}
