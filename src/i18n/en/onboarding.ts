export const onboarding = {
  appName: 'Deckhand',
  tagline: 'Decks that win,\nwith the battles to prove it.',
  browseFirst: 'Browse decks first',
  tag: {
    label: 'Your player tag',
    hint: 'In the game, tap your name, then your tag.',
    placeholder: 'e.g. #2PYLQ08G',
    paste: 'Paste',
    emptyClipboard: 'Nothing to paste. Copy the tag in the game first.',
    problems: {
      empty: 'Enter a player tag.',
      tooShort: 'A tag has at least {{minLength}} characters after the #.',
      tooLong: 'A tag has at most {{maxLength}} characters after the #.',
      invalidCharacter:
        'Tags never have “{{character}}”. They only use {{alphabet}}.',
    },
  },
  find: 'Find me',
  confirm: 'That’s me',
  trophies: '{{trophies}} trophies',
  offline: 'Connect to the internet to look up a tag.',
  link: {
    title: 'Link your tag',
    changeTitle: 'Change tag',
    current: 'Linked now',
    linked: 'Linked to {{name}}',
    benefitsTitle: 'With your tag',
    benefits: {
      levels: 'See how each deck does at your card levels',
      session: 'Follow your session, battle by battle',
      war: 'Check who still has to attack in clan war',
    },
    privacy: 'A tag is public. It gives Deckhand no access to your account.',
  },
} as const;
