export const report = {
  title: 'Report',
  question: 'What’s wrong?',
  reasons: {
    minor: 'Seems under 18',
    harassment: 'Harassment',
    sexual: 'Sexual content',
    scam: 'Scam',
    other: 'Something else',
  },
  chooseReason: 'Choose a reason first.',
  minorSuspends: 'Their account is suspended at once while a moderator checks.',
  minorComesFirst: 'It goes to the top of the moderators’ queue.',
  badFaith: 'A report made in bad faith lowers your trust score.',
  decided:
    'A moderator has decided on your earlier report. Say what is new, and they will look again.',
  whatIsNew: 'What is new?',
  needsWords: 'Say what is new first.',
  details: 'What happened? (optional)',
  problems: {
    too_long: 'A report holds {{max}} characters at most.',
    unreadable: 'One of these characters can’t be sent.',
  },
  block: 'Also block this person',
  blockTakesCard: 'It takes your card from them.',
  effect: {
    conversation:
      'The conversation closes for both of you, and a moderator reads it. They won’t be told that you reported them.',
    closed:
      'A moderator reads the conversation. Your partner won’t be told that you reported them.',
    bottle:
      'You won’t see this bottle again, and reporting it gives no pickup back. Its author won’t know who reported it.',
  },
  tooLate: 'This can only be reported for {{days}} days afterwards.',
  send: 'Send report',
  sent: 'Thank you. A moderator will look at it.',
  discard: {
    title: 'Discard your report?',
    message: 'What you wrote will be lost.',
    confirm: 'Discard',
    cancel: 'Keep writing',
  },
} as const;
