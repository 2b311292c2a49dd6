import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const pages: Catalogue<typeof en.pages> = {
  rules: {
    title: 'Le regole',
    parts: {
      kind: {
        heading: 'Sii gentile',
        body: 'Niente odio, insulti, minacce o inviti a farsi del male. Niente di sessualmente esplicito, niente sesso a pagamento, nessun ricatto con immagini intime.',
      },
      honest: {
        heading: 'Sii chi sei',
        body: 'Usa il tuo volto e la tua vera età. Non chiedere mai denaro e non promuovere investimenti.',
      },
      anonymous: {
        heading: 'Ci si svela in due, o per niente',
        body: 'Numeri di telefono, e-mail, link e profili social sono rifiutati finché non vi svelate. Provarci non costa punti. Ognuno può andarsene quando vuole.',
      },
      secondChance: {
        heading: 'La seconda occasione di una bottiglia',
        body: 'Una bottiglia finisce il suo viaggio solo quando avete inviato {{messagesToTake}} messaggi a testa. Se la conversazione si chiude prima, torna alla deriva, a meno che chi l’ha scritta non la ritiri. Intanto i suoi {{driftDays}} giorni continuano a scorrere.',
      },
      silence: {
        heading: 'Se cala il silenzio',
        body: 'Finché non avete inviato quei messaggi o non vi siete svelati, il silenzio chiude la conversazione: dopo {{finderHours}} ore se chi ha trovato la bottiglia non scrive, o {{replyDays}} giorni dopo un messaggio senza risposta. Se non lo hai mai letto, le tue bottiglie aspettano il tuo ritorno.',
      },
      watch: {
        heading: 'Se non c’è niente di nuovo',
        body: 'Puoi chiederci di avvisarti quando passa una bottiglia, al massimo una volta al giorno. Non è riservata a te. Smettiamo se disattivi l’avviso, inizi una conversazione o non vieni per {{missedCalls}} volte di fila.',
      },
      checks: {
        heading: 'Come le facciamo rispettare',
        body: 'Un software controlla ogni bottiglia e messaggio, e la moderazione rivede ciò che rifiuta o segnala. Violare le regole abbassa il punteggio di fiducia e può portare a un avviso, una sospensione o un bando. Ti diciamo perché, e dove fare ricorso.',
      },
      report: {
        heading: 'Segnalare',
        body: 'Puoi segnalare una bottiglia fino a {{reportDays}} giorni dopo averla trovata, o una conversazione fino a {{reportDays}} giorni dopo la chiusura. L’altra persona vede solo che l’hai lasciata. Ti avvisiamo quando c’è una decisione.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'Cosa conserviamo',
        body: 'Indirizzo e-mail, data di nascita, paese, lingua, profilo, passkey, bottiglie lanciate e trovate, conversazioni e fin dove le hai lette, punteggio di fiducia, segnalazioni, blocchi, abbonamento e scelte sulle notifiche. Non ci sono pubblicità né tracker, e non chiediamo mai dove sei. Una sessione scade dopo {{sessionDays}} giorni di inattività.',
      },
      members: {
        heading: 'Cosa vedono gli altri membri',
        body: 'Le tue parole, con un nuovo alias in ogni conversazione. Quando vi svelate: una scheda con foto, nome, età, link e bio. L’altra persona la conserva, a meno che tu la blocchi, venga bandita o tu elimini l’account. Non vede mai l’indirizzo e-mail, la data di nascita, il punteggio, né se hai letto un messaggio.',
      },
      notices: {
        heading: 'E-mail e notifiche',
        body: 'Ti avvisiamo di ciò che non hai visto nell’app: un messaggio, uno svelamento o la sua richiesta, una chiusura, una bottiglia scaduta e, se lo hai chiesto, una che passa. Quando tocca a te scrivere, possiamo ricordartelo una volta. Nessun avviso contiene nomi, alias o testi. Puoi disattivarli nelle Impostazioni.',
      },
      face: {
        heading: 'Il tuo volto',
        body: 'La verifica avviene sul nostro server, con il tuo consenso. Le immagini sono eliminate dopo la decisione. Conserviamo un’impronta cifrata, solo per confrontarla con la tua foto profilo.',
      },
      moderators: {
        heading: 'Cosa vede la moderazione',
        body: 'I messaggi non sono cifrati end-to-end: un software li controlla tutti. La moderazione vede una bottiglia segnalata, una conversazione segnalata per intero, un testo dubbio o rifiutato con i messaggi che lo precedono, e le verifiche e le foto che richiedono una persona. Non può sfogliare le altre conversazioni.\n\nVede anche indirizzo e-mail, età, paese, piano, storico del punteggio, avvisi e numero di segnalazioni, e il tuo profilo se potresti essere minorenne o ricevi una segnalazione dopo uno svelamento. Ogni accesso è registrato. Il caso di un presunto minorenne può andare alla polizia, con gli indirizzi delle persone coinvolte.',
      },
      deletion: {
        heading: 'Esportare ed eliminare',
        body: 'Trovi tutto nelle Impostazioni. L’eliminazione cancella subito indirizzo, data di nascita, profilo, impronta, bottiglie, passkey, schede svelate e Premium.',
      },
      outlives: {
        heading: 'Cosa resta dopo l’account',
        body: 'I messaggi restano con il tuo alias per {{messageDays}} giorni, perché si possano segnalare. Le prove restano finché un caso è aperto o in mano alle autorità. Il registro della moderazione, e il motivo e l’esito delle segnalazioni, restano per sempre sotto un numero casuale, senza le tue parole.',
      },
      rejoining: {
        heading: 'Se torni',
        body: 'Conserviamo un hash con chiave della tua casella, comunque sia scritta, e mai l’indirizzo stesso. Mantiene la quota fino a fine mese; punteggio di fiducia, verifica rifiutata ed eventuale sospensione per {{standingDays}} giorni; un bando per sempre; e un blocco finché chi lo ha deciso ha un account.',
      },
      complain: {
        heading: 'Dove reclamare',
        body: 'Per consultare, correggere o cancellare i tuoi dati, o opporti al loro uso, scrivici. Puoi anche rivolgerti all’Incaricato federale della protezione dei dati e della trasparenza in Svizzera (edoeb.admin.ch), o alla CNIL in Francia (cnil.fr).',
      },
    },
  },
  safety: {
    title: 'Tutela dei minori',
    parts: {
      adults: {
        heading: 'Solo maggiorenni',
        body: 'Bottle è per chi ha almeno {{adultAge}} anni. Chiediamo la data di nascita e stimiamo l’età nella verifica del volto. Una stima può sbagliare, quindi le tue segnalazioni contano.',
      },
      never: {
        heading: 'Tolleranza zero',
        body: 'Sono vietati l’abuso e lo sfruttamento sessuale di minori, l’adescamento e tutto ciò che sessualizza una persona minorenne.',
      },
      report: {
        heading: 'Se qualcuno sembra minorenne',
        body: 'Segnala la bottiglia o la conversazione con questo motivo. L’account è subito sospeso, o la sua bottiglia nascosta, e il caso passa in cima alla coda della moderazione, che ripristina l’account o informa le autorità. Anche dichiarare meno di {{adultAge}} anni sospende l’account.',
      },
      help: {
        heading: 'Se un minore è in pericolo',
        body: 'Chiama la polizia: 117 in Svizzera, 17 in Francia. I giovani possono chiamare gratis il 147 in Svizzera, o il 119 o il 3018 in Francia.',
      },
    },
  },
  terms: {
    title: 'Condizioni d’uso',
    parts: {
      who: {
        heading: 'Chi può iscriversi',
        body: 'Chi ha almeno {{adultAge}} anni, è in Svizzera o in Francia, supera la verifica del volto e rispetta le regole.',
      },
      words: {
        heading: 'Le tue parole',
        body: 'Restano tue, e ne rispondi tu. Ci permetti di conservarle, controllarle e mostrarle a chi trova la tua bottiglia o parla con te.',
      },
      chance: {
        heading: 'Cosa non possiamo promettere',
        body: 'Che una bottiglia abbia risposta, o che chi non conosci dica la verità. La verifica del volto non accerta l’identità. Se vi incontrate, scegli un luogo pubblico e avvisa una persona amica.',
      },
      end: {
        heading: 'Andarsene',
        body: 'Puoi eliminare l’account quando vuoi. Possiamo sospendere o bandire chi viola le regole, che può comunque esportare ed eliminare i propri dati.',
      },
      complain: {
        heading: 'Dove reclamare',
        body: 'Prima scrivi a noi. In Svizzera puoi segnalare pratiche commerciali sleali alla SECO (seco.admin.ch). In Francia usa SignalConso (signal.conso.gouv.fr), o rivolgiti all’Arcom (arcom.fr) se riguarda la nostra moderazione.',
      },
    },
  },
  contact: {
    title: 'Contatti',
    parts: {
      write: {
        heading: 'Scrivici',
        body: 'Per domande, ricorsi, tutela dei minori o i tuoi dati, scrivi dall’indirizzo con cui accedi.',
      },
      report: {
        heading: 'Su un altro membro',
        body: 'Usa Segnala sulla bottiglia o nella conversazione. Arriva dritto alla moderazione, con tutto ciò che serve.',
      },
    },
  },
  updated: 'Ultima modifica: {{date, datetime(dateStyle: long)}}',
  operator: {
    title: 'Chi gestisce Bottle',
    hosting: 'Dove sono conservati i tuoi dati: {{country}}',
  },
};
