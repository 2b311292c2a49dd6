export const welcome = {
  headline: 'Meet someone\nby chance',
  tagline: 'No photos. No swiping. Just a message.',
  createAccount: 'Create account',
  signIn: 'Sign in',
  audience: 'Adults only · Switzerland and France',
  samples: {
    open: 'Try as a sample member',
    title: 'Sample members',
    intro:
      'These members are made up and live only on this machine. Pick another in a second window to play both sides.',
    badge: 'Sample',
    create: 'New sample member',
  },
} as const;
