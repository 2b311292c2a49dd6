import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const profile: Catalogue<typeof en.profile> = {
  progress: 'Passo {{step}} di {{total}}',
  verified: {
    title: 'Verifica riuscita',
    message:
      'Ora il tuo profilo. Resta nascosto finché tu e un’altra persona non scegliete di svelarvi.',
  },
  firstName: {
    question: 'Come ti chiami?',
    hint: 'Nascosto finché non vi svelate.',
    label: 'Nome',
  },
  socialLinks: {
    question: 'Dove ti si trova?',
    hint: 'Facoltativo, e nascosto finché non vi svelate.',
    label: 'Link {{number}}',
    example: 'instagram.com/tuo.nome',
  },
  bio: {
    question: 'Due parole su di te',
    hint: 'Facoltativa, e nascosta finché non vi svelate.',
    label: 'Bio',
  },
  help: 'Qualcuno può aiutarti',
  photo: {
    question: 'Aggiungi la tua foto',
    hint: 'Solo tu, a volto scoperto. Nascosta finché non vi svelate.',
    label: 'La tua foto',
    unsaved: 'La tua nuova foto, non ancora salvata',
    choose: 'Scegli una foto',
    change: 'Cambia foto',
    inReview:
      'Non ti abbiamo riconosciuto nella foto: la guarderà la moderazione. Intanto puoi provarne un’altra.',
    kept: 'La foto qui sopra è quella di prima, e resta.',
    problems: {
      not_a_picture: 'Non riusciamo a leggere questo file. Scegli un JPEG, PNG o WebP.',
      heic: 'Questo dispositivo non converte l’immagine HEIC. Scegli un JPEG.',
      damaged: 'L’immagine è incompleta o danneggiata. Scegline un’altra.',
      file_size: 'Il file è troppo grande. Scegline uno più piccolo.',
      pixel_count: 'L’immagine ha troppi pixel. Scegline una più piccola.',
      no_face: 'Non vediamo un volto. Scegli una foto più vicina e nitida.',
      two_faces: 'C’è più di un volto. Scegli una foto in cui ci sei solo tu.',
      other_face: 'La foto non corrisponde al tuo volto verificato. Scegline una recente e nitida.',
      nudity: 'La foto sembra mostrare nudità. Scegline un’altra.',
    },
  },
  textProblems: {
    too_short: 'Inserisci il tuo nome.',
    too_long: 'Usa al massimo {{max}} caratteri.',
    unreadable: 'C’è un carattere che non possiamo salvare. Prova a riscrivere.',
  },
  linkProblems: {
    not_https: 'Sono ammessi solo link web, come instagram.com/tuo.nome.',
    not_an_address:
      'Il nome utente non basta. Inserisci l’indirizzo completo, come instagram.com/tuo.nome o https://tuo.sito.',
    too_long: 'Il link è troppo lungo.',
  },
  edit: {
    title: 'Modifica profilo',
    hidden: 'Nascosto finché non vi svelate. Le schede già svelate non cambiano.',
    save: 'Salva',
    saved: 'Profilo salvato',
    savedWithOldPhoto: 'Salvato senza la nuova foto. Resta quella di prima.',
    savedInReview: 'Salvato. La foto di prima resta mentre la moderazione guarda la nuova.',
    notSaved: 'Non ancora salvato. Controlla i campi in rosso.',
    photoRefused: 'La nuova foto è stata rifiutata. Scegline un’altra, o salva senza.',
    discardTitle: 'Scartare le modifiche?',
    discardMessage: 'Il tuo profilo resta com’era.',
    discardWords:
      'La nuova foto è già stata inviata, e resta. Ciò che hai scritto non è stato salvato.',
    discard: 'Scarta',
    keep: 'Continua a modificare',
  },
};
