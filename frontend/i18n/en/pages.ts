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
        body: 'Only a reveal spends a bottle. If the conversation closes without one, the bottle drifts again, unless its author keeps it out of the sea. Its {{driftDays}} days keep running all the while.',
      },
      silence: {
        heading: 'When it goes quiet',
        body: 'Until you have each sent {{underWayMessages}} messages or revealed, silence closes a conversation: after {{finderHours}} hours if the finder writes nothing, or {{replyDays}} days after a message that gets no answer. If you never read that message, your bottles wait until you’re back.',
      },
      languages: {
        heading: 'A language you can’t read',
        body: 'There is one ocean, for every language. Choose “I can’t read this” on a bottle, and that language’s bottles stop coming to you until you undo it in Settings.',
      },
      watch: {
        heading: 'When there’s nothing new',
        body: 'You can ask to be told when a bottle drifts by, at most once a day. It isn’t kept for you. We pause during a conversation, and stop when you turn it off or stay away {{missedCalls}} times in a row.',
      },
      checks: {
        heading: 'How they are upheld',
        body: 'Software checks every bottle and message, and moderators review what it rejects or flags. Breaking the rules lowers your trust score, and can lead to a warning, a suspension or a ban. You are told why, and where to appeal. Writing that you want to end your life is never penalised: we show you where to get help, and tell a moderator.',
      },
      report: {
        heading: 'Reporting and blocking',
        body: 'You can report a bottle for {{reportDays}} days after finding it, or a conversation until {{reportDays}} days after it closes. We never tell the other person who reported them, and we tell you once it is decided. A report in bad faith lowers your own trust score. You can block a partner, with or without a report, for as long as the conversation is in your History.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'What we keep',
        body: 'Your e-mail address, birth date, country, language, skipped languages, profile, passkeys and their last use, bottles, finds, conversations and how far you have read them, trust score, reports, blocks, subscription and notification choices. There are no ads or trackers. Your country comes from your device’s region or time zone, and we never ask for your location. A session ends after {{sessionDays}} days unused, or when you sign it out in Settings.',
      },
      members: {
        heading: 'What other members see',
        body: 'Your words and their language, under a new alias in each conversation. Once you both reveal: a card with your photo, first name, age, links and bio. They keep it unless you block them, they are banned or you delete your account. They never see your e-mail address, birth date or trust score, or whether you have read a message.',
      },
      notices: {
        heading: 'E-mails and notifications',
        body: 'We tell you of what you haven’t seen in the app: a message, a reveal or a request for one, a closing, an expired bottle, your new bottle on the 1st and, if you asked, a bottle drifting by. When it’s your turn to write, we may remind you once. After {{unansweredDays}} days without an answer, we may tell you once that you can leave. None of these holds a name, an alias or anyone’s words. You can turn them off in Settings.',
      },
      face: {
        heading: 'Your face',
        body: 'The face check runs on our own server, with your consent. If it can’t confirm you, or you seem under {{secondLookAge}}, a moderator may look at its pictures. They are deleted once it is decided. We keep an encrypted template, only to match your own profile photo.',
      },
      moderators: {
        heading: 'What moderators see',
        body: 'Messages aren’t end-to-end encrypted: software checks each one. Moderators see a reported bottle or the whole of a reported conversation, a flagged or rejected text with the messages before it, and face checks and photos that need a person. They can’t browse other conversations.\n\nThey also see your e-mail address, age, country, plan, trust history, warnings and number of reports, and your profile if you may be a minor or are reported after a reveal. If you ask, they can change your address or sign you out. Each viewing and action is logged. A suspected minor’s case can go to the police, with the addresses of those involved.',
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
        body: 'We keep a keyed hash of your mailbox, however you spell it, and never the address itself. It holds your quota until the month ends; your trust score, former partners, a declined face check and any suspension for {{standingDays}} days; a suspension for as long as its case is unsettled; a ban for good; and someone’s block of you for as long as they have an account. The same goes for a mailbox that you leave by changing your address.',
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
        body: 'Bottle is for people aged {{adultAge}} and over. We ask for a birth date and estimate age in the face check. A moderator takes a second look at anyone who seems under {{secondLookAge}}. An estimate is often wrong, so your reports matter.',
      },
      never: {
        heading: 'Never tolerated',
        body: 'Sexual abuse or exploitation of children, grooming, and anything that sexualises a minor are forbidden.',
      },
      report: {
        heading: 'If someone seems to be a minor',
        body: 'Report the bottle or conversation, and give that as the reason. The case goes to the top of the moderators’ queue, and the account is suspended at once, unless several such reports of yours are undecided or one was in bad faith. Moderators restore the account, or pass the case to the authorities. Plainly stating an age under {{adultAge}} suspends an account too, and a bottle that may be a minor’s waits for a moderator.',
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
        body: 'People aged {{adultAge}} and over in Switzerland and France, who pass the face check and follow the rules. Each mailbox can have one account, and a member can sign in from anywhere.',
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
        body: 'For questions, appeals, child safety or your data, write from the address that you sign in with. If you have lost that mailbox, tell us: a moderator can change your address.',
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
