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
      checks: {
        heading: 'How they are upheld',
        body: 'Software checks every bottle and message, and moderators review what it rejects or flags. Breaking the rules lowers your trust score, and can lead to a warning, a suspension or a ban. You are told why, and where to appeal.',
      },
      report: {
        heading: 'Reporting',
        body: 'You can report a bottle that you hold, or a conversation until {{reportDays}} days after it closes. The other person only sees that you left.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      kept: {
        heading: 'What we keep',
        body: 'Your e-mail address, birth date, country, language, profile, passkeys, bottles, conversations, trust score, reports and subscription. There are no ads or trackers, and we never ask where you are. A session ends after {{sessionDays}} days unused.',
      },
      members: {
        heading: 'What other members see',
        body: 'Your words, under a new alias in each conversation. Once you both reveal: your photo, first name, age, links and bio. Never your e-mail address, birth date or trust score.',
      },
      face: {
        heading: 'Your face',
        body: 'The face check runs on our own server, with your consent. Its pictures are deleted once it is decided. We keep an encrypted template, only to match your own profile photo.',
      },
      moderators: {
        heading: 'What moderators see',
        body: 'Messages aren’t end-to-end encrypted: software checks each one. Moderators see what was reported, flagged or rejected, the conversation around it, and face checks that need a person. Each viewing of a conversation or a face is logged.',
      },
      deletion: {
        heading: 'Export and deletion',
        body: 'Both are in Settings. Deleting erases your profile, template, bottles, passkeys and reveal cards at once. Your messages stay under your alias for {{messageDays}} days, so that they can be reported. Evidence stays while a case is undecided or with the authorities.',
      },
      rejoining: {
        heading: 'If you come back',
        body: 'A keyed hash of your address keeps your trust score, the month’s quota and any suspension for {{standingDays}} days, and a ban for good.',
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
        body: 'Report the bottle or conversation, and give that as the reason. The account is suspended at once and goes to the top of the moderators’ queue. They restore it, or pass the case to the authorities.',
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
} as const;
