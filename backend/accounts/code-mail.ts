import type { Language } from '@bottle/protocol/languages';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import type { Mail } from '../platform/mailer';
import type { Audience } from './tables';

const { minutes } = SIGN_IN_CODE;

const WORDS: Record<Language, Record<'subject' | 'signIn' | 'newAddress' | 'note', string>> = {
  en: {
    subject: 'is your Bottle code',
    signIn: 'Here is your code to sign in to Bottle:',
    newAddress: 'Here is your code to move your Bottle account to this address:',
    note: `It works for ${minutes} minutes. Never share it. If you didn't ask for it, you can ignore this message.`,
  },
  fr: {
    subject: 'est ton code Bottle',
    signIn: 'Voici ton code pour te connecter à Bottle :',
    newAddress: 'Voici ton code pour transférer ton compte Bottle vers cette adresse :',
    note: `Il est valable ${minutes} minutes. Ne le partage jamais. Si tu ne l’as pas demandé, tu peux ignorer ce message.`,
  },
  de: {
    subject: 'ist dein Bottle-Code',
    signIn: 'Hier ist dein Code für die Anmeldung bei Bottle:',
    newAddress: 'Hier ist dein Code, um dein Bottle-Konto auf diese Adresse umzustellen:',
    note: `Er gilt ${minutes} Minuten. Gib ihn nie weiter. Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.`,
  },
  it: {
    subject: 'è il tuo codice Bottle',
    signIn: 'Ecco il tuo codice per accedere a Bottle:',
    newAddress: 'Ecco il tuo codice per spostare il tuo account Bottle su questo indirizzo:',
    note: `È valido per ${minutes} minuti. Non condividerlo mai. Se non l’hai richiesto, puoi ignorare questo messaggio.`,
  },
};

export function codeMail(
  { audience, email, language }: { audience: Audience; email: string; language: Language },
  code: string,
): Mail {
  const { subject, signIn, newAddress, note } = WORDS[language];
  const lead = audience === 'new_address' ? newAddress : signIn;
  return { to: email, subject: `${code} ${subject}`, text: `${lead}\n\n${code}\n\n${note}\n` };
}
