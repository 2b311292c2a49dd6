import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const premium: Catalogue<typeof en.premium> = {
  title: 'Premium',
  headline: {
    offer: 'Dai più occasioni al caso',
    free: 'Hai il piano gratuito',
    bottle_quota: 'Bottiglie del mese finite',
    pickup_quota: 'Raccolte di oggi finite',
    find_limit: 'Per oggi hai cercato abbastanza',
  },
  owned: 'Sei Premium',
  promise: 'Stesso oceano, stessa fortuna, più tentativi.',
  freePlan: '{{bottlesPerMonth}} bottiglia al mese e {{pickupsPerDay}} raccolte al giorno.',
  refill: {
    bottles: 'La prossima bottiglia gratis arriva tra {{wait}}.',
    pickups: 'Potrai cercare di nuovo tra {{wait}}.',
  },
  sooner: {
    bottles: 'Con Premium ne lanci una subito.',
    pickups: 'Con Premium continui subito.',
  },
  state: {
    active: 'Scadenza del piano: {{date, datetime(dateStyle: long)}}.',
    given: 'Te lo offriamo noi. Ultimo giorno: {{date, datetime(dateStyle: long)}}.',
    grace:
      'Il mese è finito. Ultimo giorno per rinnovare Premium: {{date, datetime(dateStyle: long)}}.',
    expired: 'Il tuo Premium è scaduto in data {{date, datetime(dateStyle: long)}}.',
    forAll: 'Tutti hanno Premium fino al giorno {{date, datetime(dateStyle: long)}}.',
  },
  benefits: {
    bottlesPerMonth: 'bottiglie al mese',
    pickupsPerDay: 'raccolte al giorno',
    findsPerDay: 'bottiglie da leggere al giorno',
  },
  insteadOf: 'invece di {{free}}',
  buy: 'Acquista · {{price}} al mese',
  restore: 'Ripristina',
  restored: 'Acquisto ripristinato.',
  nothingToRestore: 'Nessun acquisto attivo da ripristinare.',
  localPurchase: 'Questo server è in modalità locale: l’acquisto non costa nulla.',
  notOnSale: 'Premium non è in vendita.',
};
