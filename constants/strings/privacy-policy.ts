export const privacyPolicy = {
  title: 'Your privacy',
  rowSubtitle: 'What we store, and who can read it',
  promiseTitle: 'Never sold. Never used for ads.',
  promise: 'Awwab has no ads and no trackers, and never asks for your real name.',
  stored: {
    title: 'What we store',
    points: [
      'Encrypted: your journal, triggers, notes, reasons, plans, companion chats, city and approximate location.',
      'Not encrypted: your alias, birth year, sex, madhhab and settings, streak dates, check-in scores, when you used SOS and the tools, lessons read, bookmarks, community activity and subscription status.',
      'Only a fingerprint of your email and recovery code. We can recognise them, but can’t read them back.',
    ],
  },
  readers: {
    title: 'Who can read it',
    points: [
      'We hold the encryption keys. That protects you if our database is stolen, but the people who run Awwab could read what you write, or be required to by law. It isn’t end-to-end encrypted.',
      'A partner sees your streak and your mood, urge and prayer scores. Never your alias, journal or chats.',
      'Other members see your posts, with your alias and day. Moderators see what is reported, and its author’s alias.',
    ],
  },
  transfers: {
    title: 'What leaves your phone',
    points: [
      'Your journey syncs to our server, which sees your internet address. Your location is first rounded to about 11 km.',
      'Companion messages go to an AI model that we host. They are never shown to other members.',
      'If you use an email, our mail provider handles it to deliver your code. Apple or Google handles any payment.',
      'Crash reports go to Google’s Crashlytics only if you turn them on. They hold the kind of error, where in the app it happened, your phone’s model and a random installation number. Never your words or alias.',
    ],
  },
  device: {
    title: 'On this phone',
    points: [
      'Your journey is encrypted here too, and left out of phone backups. Your PIN, drafts and trusted person’s details never leave it.',
      'Notifications, emails and file names never say what Awwab is for.',
      'The app lock protects this phone only. Someone who can read your email could sign in on another, so use a recovery code if you share an inbox.',
    ],
  },
  control: {
    title: 'You’re in control',
    points: [
      'In Settings you can export everything as one file, or delete your account. Both are free.',
      'Deleting closes your account at once and erases your records within 30 days. Your posts stay, with no alias and no link to you.',
    ],
  },
} as const;
