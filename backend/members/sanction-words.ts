import type { SanctionReason } from '@bottle/protocol/errors';
import type { Language } from '@bottle/protocol/languages';
import type { AccountMail } from './account-mail';
import type { Standing } from './standing';

interface Wording {
  subject: Record<Standing['status'], string>;
  /** An age check never says what prompted it: that would point to a reporter. */
  reason: Record<SanctionReason, string>;
  automatic: string;
  decided: string;
  note: string;
  appeal(address: string): string;
  data: string;
  welcome: string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    subject: {
      suspended: 'Your Bottle account is suspended',
      banned: 'Your Bottle account is banned',
      active: 'Your Bottle account is open again',
    },
    reason: {
      age_check: 'Bottle is for adults only, and a moderator needs to check your age.',
      low_trust: 'Your trust score fell too low.',
      rules: 'You broke Bottle’s rules.',
    },
    automatic: 'This was automatic, and a moderator will look at it.',
    decided: 'A moderator decided this.',
    note: 'The moderator wrote:',
    appeal: (address) => `To appeal, write to ${address} from this address.`,
    data: 'You can still export or delete your data in the app.',
    welcome: 'A moderator has reinstated your account. You can sign in again.',
  },
  fr: {
    subject: {
      suspended: 'Ton compte Bottle est suspendu',
      banned: 'Ton compte Bottle est banni',
      active: 'Ton compte Bottle est rétabli',
    },
    reason: {
      age_check: 'Bottle est réservé aux adultes, et la modération doit vérifier ton âge.',
      low_trust: 'Ton score de confiance est tombé trop bas.',
      rules: 'Tu as enfreint les règles de Bottle.',
    },
    automatic: 'Cette mesure est automatique, et la modération va l’examiner.',
    decided: 'C’est une décision de la modération.',
    note: 'Message de la modération :',
    appeal: (address) => `Pour contester, écris à ${address} depuis cette adresse.`,
    data: 'Tu peux toujours exporter ou supprimer tes données dans l’application.',
    welcome: 'La modération a rétabli ton compte. Tu peux te reconnecter.',
  },
  de: {
    subject: {
      suspended: 'Dein Bottle-Konto ist vorübergehend gesperrt',
      banned: 'Dein Bottle-Konto ist dauerhaft gesperrt',
      active: 'Dein Bottle-Konto ist wieder freigeschaltet',
    },
    reason: {
      age_check: 'Bottle ist nur für Erwachsene, und die Moderation muss dein Alter prüfen.',
      low_trust: 'Dein Vertrauenswert ist zu tief gefallen.',
      rules: 'Du hast gegen die Regeln von Bottle verstossen.',
    },
    automatic: 'Das geschah automatisch, und die Moderation wird es prüfen.',
    decided: 'Das hat die Moderation entschieden.',
    note: 'Die Moderation schreibt:',
    appeal: (address) => `Für eine Einsprache schreib von dieser Adresse aus an ${address}.`,
    data: 'Du kannst deine Daten weiterhin in der App exportieren oder löschen.',
    welcome: 'Die Moderation hat dein Konto freigeschaltet. Du kannst dich wieder anmelden.',
  },
  it: {
    subject: {
      suspended: 'Il tuo account Bottle è sospeso',
      banned: 'Il tuo account Bottle è bandito',
      active: 'Il tuo account Bottle è di nuovo attivo',
    },
    reason: {
      age_check: 'Bottle è riservato agli adulti e la moderazione deve verificare la tua età.',
      low_trust: 'Il tuo punteggio di fiducia è sceso troppo.',
      rules: 'Hai violato le regole di Bottle.',
    },
    automatic: 'È una misura automatica e la moderazione la esaminerà.',
    decided: 'È una decisione della moderazione.',
    note: 'Messaggio della moderazione:',
    appeal: (address) => `Per fare ricorso, scrivi a ${address} da questo indirizzo.`,
    data: 'Puoi ancora esportare o eliminare i tuoi dati nell’app.',
    welcome: 'La moderazione ha riattivato il tuo account. Puoi accedere di nuovo.',
  },
};

/** What a member is told of their standing, in a mail or a refusal. */
export function describeStanding(
  { status, sanction }: Standing,
  language: Language,
  appealTo: string | null,
): AccountMail {
  const words = WORDING[language];
  const subject = words.subject[status];
  if (!sanction) return { subject, paragraphs: [words.welcome] };

  const paragraphs = [
    `${subject}. ${words.reason[sanction.reason]}`,
    sanction.automatic ? words.automatic : words.decided,
    ...noteAndAppeal(language, sanction.note, appealTo),
    words.data,
  ];
  return { subject, paragraphs };
}

/** The paragraphs that quote a moderator and say where to appeal, where there is either. */
export function noteAndAppeal(
  language: Language,
  note: string | null,
  appealTo: string | null,
): string[] {
  const words = WORDING[language];
  return [
    ...(note ? [`${words.note}\n${note}`] : []),
    ...(appealTo ? [words.appeal(appealTo)] : []),
  ];
}
