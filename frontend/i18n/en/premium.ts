export const premium = {
  title: 'Premium',
  headline: {
    offer: 'Give chance more chances',
    free: 'You’re on the free plan',
    bottle_quota: 'No bottles left this month',
    pickup_quota: 'No pickups left today',
    find_limit: 'That’s enough searching for today',
  },
  owned: 'You’re Premium',
  promise: 'The same ocean and the same luck, with more tries.',
  freePlan: '{{bottlesPerMonth}} bottle a month, and {{pickupsPerDay}} pickups a day.',
  refill: {
    bottles: 'Your next free bottle comes in {{wait}}.',
    pickups: 'You can search again in {{wait}}.',
  },
  sooner: {
    bottles: 'With Premium you can throw one now.',
    pickups: 'With Premium you can go on now.',
  },
  state: {
    active: 'Your plan runs until {{date, datetime(dateStyle: long)}}.',
    given: 'It’s on us, until {{date, datetime(dateStyle: long)}}.',
    grace: 'Your month is up. Renew by {{date, datetime(dateStyle: long)}} to keep Premium.',
    expired: 'Your Premium ended on {{date, datetime(dateStyle: long)}}.',
  },
  benefits: {
    bottlesPerMonth: 'bottles a month',
    pickupsPerDay: 'pickups a day',
    findsPerDay: 'bottles to read a day',
  },
  insteadOf: 'instead of {{free}}',
  buy: 'Buy Premium · {{price}} a month',
  restore: 'Restore',
  restored: 'Your purchase is restored.',
  nothingToRestore: 'There’s no running purchase to restore.',
  localPurchase: 'This server runs in local mode, so buying costs nothing.',
  notOnSale: 'Buying Premium isn’t available.',
} as const;
