export const profile = {
  progress: 'Step {{step}} of {{total}}',
  verified: {
    title: 'You’re verified',
    message: 'Now your profile. It stays hidden until you and someone else both choose to reveal.',
  },
  firstName: {
    question: 'What’s your first name?',
    hint: 'Hidden until you both reveal.',
    label: 'First name',
  },
  socialLinks: {
    question: 'Where can they find you?',
    hint: 'Optional, and hidden until you both reveal.',
    label: 'Link {{number}}',
    example: 'instagram.com/your.name',
  },
  bio: {
    question: 'A few words about you',
    hint: 'Optional, and hidden until you both reveal.',
    label: 'Bio',
  },
  help: 'You’re not alone',
  photo: {
    question: 'Add your photo',
    hint: 'Just you, with your face in view. Hidden until you both reveal.',
    label: 'Your photo',
    unsaved: 'Your new photo, not saved yet',
    choose: 'Choose a photo',
    change: 'Change photo',
    inReview:
      'We couldn’t match your photo, so a moderator will look at it. You can try another meanwhile.',
    kept: 'The photo above is your earlier one, and it stays.',
    problems: {
      not_a_picture: 'That file isn’t a picture we can read. Choose a JPEG, PNG or WebP.',
      heic: 'This device can’t convert that HEIC picture. Choose a JPEG instead.',
      damaged: 'That picture is incomplete or damaged. Choose another.',
      file_size: 'That file is too large. Choose a smaller one.',
      pixel_count: 'That picture has too many pixels. Choose a smaller one.',
      no_face: 'We couldn’t find a face in that photo. Choose a closer, clearer one.',
      two_faces: 'That photo shows more than one face. Choose one of you alone.',
      other_face: 'That photo doesn’t match your verified face. Choose a recent, clear one.',
      nudity: 'That photo seems to show nudity. Choose another.',
    },
  },
  textProblems: {
    too_short: 'Enter your first name.',
    too_long: 'Use at most {{max}} characters.',
    unreadable: 'This holds a character that we can’t store. Try typing it again.',
  },
  linkProblems: {
    not_https: 'Only web links are allowed, such as instagram.com/your.name.',
    not_an_address:
      'A handle isn’t enough. Enter the whole address, such as instagram.com/your.name or https://your.site.',
    too_long: 'That link is too long.',
  },
  edit: {
    title: 'Edit profile',
    hidden: 'Hidden until you both reveal. Past reveals keep what they showed.',
    save: 'Save',
    saved: 'Profile saved',
    savedWithOldPhoto: 'Saved without the new photo. Your earlier one stays.',
    savedInReview: 'Saved. Your earlier photo stays while a moderator looks at the new one.',
    notSaved: 'Not saved yet. Check the fields in red.',
    photoRefused: 'The new photo was refused. Choose another, or save without it.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'Your profile stays as it was.',
    discardWords:
      'Your new photo has already been sent, and stays. What you typed hasn’t been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
} as const;
