export const more = {
  title: 'More',
  player: {
    noTagTitle: 'Link your player tag',
    noTagMessage: 'See your sessions, stats and clan war.',
    noTagAction: 'Link',
    unavailable: 'Your player',
    trophies: 'Trophies',
  },
  features: {
    ClanWar: {title: 'Clan War', message: 'Who still has to attack'},
    Cards: {title: 'Cards', message: 'Win rates and trends'},
    PlayerLookup: {
      title: 'Player lookup',
      message: 'Anyone’s deck and battles',
    },
    MyDecks: {title: 'My decks', message: 'Everything you saved'},
    UpgradeAdvisor: {title: 'Upgrade advisor', message: 'What to level next'},
    WarDeckBuilder: {
      title: 'War deck builder',
      message: 'Four decks, no repeats',
    },
    CoachReports: {
      title: 'Coach reports',
      message: 'Your plans from past sessions',
    },
  },
  promo: {title: 'Go Pro', message: 'Advice for your cards, and no ads'},

  settings: {
    title: 'Settings',
    playerSection: 'Player',
    changeTag: 'Change player tag',
    linkTag: 'Link your player tag',
    noTag: 'No tag linked yet',
    accountSection: 'Account',
    signIn: 'Sign in or sign up',
    signInMessage: 'Only needed for Pro',
    signedIn: 'Signed in',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your decks and sessions stay on this phone. Pro and your coach reports come back when you sign in.',
    signedOut: 'Signed out',
    restoreMessage: 'Bought Pro before? Get it back',
    aboutSection: 'About',
    version: 'Deckhand {{version}}',
  },

  deleteData: {
    title: 'Delete data',
    summary: 'From this phone and our server',
    confirmTitle: 'Delete data?',
    signedOutMessage:
      'This erases your tag, saved decks, sessions and coach reports. It can’t be undone.',
    signedInMessage:
      'This erases your account, tag, saved decks, sessions and coach reports. It can’t be undone.',
    subscriptionWarning:
      'It doesn’t cancel Pro: do that in the store, or you’ll still be charged.',
    failed: 'Your data wasn’t deleted. {{cause}}',
    done: 'Your data is deleted',
  },

  methods: {
    title: 'The figures',
    link: 'How the figures are computed',
    sections: {
      winRate: {
        title: 'Win rate',
        body: 'Wins ÷ (wins + losses) over the last 7 days of recorded battles. Draws don’t count, and a deck needs 500 battles to be listed. The ± is the 95% margin: more battles, smaller margin.',
      },
      average: {
        title: 'Above or below average',
        body: 'On ladder we count only the side of the player whose battle log we read, because opponents can be bots. Those players win a bit more than half, so green and red compare a deck with its own list’s average, not with 50%.',
      },
      suggestions: {
        title: 'Suggestions',
        body: 'Small samples are pulled toward the average before ranking, so 9 wins out of 10 never beats 56% of 8,000. Under 200 battles you see “Low data”.',
      },
      counters: {
        title: 'Counters and win chance',
        body: 'One model learns from recent battles how much each card, card against card and level gap matters. Your win chance adds your deck’s win rate, your last 10 battles and your usual level gap. It appears after 5 battles.',
      },
      elixir: {
        title: 'Elixir',
        body: 'Average elixir is the eight costs ÷ 8, with Mirror as 1.5. Leak is what the game reports for each battle; the seconds are an estimate, at 2.1 s per elixir.',
      },
      session: {
        title: 'Session score and tilt',
        body: 'Start at 50. Add 10 per win and 5 per three-crown win, take off 10 per loss and up to 20 for leak. A 30-minute break starts a new session. Two losses in a row are a warning; three, or two with heavy leak, are tilt.',
      },
      skill: {
        title: 'Skill score',
        body: 'How often you win compared with what your cards and levels predict, over your last 100 one-on-one battles. 50 is average. It appears after 20 battles.',
      },
    },
  },

  privacy: {
    title: 'Privacy',
    link: 'What we store',
    sections: {
      phone: {
        title: 'On this phone',
        body: 'Your tag, saved decks, sessions, trainer scores and settings.',
      },
      server: {
        title: 'On our server',
        body: 'Your coach reports. With an account, also your email, a scrambled form of your password and the state of your subscription. We never see your payment details.',
      },
      game: {
        title: 'From the game',
        body: 'Profiles, clans and battles are public in the game. We keep the battles of tags that are looked up, to compute their figures. They aren’t tied to your account.',
      },
      deletion: {
        title: 'Deleting it',
        body: 'Delete data in Settings erases everything on this phone, your reports and your account, straight away.',
      },
    },
  },

  credits: {
    title: 'Credits',
    link: 'Credits',
    entries: {
      cardArt: {
        title: 'Card art',
        body: 'Icons by Lorc, Delapouite and contributors at game-icons.net, CC BY 3.0. Recoloured and framed.',
      },
      displayFont: {
        title: 'Luckiest Guy',
        body: 'Typeface by Astigmatic, Apache License 2.0',
      },
      textFont: {
        title: 'Nunito',
        body: 'Typeface by the Nunito Project Authors, SIL Open Font License 1.1',
      },
      icons: {title: 'Lucide', body: 'Interface icons, ISC License'},
      gameData: {
        title: 'Game data',
        body: 'Players, clans and battles come from the Clash Royale API',
      },
    },
  },
} as const;
