export const journey = {
  title: 'Your journey',
  since: 'Since {{date}}',
  sections: { progress: 'Progress', journal: 'Journal', milestones: 'Milestones' },
  stats: {
    sosCompleted: 'SOS completed',
    exercises_one: 'exercise completed',
    exercises_other: 'exercises completed',
  },
  recent: {
    title: '{{cleanDayCount}} of the last {{dayCount}} days',
    message: 'Every clean day counts, in any streak.',
  },
  calendar: {
    previous: 'Previous month',
    next: 'Next month',
    clean: 'Clean',
    relapse: 'Began again',
    checkedIn: 'Checked in',
  },
  pastStreaks: {
    title: 'Past streaks',
    period: '{{start}} to {{end}}',
    hint: 'Opens this slip to correct or remove it',
    empty: { title: 'No past streaks', message: 'You’re on your first one. Keep going.' },
  },
  correction: {
    title: 'Correct this slip',
    message: 'Change when it happened, or what you noted. Your certificates stay.',
    remove: 'Remove this slip',
    removeTitle: 'Remove this slip?',
    removeMessage: 'The streaks before and after it become one, and its note is deleted.',
    removeConfirm: 'Remove',
    removed: 'The two streaks are one again.',
    missing: { title: 'This slip was removed', message: 'Go back to see your streaks.' },
  },
} as const;
