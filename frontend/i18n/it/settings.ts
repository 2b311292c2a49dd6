import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const settings: Catalogue<typeof en.settings> = {
  sections: {
    account: 'Account',
    notifications: 'Notifiche',
    about: 'Info su Bottle',
    data: 'I tuoi dati',
  },
  profile: { label: 'Modifica profilo', detail: 'Nascosto finché non vi svelate' },
  plan: { label: 'Premium', free: 'Gratis', premium: 'Attivo' },
  language: { label: 'Lingua', automatic: 'Come il dispositivo' },
  invite: {
    label: 'Invita qualcuno',
    message: 'Un incontro per caso, con un messaggio in bottiglia.',
    copied: 'Link copiato. Invialo a chi vuoi.',
    address: 'Invia questo indirizzo:',
  },
  homeScreen: {
    title: 'Aggiungi Bottle alla schermata Home',
    safari:
      'Tocca Condividi, poi «Aggiungi alla schermata Home», e accedi da lì. Safari ti dimentica dopo 7 giorni.',
    other: 'Nel menu del browser scegli «Aggiungi a schermata Home» o «Installa».',
    dismiss: 'Nascondi il consiglio',
  },
  push: {
    label: 'Notifiche push',
    detail: 'Su questo dispositivo',
    unavailable: 'Non ancora disponibili',
    refused:
      'Le notifiche sono bloccate nelle impostazioni del dispositivo. Con l’app aperta ricevi comunque tutto in tempo reale.',
    test: 'Invia una notifica di prova',
    testMessage: 'Questa è una notifica di prova.',
  },
  mail: { label: 'E-mail', detail: 'Per ciò che non hai visto nell’app' },
  notices:
    'Messaggi, svelamenti, promemoria, chiusure e bottiglie, mai con nomi o testi. I codici di accesso e le decisioni sul tuo account arrivano sempre per e-mail.',
  export: 'Esporta i miei dati',
  licences: {
    title: 'Licenze',
    libraries: 'Bottle è realizzato con questi software liberi.',
    data: 'Il controllo dei contenuti di Bottle ha imparato da questi dati pubblici.',
  },
  deletion: {
    label: 'Elimina account',
    title: 'Eliminare l’account?',
    premium: 'Il tempo Premium che ti resta va perso, e non si può ripristinare.',
    erased:
      'Profilo, impronta del volto e bottiglie sono cancellati subito, e la conversazione si chiude. I messaggi spariscono dopo {{messageDays}} giorni. È irreversibile.',
    erasedJoining:
      'Indirizzo, data di nascita, profilo e impronta del volto sono cancellati subito, le foto in esame dopo la decisione. È irreversibile.',
    rejoining:
      'Se torni entro {{standingDays}} giorni, ritrovi punteggio ed eventuali sanzioni. Bandi e blocchi subiti restano.',
    confirm: 'Sì, elimina',
    done: 'Account eliminato.',
  },
  stopJoining: { label: 'Interrompi l’iscrizione', later: 'Riprenderai da qui più tardi' },
  signOut: {
    title: 'Vuoi uscire?',
    message: 'Bozze e messaggi non inviati saranno rimossi da questo dispositivo.',
  },
  trust: {
    title: 'Punteggio di fiducia',
    score: '{{score}} / {{max}}',
    visible: 'Le tue bottiglie si possono trovare.',
    hidden: 'Per ora le tue bottiglie sono nascoste.',
    explanation:
      'Si parte da {{start}}, e nessun altro membro vede il tuo punteggio. Sotto {{hiddenBelow}} le tue bottiglie sono nascoste. Sotto {{suspendedBelow}} l’account è sospeso.',
    recent: 'Ultime variazioni',
    noChange: 'Ancora nessuna variazione.',
    date: '{{date, datetime(dateStyle: long)}}',
    causes: 'Cosa lo cambia',
    reasons: {
      clean_week: 'Una settimana serena',
      rejection: 'Un testo rifiutato',
      rejection_overturned: 'Un rifiuto annullato',
      confirmed_flag: 'Un testo contro le regole',
      confirmed_report: 'Una segnalazione confermata',
      decision_reversed: 'Una decisione annullata',
      bad_faith_report: 'Una segnalazione in malafede',
      reinstated: 'Account ripristinato',
    },
    texts: {
      bottle: 'Bottiglia: «{{excerpt}}»',
      message: 'Messaggio: «{{excerpt}}»',
      bio: 'Bio: «{{excerpt}}»',
      name: 'Nome: «{{excerpt}}»',
    },
    details: {
      clean_week: 'Hai scritto, senza nessuno dei casi qui sotto',
      rejection: 'Una sola volta per testo; punti resi se la moderazione annulla il rifiuto',
      confirmed_flag: 'È passato, poi la moderazione lo ha sanzionato. Una sola volta per testo',
      confirmed_report: 'La moderazione ha accolto una segnalazione su di te',
      bad_faith_report: 'La moderazione ha ritenuto inventata una tua segnalazione',
    },
  },
  warning: {
    title: 'Un avviso dalla moderazione',
    noteTitle: 'Una nota dalla moderazione',
    unnamedRule: 'Hai violato le regole.',
    consequence: 'Se succede di nuovo, il tuo account potrà essere sospeso.',
    appeal: 'Per fare ricorso, scrivi a {{address}}.',
    acknowledge: 'Ho capito',
  },
  noAddress: 'Questo server non ha indicato un indirizzo di contatto.',
  sanction: {
    suspended: 'Il tuo account è sospeso',
    banned: 'Il tuo account è bandito',
    reasons: {
      age_check: 'Bottle è per maggiorenni, e la moderazione deve verificare la tua età.',
      low_trust: 'Il tuo punteggio di fiducia è sceso troppo.',
      rules: 'È stato usato in modo contrario alle regole.',
    },
    automatic: 'È una misura automatica.',
    byModerator: 'Lo ha deciso la moderazione.',
    note: 'Dalla moderazione',
    appeal: 'Pensi sia un errore?',
    appealHow: 'Per fare ricorso, scrivici dall’indirizzo con cui accedi.',
    rules: 'Leggi le regole',
  },
};
