export const signIn = {
  create: {
    title: 'What’s your e-mail?',
    message:
      'We’ll send you a code, so there’s no password. No other member ever sees your address.',
  },
  return: {
    title: 'Welcome back',
    message: 'Pick up where you left off.',
  },
  email: {
    label: 'E-mail address',
    placeholder: 'you@example.com',
    send: 'Send me a code',
    malformed: 'That doesn’t look like an e-mail address.',
    refused: 'That address doesn’t take mail. Check its spelling.',
  },
  legal: {
    agreement: 'By continuing, you agree to the terms, the rules and how we handle your data.',
    terms: 'Terms',
    rules: 'Rules',
    privacy: 'Privacy',
  },
  code: {
    title: 'Enter your code',
    message: 'We sent {{digits}} digits to {{email}}. They work for {{minutes}} minutes.',
    label: 'Sign-in code',
    localHint: 'Local mode sends no e-mail. The code is in the terminal where Bottle is running.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    delayed: 'Mail is slow. Your code may take a minute.',
    tooMany: 'No new code for now. Use one that we already sent.',
    spent: 'This code no longer works. Ask for a new one.',
  },
  noAccount: {
    title: 'No account here',
    message:
      '{{email}} has no Bottle account. Create one, or try the address that you joined with.',
    create: 'Create an account',
    other: 'Try another address',
  },
  passkey: {
    use: 'Sign in with a passkey',
    or: 'or get a code by e-mail',
    unused: 'No passkey was used. Try again, or get a code by e-mail.',
    unknown: 'We don’t know that passkey. Get a code by e-mail instead.',
    saved: 'Passkey saved.',
    exists: 'This device already has your passkey.',
    dismissed: 'No new passkey was made.',
    failed: 'Passkeys aren’t working on this device. You can always get a code by e-mail.',
  },
  offer: {
    title: 'Skip the code next time',
    message:
      'A passkey signs you in with the face, fingerprint or PIN that unlocks this device. Those never leave it.',
    accept: 'Create a passkey',
    decline: 'Not now',
  },
  waitingList: {
    title: 'Not on your shore yet',
    message: 'For now, Bottle is only available in Switzerland and France.',
    join: 'To join the waiting list, write to {{email}} with the name of your country.',
    member: 'Already a member? Sign in',
  },
  age: {
    title: 'When were you born?',
    message: 'Bottle is for people aged {{age}} and over. A reveal shows your age, never the date.',
    label: 'Date of birth',
    pick: 'Pick your date of birth',
    day: { label: 'Day', placeholder: 'DD' },
    month: { label: 'Month', placeholder: 'MM' },
    year: { label: 'Year', placeholder: 'YYYY' },
    missing: 'Give the day, the month and all four digits of the year.',
    impossible: 'That can’t be a date of birth. Check the day, the month and the year.',
    confirm: {
      title: 'Born on {{date}}?',
      message: 'You can’t change it later. If you’re under {{age}}, your account will be deleted.',
      yes: 'Yes, that’s right',
      no: 'Change it',
    },
  },
  underage: {
    title: 'Bottle is for adults only',
    message:
      'You must be {{age}} or over to join. We have deleted your account and kept nothing, not even your e-mail address.',
  },
} as const;
