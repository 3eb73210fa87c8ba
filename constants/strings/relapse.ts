export const relapse = {
  title: 'Begin again?',
  message: 'Your count restarts. What you built stays.',
  cleanDays_one: 'clean day',
  cleanDays_other: 'clean days',
  bestStreak: 'best streak',
  certificates_one: 'certificate',
  certificates_other: 'certificates',
  when: 'When',
  tooEarly: 'Choose a time after your first day, {{date}}.',
  note: 'What led up to it? (optional)',
  confirm: 'Start a new streak',
  logged: {
    title: 'You came back',
    message: 'That took honesty. Here are words to begin with.',
    undo: 'Undo, I logged this by mistake',
    undone: 'Your streak is back as it was.',
  },
} as const;
