import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const account: Catalogue<typeof en.account> = {
  title: 'Il tuo account',
  detail: 'Indirizzo e-mail, passkey e dispositivi',
  address: {
    title: 'Indirizzo e-mail',
    change: 'Cambia indirizzo',
    question: 'Qual è il nuovo indirizzo?',
    explanation: 'Ti invieremo un codice lì, e a cambio fatto avviseremo il vecchio indirizzo.',
    label: 'Nuovo indirizzo e-mail',
    same: 'È già il tuo indirizzo.',
    taken: 'Questo indirizzo non si può usare per il tuo account. Scegline un altro.',
    codeTitle: 'Controlla la nuova casella',
    codeMessage:
      'Abbiamo scritto a {{email}}. Inserisci il codice di quella e-mail entro {{minutes}} minuti.',
    codeLabel: 'Codice di conferma',
    changed: 'Indirizzo cambiato.',
  },
  signInAgain: {
    title: 'Prima accedi di nuovo',
    message:
      'Così chi prende in prestito il tuo telefono non può prenderti l’account. I codici vanno a {{email}}.',
    otherPasskey: 'Questa passkey appartiene a un altro account.',
    refused: 'Questo indirizzo non riceve più e-mail.',
    lost: 'Casella persa? Scrivici',
  },
  passkeys: {
    title: 'Passkey',
    none: 'Ancora nessuna passkey',
    name: 'Passkey {{number}}',
    added: 'Aggiunta: {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    used: 'Ultimo uso: {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    unused: 'Non ancora usata',
    add: 'Aggiungi una passkey',
    addDetail: 'Accedi senza codice',
    remove: 'Rimuovi la passkey {{number}}',
    removeTitle: 'Rimuovere questa passkey?',
    removeMessage: 'Non servirà più per accedere. Puoi sempre ricevere un codice via e-mail.',
    confirm: 'Rimuovi',
  },
  devices: {
    title: 'Altri dispositivi',
    signOut: 'Esci da tutti gli altri',
    lost: 'Telefono perso? Scollegalo e rimuovi anche la sua passkey.',
    question: 'Uscire dagli altri dispositivi?',
    message:
      'Qui la sessione resta aperta. Bozze e messaggi non inviati sugli altri dispositivi andranno persi.',
    confirm: 'Scollegali',
    done: 'Tutti gli altri dispositivi sono scollegati.',
  },
};
