import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const signIn: Catalogue<typeof en.signIn> = {
  create: {
    title: 'Qual è la tua e-mail?',
    message: 'Niente password: ti inviamo un codice. Nessun altro membro vedrà il tuo indirizzo.',
  },
  return: { title: 'Che bello rivederti', message: 'Riprendi da dove eri.' },
  email: {
    label: 'Indirizzo e-mail',
    placeholder: 'tu@example.com',
    send: 'Inviami un codice',
    malformed: 'Non sembra un indirizzo e-mail.',
    refused: 'Questo indirizzo non riceve e-mail. Controlla come è scritto.',
  },
  legal: {
    agreement:
      'Continuando accetti le condizioni, le regole e il modo in cui trattiamo i tuoi dati.',
    terms: 'Condizioni',
    rules: 'Regole',
    privacy: 'Privacy',
  },
  code: {
    title: 'Inserisci il codice',
    message: 'Abbiamo inviato {{digits}} cifre a {{email}}. Valgono {{minutes}} minuti.',
    label: 'Codice di accesso',
    localHint:
      'In modalità locale non partono e-mail. Il codice è nel terminale in cui gira Bottle.',
    resend: 'Invia un nuovo codice',
    resent: 'Un nuovo codice è in arrivo.',
    delayed: 'L’e-mail tarda un po’. Aspetta un minuto.',
    tooMany: 'Nessun nuovo codice per ora. Usane uno già inviato.',
    spent: 'Questo codice non vale più. Chiedine uno nuovo.',
  },
  noAccount: {
    title: 'Nessun account qui',
    message:
      '{{email}} non ha un account Bottle. Creane uno, o prova l’indirizzo della tua iscrizione.',
    create: 'Crea un account',
    other: 'Prova un altro indirizzo',
  },
  passkey: {
    use: 'Usa una passkey',
    or: 'o ricevi un codice via e-mail',
    unused: 'Nessuna passkey usata. Riprova, o ricevi un codice via e-mail.',
    unknown: 'Non conosciamo questa passkey. Chiedi un codice via e-mail.',
    saved: 'Passkey salvata.',
    exists: 'Questo dispositivo ha già la tua passkey.',
    dismissed: 'Nessuna nuova passkey creata.',
    failed:
      'Le passkey non funzionano su questo dispositivo. Puoi sempre ricevere un codice via e-mail.',
  },
  offer: {
    title: 'Mai più codici',
    message:
      'Con una passkey accedi con il volto, l’impronta o il PIN che sblocca questo dispositivo. Non lo lasciano mai.',
    accept: 'Crea una passkey',
    decline: 'Non ora',
  },
  waitingList: {
    title: 'Non ancora sulla tua riva',
    message: 'Per ora Bottle è disponibile solo in Svizzera e in Francia.',
    join: 'Per la lista d’attesa, scrivi a {{email}} indicando il tuo paese.',
    member: 'Hai già un account? Accedi',
  },
  age: {
    title: 'La tua data di nascita?',
    message: 'Bottle è per chi ha almeno {{age}} anni. Se ti sveli si vede l’età, mai la data.',
    label: 'Data di nascita',
    pick: 'Scegli la data di nascita',
    day: { label: 'Giorno', placeholder: 'GG' },
    month: { label: 'Mese', placeholder: 'MM' },
    year: { label: 'Anno', placeholder: 'AAAA' },
    missing: 'Indica giorno, mese e le quattro cifre dell’anno.',
    impossible: 'Questa data di nascita è impossibile. Controlla giorno, mese e anno.',
    confirm: {
      title: '{{date}}, giusto?',
      message: 'Non potrai più cambiarla. Se hai meno di {{age}} anni, l’account sarà eliminato.',
      yes: 'Sì, è giusta',
      no: 'Modifica',
    },
  },
  underage: {
    title: 'Bottle è solo per maggiorenni',
    message:
      'Per iscriverti devi avere almeno {{age}} anni. Abbiamo eliminato il tuo account senza conservare nulla, nemmeno l’e-mail.',
  },
};
