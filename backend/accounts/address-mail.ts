import type { Language } from '@bottle/protocol/languages';
import type { AccountMail } from '../members/account-mail';
import type { Mail } from '../platform/mailer';

interface Wording {
  changed: { subject: string; member: string; moderator: string; notYou(contact: string): string };
  taken: { subject: string; text: string };
}

const WORDS: Record<Language, Wording> = {
  en: {
    changed: {
      subject: 'Your Bottle account has a new address',
      member: 'Your account’s e-mail address was changed in the app. Our mail now goes there.',
      moderator: 'A moderator changed your account’s e-mail address. Our mail now goes there.',
      notYou: (contact) => `If you didn’t ask for this, write to ${contact} from this address.`,
    },
    taken: {
      subject: 'This address can’t be used for another Bottle account',
      text: 'Someone asked to move a Bottle account to this address, but this mailbox has or had an account of its own. Nothing has changed. If it was you, choose another address. If not, you can ignore this message.',
    },
  },
  fr: {
    changed: {
      subject: 'Ton compte Bottle a une nouvelle adresse',
      member:
        'L’adresse e-mail de ton compte a été changée dans l’application. Nos messages vont désormais à la nouvelle.',
      moderator:
        'La modération a changé l’adresse e-mail de ton compte. Nos messages vont désormais à la nouvelle.',
      notYou: (contact) => `Si tu ne l’as pas demandé, écris à ${contact} depuis cette adresse.`,
    },
    taken: {
      subject: 'Cette adresse ne peut pas servir à un autre compte Bottle',
      text: 'Quelqu’un a demandé à transférer un compte Bottle vers cette adresse, mais cette boîte a ou a eu son propre compte. Rien n’a changé. Si c’était toi, choisis une autre adresse. Sinon, tu peux ignorer ce message.',
    },
  },
  de: {
    changed: {
      subject: 'Dein Bottle-Konto hat eine neue Adresse',
      member:
        'Die E-Mail-Adresse deines Kontos wurde in der App geändert. Unsere Nachrichten gehen jetzt an die neue.',
      moderator:
        'Die Moderation hat die E-Mail-Adresse deines Kontos geändert. Unsere Nachrichten gehen jetzt an die neue.',
      notYou: (contact) =>
        `Wenn du das nicht verlangt hast, schreib von dieser Adresse aus an ${contact}.`,
    },
    taken: {
      subject: 'Diese Adresse kann für kein weiteres Bottle-Konto verwendet werden',
      text: 'Jemand wollte ein Bottle-Konto auf diese Adresse umstellen, aber dieses Postfach hat oder hatte ein eigenes Konto. Es wurde nichts geändert. Wenn du das warst, wähle eine andere Adresse. Sonst kannst du diese Nachricht ignorieren.',
    },
  },
  it: {
    changed: {
      subject: 'Il tuo account Bottle ha un nuovo indirizzo',
      member:
        'L’indirizzo e-mail del tuo account è stato cambiato nell’app. I nostri messaggi ora vanno a quello nuovo.',
      moderator:
        'La moderazione ha cambiato l’indirizzo e-mail del tuo account. I nostri messaggi ora vanno a quello nuovo.',
      notYou: (contact) => `Se non l’hai chiesto tu, scrivi a ${contact} da questo indirizzo.`,
    },
    taken: {
      subject: 'Questo indirizzo non può essere usato per un altro account Bottle',
      text: 'Qualcuno ha chiesto di spostare un account Bottle su questo indirizzo, ma questa casella ha o ha avuto un proprio account. Non è cambiato nulla. Se l’hai chiesto tu, scegli un altro indirizzo. Altrimenti puoi ignorare questo messaggio.',
    },
  },
};

/** For the old address. It doesn't name the new one, since the old mailbox may be in other hands. */
export function addressChangedMail(
  language: Language,
  by: 'member' | 'moderator',
  contact: string | null,
): AccountMail {
  const words = WORDS[language].changed;
  return {
    subject: words.subject,
    paragraphs: [words[by], ...(contact ? [words.notYou(contact)] : [])],
  };
}

export function addressTakenMail(to: string, language: Language): Mail {
  return { to, ...WORDS[language].taken };
}
