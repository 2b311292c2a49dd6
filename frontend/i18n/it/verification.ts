import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const verification: Catalogue<typeof en.verification> = {
  title: 'Verifica del volto',
  contact: 'Contattaci',
  consent: {
    heading: 'Mostraci che sei tu',
    why: 'Su Bottle ogni persona fa questa verifica.',
    pictures: {
      label: 'Quattro selfie veloci',
      detail: 'Il nostro server controlla che tu segua i passaggi e stima la tua età.',
    },
    deleted: {
      label: 'Eliminati dopo la decisione',
      detail:
        'Nessun membro li vede. La moderazione può guardarli in caso di dubbio, o se dimostri meno di {{secondLookAge}} anni.',
    },
    template: {
      label: 'Un’impronta del volto cifrata',
      detail: 'Serve solo a verificare la tua foto profilo e sparisce con l’account.',
    },
    agree: 'Acconsento a questo uso dei miei dati biometrici',
    privacy: 'Leggi l’informativa privacy',
  },
  camera: {
    title: 'Ci serve la fotocamera',
    message: 'Solo per questi quattro selfie, nient’altro.',
    open: 'Apri la fotocamera',
  },
  denied: {
    title: 'La fotocamera è disattivata',
    message:
      'Su Bottle ogni persona è verificata: senza non puoi continuare. Consenti la fotocamera nelle impostazioni, chiudi le altre app che la usano, poi torna qui.',
    settings: 'Apri le impostazioni',
    browserTitle: 'Consenti la fotocamera',
    browser:
      'Seleziona l’icona accanto all’indirizzo del sito, consenti la fotocamera e riprova. Controlla anche che sia collegata. Dentro un’altra app, apri questa pagina in Safari o Chrome.',
  },
  noCamera: {
    title: 'Apri questa pagina in Safari o Chrome',
    message:
      'Questo browser non ha accesso alla fotocamera. Accedi lì con lo stesso indirizzo e-mail e riprenderai da qui.',
  },
  steps: {
    front: {
      prompt: 'Guarda davanti a te',
      hint: 'Metti il volto nell’ovale, con una buona luce.',
    },
    left: { prompt: 'Girati a sinistra', hint: 'Gira un po’ la testa e resta così.' },
    right: { prompt: 'Girati a destra', hint: 'Gira un po’ la testa e resta così.' },
  },
  capture: {
    shoot: 'Scatta la foto',
    cameraFailed: 'La fotocamera non risponde. Chiudi le altre app che la usano e riprova.',
    sideways: 'Il telefono è in orizzontale. Tienilo dritto e rifai questa foto.',
    resend: 'Invia di nuovo',
    refused: 'Queste foto non sono più utilizzabili. Scattane di nuove.',
    restart: 'Ricomincia',
  },
  pending: { title: 'Verifica in corso', message: 'Di solito bastano pochi secondi.' },
  retake: {
    start: 'Rifai le foto',
    free: 'Non conta come tentativo.',
    no_face: {
      title: 'Non abbiamo visto il tuo volto',
      message: 'Tieni tutto il volto nell’ovale, anche quando ti giri.',
    },
    two_faces: {
      title: 'Nella foto c’era qualcun altro',
      message: 'Fai in modo che si veda solo il tuo volto.',
    },
    too_dark: {
      title: 'Era troppo buio',
      message: 'Mettiti davanti a una finestra o a una lampada.',
    },
    interrupted: { title: 'La verifica si è interrotta', message: 'Il problema è nostro. Scusa!' },
  },
  failed: {
    title: 'Verifica non riuscita',
    message: 'Segui i passaggi uno alla volta, muovendo la testa e non il telefono.',
    left_one: 'Ti resta {{count}} tentativo. Poi se ne occupa la moderazione.',
    left_other: 'Ti restano {{count}} tentativi. Poi se ne occupa la moderazione.',
  },
  review: {
    title: 'Ci pensa la moderazione',
    message:
      'Il controllo automatico non è bastato, quindi se ne occupa una persona. Puoi chiudere l’app e tornare più tardi.',
  },
  declined: {
    title: 'Verifica rifiutata',
    message: 'La moderazione non ha potuto verificarti dalle foto. Se è un errore, scrivici.',
  },
};
