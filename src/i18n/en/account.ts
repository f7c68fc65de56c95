export const account = {
  pro: 'Pro',
  proName: 'Deckhand Pro',

  locked: {
    example: 'Example, not your figures',
    unlock: 'Unlock with Pro',
    renew: 'Renew Pro',
    expired: 'Your Pro has ended. Everything you saved is still here.',
  },

  form: {
    email: 'Email',
    emailPlaceholder: 'you@example.com',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters.',
    code: 'Code from the email',
  },
  fieldErrors: {
    emailRequired: 'Enter your email.',
    emailInvalid: 'That doesn’t look like an email address.',
    emailTaken: 'This email already has an account. Sign in instead.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong:
      'Too long. Use up to 72 characters; accents and emoji count as several.',
    wrongCredentials: 'Wrong email or password.',
    codeInvalid: 'Enter the 6 digits from the email.',
    codeRejected:
      'That code is wrong or has run out. Check it, or get a new one.',
  },
  requestErrors: {
    rateLimited: 'Too many tries. Take a break and try again later.',
    mailUnavailable: 'We can’t send emails right now. Try again later.',
  },

  auth: {
    title: 'Account',
    signIn: 'Sign in',
    signUp: 'Sign up',
    createAccount: 'Create account',
    signInHeading: 'Welcome back',
    signUpHeading: 'Join the crew',
    intro: 'An account keeps Pro and your coach reports on every phone.',
    notGameLogin: 'This account is separate from your Supercell ID.',
    forgotPassword: 'Forgot your password?',
    sessionEndedTitle: 'You were signed out',
    sessionEndedMessage: 'Sign in again to carry on. Nothing was lost.',
    signedIn: 'Signed in',
    accountCreated: 'Account created',
  },

  reset: {
    title: 'Reset password',
    emailHeading: 'Locked out?',
    emailIntro: 'We’ll email you a 6-digit code to choose a new password.',
    sendCode: 'Send code',
    codeHeading: 'Check your inbox',
    codeIntro:
      'If {{email}} has an account, a code is on its way. It works for 15 minutes.',
    submit: 'Set password',
    resend: 'Send a new code',
    resent: 'New code sent',
    changeEmail: 'Use another email',
    doneTitle: 'Password changed',
    doneMessage: 'Your other phones were signed out.',
  },

  paywall: {
    heading: 'Climb with your cards',
    intro: 'Advice built on your levels and battles.',
    activeHeading: 'You’re Pro',
    activeIntro: 'Everything below is unlocked.',
    benefitsTitle: 'What you get',
    plansLabel: 'Plans',
    saving: 'Save {{percent}}',
    subscribe: 'Start Pro',
    signUpFirst: 'Sign up to continue',
    restore: 'Restore purchase',
    offline: 'Go online to buy or restore Pro.',
    noPlansTitle: 'Can’t load the prices',
    noPlansMessage: 'The store isn’t answering. Check your connection.',
    renewal: {
      pro_yearly: 'Renews at {{price}} a year. Cancel any time.',
      pro_monthly: 'Renews at {{price}} a month. Cancel any time.',
    },
    terms:
      'Your store account is charged when you confirm. Pro renews by itself unless you cancel in the store at least 24 hours before the period ends.',
  },
  plans: {
    pro_yearly: {name: 'Yearly', period: 'per year'},
    pro_monthly: {name: 'Monthly', period: 'per month'},
  },
  benefits: {
    advisor: {
      title: 'Upgrade advisor',
      message: 'Decks to play now, cards to level next',
    },
    collection: {
      title: 'Build from your collection',
      message: 'Suggestions that use your evolutions and heroes',
    },
    coach: {
      title: 'Unlimited coach',
      message: 'Who beats you, where you leak, and a plan',
    },
    warDecks: {
      title: 'Four war decks',
      message: 'A full set from your cards, with no repeats',
    },
    efficiency: {
      title: 'Clan war efficiency',
      message: 'Medals per deck for every clanmate',
    },
    noAds: {title: 'No ads', message: 'Just decks, all the way down'},
  },

  outcomes: {
    unlocked: {title: 'Pro is on', message: 'Everything is unlocked.'},
    cancelled: {title: 'Purchase cancelled', message: 'You weren’t charged.'},
    pending: {
      title: 'Payment pending',
      message:
        'The store is waiting for approval or payment. Pro switches on once it goes through.',
    },
    expired: {
      title: 'Pro has ended',
      message:
        'The store says this subscription has run out. Pick a plan to start again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'The store account on this phone has no running Pro subscription.',
    },
    storeFailed: {
      title: 'Store problem',
      message:
        'The store couldn’t finish that. Try again, or use Restore purchase if you’ve already paid.',
    },
    inUse: {
      title: 'Already in use',
      message:
        'This subscription belongs to another Deckhand account. Sign in to that one to use it.',
    },
    rejected: {
      title: 'Not confirmed',
      message: 'The store didn’t confirm this purchase, so Pro stays off.',
    },
    unconfirmed: {
      title: 'Almost there',
      message:
        'We couldn’t confirm your purchase just now. Don’t pay again: we’ll retry the next time you open Deckhand, or you can use Restore purchase.',
    },
  },

  subscription: {
    freeTitle: 'Free plan',
    freeMessage: 'See what Pro adds',
    renews: '{{plan}} · renews {{date}}',
    ends: '{{plan}} · ends {{date}}',
    grace: 'Payment failed. Fix it by {{date}}.',
    expired: 'Ended {{date}}. Your saved data is kept.',
    statuses: {active: 'Active', grace: 'Payment due', expired: 'Ended'},
    manage: 'Manage subscription',
    manageMessage: 'Change plan, payment or cancel in the store',
  },
  refreshFailed: 'Couldn’t check your account',
  linkFailed: 'Couldn’t open the link',
} as const;
