export const pages = {
  rules: {
    title: 'The rules',
    parts: {
      kind: {
        heading: 'Be kind',
        body: 'No hate, insults, threats or urging anyone to hurt themselves. Nothing sexually explicit, no paid sex, and no pressure over intimate pictures.',
      },
      honest: {
        heading: 'Be yourself',
        body: 'Use your own face and your real age. Never ask for money or promote investments.',
      },
      anonymous: {
        heading: 'Reveal together, or not at all',
        body: 'Phone numbers, e-mail addresses, links and handles are refused until you have both revealed. Trying costs no trust. Either of you can leave at any moment.',
      },
      secondChance: {
        heading: 'A bottle’s second chance',
        body: 'A bottle is spent only once you have each sent {{messagesToTake}} messages. If the conversation closes sooner, it drifts again, unless its author keeps it out of the sea. Its {{driftDays}} days keep running all the while.',
      },
      silence: {
        heading: 'When it goes quiet',
        body: 'Until you have sent those messages or revealed, silence closes a conversation: after {{finderHours}} hours if the finder writes nothing, or {{replyDays}} days after a message that gets no answer. If you never read that message, your bottles wait until you’re back.',
      },
      watch: {
        heading: 'When there’s nothing new',
        body: 'You can ask to be told when a bottle drifts by, at most once a day. It isn’t kept for you. We stop when you turn it off, start a conversation or stay away {{missedCalls}} times in a row.',
      },
      checks: {
        heading: 'How they are upheld',
        body: 'Software checks every bottle and message, and moderators review what it rejects or flags. Breaking the rules lowers your trust score, and can lead to a warning, a suspension or a ban. You are told why, and where to appeal.',
      },
      report: {
        heading: 'Reporting',
        body: 'You can report a bottle for {{reportDays}} days after finding it, or a conversation until {{reportDays}} days after it closes. The other person only sees that you left. We tell you once it is decided.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'What we keep',
        body: 'Your e-mail address, birth date, country, language, profile, passkeys, bottles, finds, conversations and how far you have read them, trust score, reports, blocks, subscription and notification choices. There are no ads or trackers, and we never ask where you are. A session ends after {{sessionDays}} days unused.',
      },
      members: {
        heading: 'What other members see',
        body: 'Your words, under a new alias in each conversation. Once you both reveal: a card with your photo, first name, age, links and bio. They keep it unless you block them, they are banned or you delete your account. They never see your e-mail address, birth date or trust score, or whether you have read a message.',
      },
      notices: {
        heading: 'E-mails and notifications',
        body: 'We tell you of what you haven’t seen in the app: a message, a reveal or a request for one, a closing, an expired bottle and, if you asked, a bottle drifting by. When it’s your turn to write, we may remind you once. None of these holds a name, an alias or anyone’s words. You can turn them off in Settings.',
      },
      face: {
        heading: 'Your face',
        body: 'The face check runs on our own server, with your consent. Its pictures are deleted once it is decided. We keep an encrypted template, only to match your own profile photo.',
      },
      moderators: {
        heading: 'What moderators see',
        body: 'Messages aren’t end-to-end encrypted: software checks each one. Moderators see a reported bottle or the whole of a reported conversation, a flagged or rejected text with the messages before it, and face checks and photos that need a person. They can’t browse other conversations.\n\nThey also see your e-mail address, age, country, plan, trust history, warnings and number of reports, and your profile if you may be a minor or are reported after a reveal. Each viewing is logged. A suspected minor’s case can go to the police, with the addresses of those involved.',
      },
      deletion: {
        heading: 'Export and deletion',
        body: 'Both are in Settings. Deleting erases your address, birth date, profile, template, bottles, passkeys, reveal cards and Premium at once.',
      },
      outlives: {
        heading: 'What outlives your account',
        body: 'Your messages stay under your alias for {{messageDays}} days, so that they can be reported. Evidence stays while a case is undecided or with the authorities. The moderators’ log, and the reason and outcome of reports, stay for good under a random number, without your words.',
      },
      rejoining: {
        heading: 'If you come back',
        body: 'We keep a keyed hash of your mailbox, however you spell it, and never the address itself. It holds your quota until the month ends; your trust score, a declined face check and any suspension for {{standingDays}} days; a ban for good; and someone’s block of you for as long as they have an account.',
      },
      complain: {
        heading: 'Where to complain',
        body: 'To see, correct or erase your data, or to object to its use, write to us. You can also complain to the Federal Data Protection and Information Commissioner in Switzerland (edoeb.admin.ch), or to the CNIL in France (cnil.fr).',
      },
    },
  },
  safety: {
    title: 'Child safety',
    parts: {
      adults: {
        heading: 'Adults only',
        body: 'Bottle is for people aged {{adultAge}} and over. We ask for a birth date and estimate age in the face check. An estimate can be wrong, so your reports matter.',
      },
      never: {
        heading: 'Never tolerated',
        body: 'Sexual abuse or exploitation of children, grooming, and anything that sexualises a minor are forbidden.',
      },
      report: {
        heading: 'If someone seems to be a minor',
        body: 'Report the bottle or conversation, and give that as the reason. The account is suspended, or its bottle hidden, at once, and the case goes to the top of the moderators’ queue. They restore it, or pass the case to the authorities. Stating an age under {{adultAge}} suspends an account too.',
      },
      help: {
        heading: 'If a child is in danger',
        body: 'Call the police: 117 in Switzerland, 17 in France. Young people can call 147 in Switzerland, or 119 or 3018 in France, free of charge.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    parts: {
      who: {
        heading: 'Who may join',
        body: 'People aged {{adultAge}} and over in Switzerland and France, who pass the face check and follow the rules.',
      },
      words: {
        heading: 'Your words',
        body: 'They stay yours, and you answer for them. You let us store them, check them and show them to whoever finds your bottle or talks with you.',
      },
      chance: {
        heading: 'What we can’t promise',
        body: 'That a bottle is answered, or that a stranger tells the truth. The face check isn’t an identity check. If you meet, choose a public place and tell a friend.',
      },
      end: {
        heading: 'Leaving',
        body: 'You can delete your account at any time. We can suspend or ban one that breaks the rules, and its owner can still export and delete their data.',
      },
      complain: {
        heading: 'Where to complain',
        body: 'Write to us first. In Switzerland, you can report unfair business practices to SECO (seco.admin.ch). In France, use SignalConso (signal.conso.gouv.fr), or tell Arcom (arcom.fr) if it is about how we moderate.',
      },
    },
  },
  contact: {
    title: 'Contact',
    parts: {
      write: {
        heading: 'Write to us',
        body: 'For questions, appeals, child safety or your data, write from the address that you sign in with.',
      },
      report: {
        heading: 'About another member',
        body: 'Use Report on the bottle or in the conversation. It goes straight to the moderators, with what they need.',
      },
    },
  },
  updated: 'Last changed on {{date, datetime(dateStyle: long)}}',
  operator: {
    title: 'Who runs Bottle',
    hosting: 'Where your data is stored: {{country}}',
  },
} as const;
