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
        body: 'Solo uno svelamento conclude il viaggio di una bottiglia. Se la conversazione si chiude senza, torna alla deriva, a meno che chi l’ha scritta non la ritiri. Intanto i suoi {{driftDays}} giorni continuano a scorrere.',
      },
      silence: {
        heading: 'Se cala il silenzio',
        body: 'Finché non avete inviato {{underWayMessages}} messaggi a testa o non vi siete svelati, il silenzio chiude la conversazione: dopo {{finderHours}} ore se chi ha trovato la bottiglia non scrive, o {{replyDays}} giorni dopo un messaggio senza risposta. Se non lo hai mai letto, le tue bottiglie aspettano il tuo ritorno.',
      },
      languages: {
        heading: 'Una lingua che non leggi',
        body: 'L’oceano è uno solo, per tutte le lingue. Indica su una bottiglia che non sai leggerla, e quelle in quella lingua non ti arrivano più, finché non lo annulli nelle Impostazioni.',
      },
      watch: {
        heading: 'Se non c’è niente di nuovo',
        body: 'Puoi chiederci di avvisarti quando passa una bottiglia, al massimo una volta al giorno. Non è riservata a te. L’avviso è in pausa durante una conversazione, e finisce se lo disattivi o non vieni per {{missedCalls}} volte di fila.',
      },
      checks: {
        heading: 'Come le facciamo rispettare',
        body: 'Un software controlla ogni bottiglia e messaggio, e la moderazione rivede ciò che rifiuta o segnala. Violare le regole abbassa il punteggio di fiducia e può portare a un avviso, una sospensione o un bando. Ti diciamo perché, e dove fare ricorso. Scrivere di volersi togliere la vita non è mai punito: ti mostriamo dove trovare aiuto e avvisiamo la moderazione.',
      },
      report: {
        heading: 'Segnalare e bloccare',
        body: 'Puoi segnalare una bottiglia fino a {{reportDays}} giorni dopo averla trovata, o una conversazione fino a {{reportDays}} giorni dopo la chiusura. Non diciamo mai all’altra persona chi l’ha segnalata, e ti avvisiamo quando c’è una decisione. Una segnalazione in malafede abbassa il tuo punteggio. Puoi bloccare qualcuno, con o senza segnalazione, finché la conversazione è nel tuo Archivio.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'Cosa conserviamo',
        body: 'Indirizzo e-mail, data di nascita, paese, lingua e lingue escluse, profilo, passkey e loro ultimo uso, bottiglie lanciate e trovate, conversazioni e fin dove le hai lette, punteggio di fiducia, segnalazioni, blocchi, abbonamento e scelte sulle notifiche. Non ci sono pubblicità né tracker. Il paese deriva dalla regione o dal fuso orario del dispositivo, e non chiediamo mai la tua posizione. Una sessione scade dopo {{sessionDays}} giorni di inattività, o quando la chiudi nelle Impostazioni.',
      },
      members: {
        heading: 'Cosa vedono gli altri membri',
        body: 'Le tue parole e la loro lingua, con un nuovo alias in ogni conversazione. Quando vi svelate: una scheda con foto, nome, età, link e bio. L’altra persona la conserva, a meno che tu la blocchi, venga bandita o tu elimini l’account. Non vede mai l’indirizzo e-mail, la data di nascita, il punteggio, né se hai letto un messaggio.',
      },
      notices: {
        heading: 'E-mail e notifiche',
        body: 'Ti avvisiamo di ciò che non hai visto nell’app: un messaggio, uno svelamento o la sua richiesta, una chiusura, una bottiglia scaduta, quella nuova il primo del mese e, se lo hai chiesto, una che passa. Quando tocca a te scrivere, possiamo ricordartelo una volta. Dopo {{unansweredDays}} giorni senza risposta, possiamo dirti una volta che puoi andartene. Nessun avviso contiene nomi, alias o testi. Puoi disattivarli nelle Impostazioni.',
      },
      face: {
        heading: 'Il tuo volto',
        body: 'La verifica avviene sul nostro server, con il tuo consenso. In caso di dubbio, o se dimostri meno di {{secondLookAge}} anni, la moderazione può guardare le immagini. Sono eliminate dopo la decisione. Conserviamo un’impronta cifrata, solo per confrontarla con la tua foto profilo.',
      },
      moderators: {
        heading: 'Cosa vede la moderazione',
        body: 'I messaggi non sono cifrati end-to-end: un software li controlla tutti. La moderazione vede una bottiglia segnalata, una conversazione segnalata per intero, un testo dubbio o rifiutato con i messaggi che lo precedono, e le verifiche e le foto che richiedono una persona. Non può sfogliare le altre conversazioni.\n\nVede anche indirizzo e-mail, età, paese, piano, storico del punteggio, avvisi e numero di segnalazioni, e il tuo profilo se potresti essere minorenne o ricevi una segnalazione dopo uno svelamento. Su tua richiesta può cambiare il tuo indirizzo o chiudere le tue sessioni. Ogni accesso e ogni azione sono registrati. Il caso di un presunto minorenne può andare alla polizia, con gli indirizzi delle persone coinvolte.',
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
        body: 'Conserviamo un hash con chiave della tua casella, comunque sia scritta, e mai l’indirizzo stesso. Mantiene la quota fino a fine mese; punteggio di fiducia, persone con cui hai parlato, verifica rifiutata ed eventuale sospensione per {{standingDays}} giorni; una sospensione finché il suo caso è aperto; un bando per sempre; e un blocco finché chi lo ha deciso ha un account. Vale anche per una casella che lasci cambiando indirizzo.',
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
        body: 'Bottle è per chi ha almeno {{adultAge}} anni. Chiediamo la data di nascita e stimiamo l’età nella verifica del volto. La moderazione ricontrolla chi dimostra meno di {{secondLookAge}} anni. Una stima sbaglia spesso, quindi le tue segnalazioni contano.',
      },
      never: {
        heading: 'Tolleranza zero',
        body: 'Sono vietati l’abuso e lo sfruttamento sessuale di minori, l’adescamento e tutto ciò che sessualizza una persona minorenne.',
      },
      report: {
        heading: 'Se qualcuno sembra minorenne',
        body: 'Segnala la bottiglia o la conversazione con questo motivo. Il caso passa in cima alla coda della moderazione e l’account è subito sospeso, a meno che più tue segnalazioni simili siano in attesa o una fosse in malafede. La moderazione ripristina l’account o informa le autorità. Anche dichiarare chiaramente meno di {{adultAge}} anni sospende l’account, e una bottiglia che potrebbe essere di un minore aspetta la moderazione.',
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
        body: 'Chi ha almeno {{adultAge}} anni, è in Svizzera o in Francia, supera la verifica del volto e rispetta le regole. Ogni casella e-mail dà diritto a un account, e un membro può accedere da ovunque.',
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
        body: 'Per domande, ricorsi, tutela dei minori o i tuoi dati, scrivi dall’indirizzo con cui accedi. Se hai perso quella casella, diccelo: la moderazione può cambiare il tuo indirizzo.',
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
