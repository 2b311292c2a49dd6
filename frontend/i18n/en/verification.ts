export const verification = {
  title: 'Face verification',
  contact: 'Contact us',
  consent: {
    heading: 'Show us it’s really you',
    why: 'Everyone on Bottle takes this check.',
    pictures: {
      label: 'Four quick selfies',
      detail: 'Our own server checks that you follow the steps and estimates your age.',
    },
    deleted: {
      label: 'Deleted once decided',
      detail:
        'No member ever sees them. A moderator may look if the check can’t confirm you, or if you seem under {{secondLookAge}}.',
    },
    template: {
      label: 'One encrypted face template',
      detail: 'We keep it only to match your profile photo. It goes with your account.',
    },
    agree: 'I agree to this use of my biometric data',
    privacy: 'Read the privacy notice',
  },
  camera: {
    title: 'We need your camera',
    message: 'It’s used for these four selfies and nothing else.',
    open: 'Open the camera',
  },
  denied: {
    title: 'The camera is off',
    message:
      'Everyone on Bottle is verified, so you can’t continue without it. Allow the camera in your settings, close any other app that uses it, then come back.',
    settings: 'Open settings',
    browserTitle: 'Allow the camera',
    browser:
      'Select the icon beside this site’s address, set Camera to Allow, then try again. Check too that a camera is connected. Inside another app, open this page in Safari or Chrome.',
  },
  noCamera: {
    title: 'Open this page in Safari or Chrome',
    message:
      'This browser has no camera access. Sign in there with the same e-mail address, and you’ll pick up from here.',
  },
  steps: {
    front: { prompt: 'Look straight ahead', hint: 'Fit your face in the oval, in good light.' },
    left: { prompt: 'Turn to your left', hint: 'Turn your head partway, and hold it there.' },
    right: { prompt: 'Turn to your right', hint: 'Turn your head partway, and hold it there.' },
  },
  capture: {
    shoot: 'Take the picture',
    cameraFailed: 'The camera gave no picture. Close any other app that uses it, then try again.',
    sideways: 'Your phone is sideways. Hold it upright, and take this one again.',
    resend: 'Send again',
    refused: 'These pictures can’t be used any more. Please take new ones.',
    restart: 'Start again',
  },
  pending: { title: 'Checking your pictures', message: 'This usually takes a few seconds.' },
  retake: {
    start: 'Take new pictures',
    free: 'This didn’t count as one of your tries.',
    no_face: {
      title: 'We couldn’t see your face',
      message: 'Keep your whole face in the oval, even when you turn.',
    },
    two_faces: {
      title: 'Someone else was in the picture',
      message: 'Make sure that yours is the only face in view.',
    },
    too_dark: { title: 'It was too dark', message: 'Face a window or a lamp.' },
    interrupted: {
      title: 'The check was interrupted',
      message: 'Something went wrong on our side. Sorry!',
    },
  },
  failed: {
    title: 'We couldn’t verify you',
    message: 'Follow each step in turn, and move your head rather than your phone.',
    left_one: '{{count}} try left. After that, a moderator takes a look.',
    left_other: '{{count}} tries left. After that, a moderator takes a look.',
  },
  review: {
    title: 'A moderator will take a look',
    message:
      'The automatic check couldn’t confirm you, so a person will. You can close the app and come back later.',
  },
  declined: {
    title: 'Your verification was declined',
    message: 'A moderator couldn’t confirm you from your pictures. If that’s a mistake, tell us.',
  },
} as const;
