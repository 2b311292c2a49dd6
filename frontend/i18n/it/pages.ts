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
      checks: {
        heading: 'Come le facciamo rispettare',
        body: 'Un software controlla ogni bottiglia e messaggio, e la moderazione rivede ciò che rifiuta o segnala. Violare le regole abbassa il punteggio di fiducia e può portare a un avviso, una sospensione o un bando. Ti diciamo perché, e dove fare ricorso.',
      },
      report: {
        heading: 'Segnalare',
        body: 'Puoi segnalare una bottiglia che hai in mano, o una conversazione fino a {{reportDays}} giorni dopo la chiusura. L’altra persona vede solo che l’hai lasciata.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'Cosa conserviamo',
        body: 'Indirizzo e-mail, data di nascita, paese, lingua, profilo, passkey, bottiglie, conversazioni, punteggio di fiducia, segnalazioni e abbonamento. Non ci sono pubblicità né tracker, e non chiediamo mai dove sei. Una sessione scade dopo {{sessionDays}} giorni di inattività.',
      },
      members: {
        heading: 'Cosa vedono gli altri membri',
        body: 'Le tue parole, con un nuovo alias in ogni conversazione. Quando vi svelate: foto, nome, età, link e bio. Mai l’indirizzo e-mail, la data di nascita o il punteggio.',
      },
      face: {
        heading: 'Il tuo volto',
        body: 'La verifica avviene sul nostro server, con il tuo consenso. Le immagini sono eliminate dopo la decisione. Conserviamo un’impronta cifrata, solo per confrontarla con la tua foto profilo.',
      },
      moderators: {
        heading: 'Cosa vede la moderazione',
        body: 'I messaggi non sono cifrati end-to-end: un software li controlla tutti. La moderazione vede ciò che è stato segnalato o rifiutato, la conversazione attorno e le verifiche del volto che richiedono una persona. Ogni accesso a una conversazione o a un volto è registrato.',
      },
      deletion: {
        heading: 'Esportare ed eliminare',
        body: 'Trovi tutto nelle Impostazioni. L’eliminazione cancella subito profilo, impronta, bottiglie, passkey e schede svelate. I messaggi restano con il tuo alias per {{messageDays}} giorni, perché si possano segnalare. Le prove restano finché un caso è aperto o in mano alle autorità.',
      },
      rejoining: {
        heading: 'Se torni',
        body: 'Un hash con chiave del tuo indirizzo conserva punteggio di fiducia, quota del mese ed eventuale sospensione per {{standingDays}} giorni, e un bando per sempre.',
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
        body: 'Segnala la bottiglia o la conversazione con questo motivo. L’account è sospeso subito e passa in cima alla coda della moderazione, che lo ripristina o trasmette il caso alle autorità.',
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
};
