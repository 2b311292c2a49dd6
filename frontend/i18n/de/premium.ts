import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const premium: Catalogue<typeof en.premium> = {
  title: 'Premium',
  headline: {
    offer: 'Gib dem Zufall mehr Chancen',
    free: 'Du nutzt Bottle gratis',
    bottle_quota: 'Diesen Monat keine Flaschen mehr',
    pickup_quota: 'Heute keine Funde mehr',
    find_limit: 'Genug gesucht für heute',
  },
  owned: 'Du hast Premium',
  promise: 'Dasselbe Meer, dasselbe Glück, mehr Versuche.',
  freePlan: '{{bottlesPerMonth}} Flasche pro Monat und {{pickupsPerDay}} Funde pro Tag.',
  refill: {
    bottles: 'In {{wait}} kommt deine nächste Gratisflasche.',
    pickups: 'Du kannst in {{wait}} wieder suchen.',
  },
  sooner: {
    bottles: 'Mit Premium wirfst du jetzt eine.',
    pickups: 'Mit Premium geht es jetzt weiter.',
  },
  state: {
    active: 'Dein Abo läuft bis {{date, datetime(dateStyle: long)}}.',
    given: 'Wir schenken es dir bis {{date, datetime(dateStyle: long)}}.',
    grace:
      'Dein Monat ist um. Verlängere bis {{date, datetime(dateStyle: long)}}, um Premium zu behalten.',
    expired: 'Dein Premium endete am {{date, datetime(dateStyle: long)}}.',
    forAll: 'Alle haben Premium, bis zum {{date, datetime(dateStyle: long)}}.',
  },
  benefits: {
    bottlesPerMonth: 'Flaschen pro Monat',
    pickupsPerDay: 'Funde pro Tag',
    findsPerDay: 'Flaschen lesen pro Tag',
  },
  insteadOf: 'statt {{free}}',
  buy: 'Kaufen · {{price}} pro Monat',
  restore: 'Wiederherstellen',
  restored: 'Dein Kauf ist wiederhergestellt.',
  nothingToRestore: 'Es gibt kein laufendes Abo zum Wiederherstellen.',
  localPurchase: 'Dieser Server läuft im lokalen Modus, der Kauf kostet also nichts.',
  notOnSale: 'Premium kann man zurzeit nicht kaufen.',
};
