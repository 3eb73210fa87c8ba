export const milestones = {
  introduction: 'Once earned, a certificate is yours to keep.',
  titles: {
    day1: 'One steady day',
    day7: 'Seven steady days',
    day30: 'Thirty steady days',
    day60: 'Sixty steady days',
    day90: 'Ninety steady days',
    day180: '180 steady days',
    day365: 'One steady year',
  },
  remaining: '{{remainingDays}} to go',
  earnedCount: '{{awardCount}} times',
  earnedLabel: '{{name}}, earned {{details}}',
  lockedLabel: '{{name}}, locked, {{details}}',
  celebration: {
    message: 'Alhamdulillah. See your certificate.',
    dismiss: 'Dismiss milestone',
  },
  certificate: {
    title: 'Certificate',
    keptBy: 'kept by',
    earnedAgain: 'and again on {{date}}',
    earnedOften: '{{awardCount}} times in all, most recently on {{date}}',
    saveImage: 'Save image',
    savePdf: 'Save PDF',
    premium: 'Saving a copy is part of Premium.',
    exportError: 'The file couldn’t be made. Check that your phone has free space and try again.',
    locked: {
      title: 'Still ahead of you',
      message: 'This certificate opens when a streak reaches day {{days}}.',
    },
  },
} as const;
