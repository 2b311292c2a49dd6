export const welcome = {
  headline: 'Meet someone\nby chance',
  tagline: 'No swiping. Just a message.',
  waiting: {
    headline: 'Something is\nwaiting for you',
    tagline: 'Sign in to see it.',
  },
  bottle: {
    label: 'A sample bottle',
    text: 'I missed my train and watched the lake for an hour. What did you last get by accident?',
  },
  steps: {
    throw: 'Throw a message into the sea.',
    talk: 'Someone finds it. You talk anonymously.',
    reveal: 'You reveal only if you both want to.',
  },
  joining: 'Joining takes a face check and a photo, which stays hidden until you both reveal.',
  createAccount: 'Create account',
  signIn: 'Sign in',
  audience: 'Adults only · Switzerland and France',
  page: {
    description:
      'Dating by message in a bottle, for adults in Switzerland and France. A stranger finds your words, you talk anonymously, and you see each other only if you both want to.',
    picture: 'A message in a bottle, afloat on a blue sea',
    noScript: 'Bottle needs JavaScript.',
  },
  samples: {
    open: 'Try as a sample member',
    title: 'Sample members',
    intro:
      'These members are made up and live only on this machine. Pick one: the others answer by themselves.',
    badge: 'Sample',
    create: 'New sample member',
  },
} as const;
