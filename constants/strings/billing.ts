import { terms } from './terms';

export const billing = {
  title: 'Awwab Premium',
  tagline: 'The essentials stay free, always.',
  chatTagline: 'You get 10 free messages every day.',
  free: 'Free',
  premium: 'Premium',
  seePremium: 'See Premium',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  crisis: {
    title: 'Need help right now?',
    message: 'Help and SOS are always free.',
  },
  comparison: {
    rowLabel: '{{feature}}. Free: {{free}}. Premium: {{premium}}.',
    features: {
      essentials: 'Streak, SOS, check-in',
      unlimitedChat: 'Companion messages',
      allTools: 'Urge tools',
      partnerMatching: 'Accountability partner',
      communityPosting: 'Community posting',
      certificateExport: 'Certificate export',
    },
    values: {
      included: 'Included',
      excluded: 'Not included',
      dailyLimit: '10 a day',
      unlimited: 'No limit',
      oneTool: '1',
      allTools: 'All 4',
    },
  },
  planPicker: 'Plan',
  plans: {
    yearly: { name: 'Yearly', detail: '{{monthlyPrice}} a month', price: '{{price}} a year' },
    monthly: { name: 'Monthly', detail: 'Billed monthly', price: '{{price}} a month' },
  },
  startTrial: 'Start {{days}} days free',
  subscribe: 'Subscribe',
  trialDisclosure: 'Then {{price}} from {{date}}. Renews automatically. Cancel any time.',
  purchaseDisclosure: '{{price}}, starting today. Renews automatically on {{date}}. Cancel any time.',
  storeUnavailable: {
    title: 'The store isn’t available',
    message: 'We couldn’t load prices. Check your connection and that you’re signed in to your app store.',
  },
  outcomes: {
    pending: {
      title: 'Waiting for approval',
      message:
        'The store is still confirming your payment. You can leave this screen: Premium will start by itself.',
    },
    paymentFailed: {
      title: 'The payment didn’t go through',
      message: 'Your plan hasn’t changed. Check your payment method in your app store, then try again.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      message:
        'We couldn’t confirm it yet. We’ll finish when you’re next connected, and you won’t be charged twice.',
    },
    rejected: {
      title: 'We couldn’t verify that purchase',
      message: 'Your plan hasn’t changed. Try Restore. If you were charged, your app store can refund you.',
    },
    inUse: {
      title: 'You already have a subscription',
      message: 'It’s linked to another Awwab account. Choose Restore to move it to this one.',
    },
    alreadyOwned: {
      title: 'Your subscription needs attention',
      message: 'It’s paused or waiting for a payment. Open Subscriptions in your app store to resume it.',
    },
    noSubscription: {
      title: 'No active subscription found',
      message: 'If you’ve paid, check that this phone is signed in to the store account you used.',
    },
    restoreFailed: {
      title: 'We couldn’t check your purchases',
      message: 'Check your connection and sign in to your app store, then try Restore again.',
    },
  },
  welcome: 'Welcome to Premium',
  alreadySubscribed: 'You already have Premium',
  unlocked: {
    unlimitedChat: 'Unlimited messages',
    allTools: 'All four urge tools',
    community: 'A partner, and your own posts',
  },
  phases: {
    free: {
      label: 'Free',
      title: 'Free plan',
      detail:
        'Your streak, milestones, SOS, box breathing, check-ins, prayer reminders, the Library and 10 companion messages a day.',
    },
    trial: {
      label: 'Free trial until {{date}}',
      title: 'Premium trial',
      detail:
        'Your trial is free until {{date}}. Cancel at least a day before then and you won’t be charged.',
    },
    active: {
      label: 'Premium, renews {{date}}',
      title: 'Premium',
      detail: 'Your subscription renews on {{date}}.',
    },
    cancelled: {
      label: 'Premium until {{date}}',
      title: 'Premium',
      detail: 'Your subscription won’t renew. You keep Premium until {{date}}.',
    },
    gracePeriod: {
      label: 'Payment needed by {{date}}',
      title: 'Payment needed',
      detail: 'The store couldn’t take your payment. Update your payment method by {{date}} to keep Premium.',
    },
    expired: {
      label: 'Premium ended {{date}}',
      title: 'Free plan',
      detail: 'Premium ended on {{date}}. Your streak, journal and certificates are all still here.',
    },
  },
  subscription: {
    title: 'Subscription',
    planAndStore: '{{plan}} · {{store}}',
    stores: { app_store: 'App Store', google_play: 'Google Play' },
    manage: 'Manage subscription',
    manageHint: 'Cancel, or change how you pay',
    manageError: 'That didn’t open. Look for Subscriptions in your app store.',
    restoreHint: 'Bring Premium to this account',
    restoring: 'Checking with your app store…',
    restored: 'Your subscription is restored.',
    footnote: 'Deleting the app or your account doesn’t cancel a subscription. Only your app store can.',
  },
  terms,
} as const;
