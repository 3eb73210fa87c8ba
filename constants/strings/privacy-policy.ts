export const privacyPolicy = {
  title: 'Your privacy',
  rowSubtitle: 'What we store, and who can read it',
  promiseTitle: 'Never sold. Never used for ads.',
  promise: 'Awwab has no ads and no trackers, and never asks for your real name.',
  stored: {
    title: 'What we store',
    points: [
      {
        label: 'Encrypted',
        text: 'Your journal, triggers, notes, reasons, plans, companion chats, city and approximate location, and a check for your PIN if you set one.',
      },
      {
        label: 'Not encrypted',
        text: 'Your alias, birth year, sex, madhhab, time zone and settings; streak dates and check-in scores; when you used SOS and the tools; lessons, bookmarks, community activity and subscription status.',
      },
      {
        label: 'Only as a fingerprint',
        text: 'Your email and recovery code. We can recognise them, but can’t read them back.',
      },
    ],
  },
  readers: {
    title: 'Who can read it',
    points: [
      {
        label: 'The people who run Awwab',
        text: 'We hold the encryption keys. They protect you if our database is stolen, but we could read what you write, or be required to by law.',
      },
      {
        label: 'Your partner',
        text: 'Your streak and your mood, urge and prayer scores. Never your alias, journal or chats.',
      },
      {
        label: 'Other members',
        text: 'Your posts, with your alias and day. Moderators also see reports, and the alias of whoever was reported.',
      },
    ],
  },
  transfers: {
    title: 'What leaves your phone',
    points: [
      {
        label: 'Your journey',
        text: 'It syncs to our server, which sees your internet address. Your location is first rounded to about 11 km.',
      },
      {
        label: 'Companion messages',
        text: 'They go to an AI model that we host, and are never shown to other members.',
      },
      {
        label: 'Email and payment',
        text: 'If you use an email, our mail provider handles it to deliver your code. Apple or Google handles any payment.',
      },
      {
        label: 'Crash reports, if you turn them on',
        text: 'Google’s Crashlytics gets the kind of error, where in the app it happened, details of your phone and a random installation number. Never your words or alias.',
      },
    ],
  },
  device: {
    title: 'On this phone',
    points: [
      {
        label: 'Encrypted here too',
        text: 'Your journey is left out of phone backups. Your drafts and trusted person’s details are never sent to us.',
      },
      { label: 'Discreet', text: 'Notifications, emails and file names never say what Awwab is for.' },
      {
        label: 'If you share an inbox',
        text: 'Turn on app lock. Signing in by email then needs your PIN too, on any phone. Without it, whoever reads your email could sign in.',
      },
    ],
  },
  control: {
    title: 'You’re in control',
    points: [
      { label: 'Export', text: 'Take everything with you as one file, from Settings, for free.' },
      {
        label: 'Delete',
        text: 'Your account closes at once, and your records are erased within 30 days. Your posts stay, with no alias and no link to you.',
      },
    ],
  },
} as const;
