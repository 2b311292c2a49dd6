export const settings = {
  sections: {
    account: 'Account',
    notifications: 'Notifications',
    about: 'About Bottle',
    data: 'Your data',
  },
  profile: { label: 'Edit profile', detail: 'Hidden until you both reveal' },
  plan: { label: 'Premium', free: 'Free plan', premium: 'Active' },
  language: { label: 'Language', automatic: 'Same as this device' },
  invite: {
    label: 'Invite a friend',
    message: 'Meet someone by chance, with a message in a bottle.',
    copied: 'Link copied. Paste it to a friend.',
    address: 'Send them this address:',
  },
  homeScreen: {
    title: 'Add Bottle to your home screen',
    safari:
      'Tap Share, then “Add to Home Screen”, and sign in there. Safari forgets you after 7 days away.',
    other: 'In your browser’s menu, choose “Add to Home screen” or “Install”.',
    dismiss: 'Hide this tip',
  },
  push: {
    label: 'Push notifications',
    detail: 'On this device',
    unavailable: 'Not available yet',
    refused:
      'Notifications are blocked in this device’s settings. You still get everything live while the app is open.',
    test: 'Send a test notification',
    testMessage: 'This is a test notification.',
  },
  mail: { label: 'E-mail', detail: 'About what you haven’t seen in the app' },
  notices:
    'Messages, reveals, reminders, closings and bottles, never with a name or anyone’s words. Sign-in codes and decisions about your account are always mailed.',
  export: 'Export my data',
  licences: {
    title: 'Licences',
    libraries: 'Bottle is built with this open-source software.',
    data: 'Bottle’s content check learned from these public data sets.',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    premium: 'Any Premium time you have left is lost, and can’t be restored.',
    erased:
      'Your profile, face template and bottles are erased now, and your conversation closes. Your messages go after {{messageDays}} days. This can’t be undone.',
    erasedJoining:
      'Your address, birth date, profile and face template are erased now. Pictures that a moderator is reviewing go after their decision. This can’t be undone.',
    rejoining:
      'If you rejoin within {{standingDays}} days, your trust score and any sanction come back. Bans and others’ blocks stay.',
    confirm: 'Delete for good',
    done: 'Your account is deleted.',
  },
  stopJoining: { label: 'Stop signing up', later: 'Pick up from here another time' },
  signOut: {
    title: 'Sign out?',
    message: 'Drafts and unsent messages are removed from this device.',
  },
  trust: {
    title: 'Trust score',
    score: '{{score}} / {{max}}',
    visible: 'Your bottles can be found.',
    hidden: 'Your bottles are hidden for now.',
    explanation:
      'Everyone starts at {{start}}, and no other member sees your score. Under {{hiddenBelow}} your bottles are hidden. Under {{suspendedBelow}} your account is suspended.',
    recent: 'Recent changes',
    noChange: 'Nothing has changed yet.',
    date: '{{date, datetime(dateStyle: long)}}',
    causes: 'What moves it',
    reasons: {
      clean_week: 'A clean week',
      rejection: 'A rejected text',
      rejection_overturned: 'A rejection overturned',
      confirmed_flag: 'A text that broke the rules',
      confirmed_report: 'A confirmed report',
      decision_reversed: 'A decision reversed',
      bad_faith_report: 'A report in bad faith',
      reinstated: 'Account reinstated',
    },
    texts: {
      bottle: 'Bottle: “{{excerpt}}”',
      message: 'Message: “{{excerpt}}”',
      bio: 'Bio: “{{excerpt}}”',
      name: 'First name: “{{excerpt}}”',
    },
    details: {
      clean_week: 'You wrote, and none of the following happened',
      rejection: 'Once for the same text, and refunded if a moderator overturns it',
      confirmed_flag: 'It went through, then a moderator ruled against it. Once for the same text',
      confirmed_report: 'A moderator agreed with a report about you',
      bad_faith_report: 'A moderator found that you made a report up',
    },
  },
  warning: {
    title: 'A warning from a moderator',
    noteTitle: 'A word from a moderator',
    unnamedRule: 'Something you did broke the rules.',
    consequence: 'If it happens again, your account may be suspended.',
    appeal: 'To appeal, write to {{address}}.',
    acknowledge: 'I understand',
  },
  noAddress: 'This server hasn’t given a contact address.',
  sanction: {
    suspended: 'Your account is suspended',
    banned: 'Your account is banned',
    reasons: {
      age_check: 'Bottle is for adults, and a moderator needs to check your age.',
      low_trust: 'Your trust score fell too low.',
      rules: 'It was used in a way that breaks the rules.',
    },
    automatic: 'This was automatic.',
    byModerator: 'A moderator decided this.',
    note: 'From the moderator',
    appeal: 'Think it’s a mistake?',
    appealHow: 'To appeal, write to us from the address that you sign in with.',
    rules: 'Read the rules',
  },
} as const;
