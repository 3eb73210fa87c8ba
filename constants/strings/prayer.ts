export const prayer = {
  channels: { prayers: 'Prayer times', general: 'Other reminders' },
} as const;
