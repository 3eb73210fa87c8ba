const CRISIS_ADVICE = 'Distress breaks no rule, and a ban would cut them off from support.';

export const moderation = {
  title: 'Moderation',
  summary: 'Reports, bans and history',
  sections: { queue: 'Queue', bans: 'Bans', actions: 'History' },
  empty: {
    queue: { title: 'Nothing to review', message: 'New reports appear here. Pull down to check again.' },
    bans: { title: 'Nobody is banned', message: 'Bans appear here, where they can be lifted.' },
    actions: { title: 'No actions yet', message: 'Every moderator’s decision is recorded here.' },
  },
  case: {
    post: 'Post · Day {{day}} · {{time}}',
    partner: 'Reported as a partner',
    encouragements_one: 'Sent {{count}} preset message in the last 30 days. Partners can’t write their own.',
    encouragements_other:
      'Sent {{count}} preset messages in the last 30 days. Partners can’t write their own.',
    crisis: 'Possible risk of self-harm',
    detectedCrisisAdvice: `They were shown crisis guidance when they posted. ${CRISIS_ADVICE}`,
    reportedCrisisAdvice: `Members are anonymous, so you can’t contact them. ${CRISIS_ADVICE}`,
    hidden: 'Hidden until reviewed',
    deleted: 'Deleted by its author',
    banned: 'Already banned',
    automatic: 'Flagged automatically',
    deletedReporter: 'Deleted account',
    accountAge_zero: 'Account under a day old',
    accountAge_one: 'Account {{count}} day old',
    accountAge_other: 'Account {{count}} days old',
  },
  actions: {
    dismiss: {
      label: 'Dismiss',
      title: 'Dismiss these reports?',
      message: 'A hidden post returns to the feed. Only three new reporters can hide it again.',
      message_user: 'The member keeps their access. The partnership stays ended.',
      confirm: 'Dismiss reports',
      done: 'Reports dismissed',
    },
    hide: {
      label: 'Hide',
      title: 'Hide this post?',
      message: 'It leaves every feed for good. The author keeps their access.',
      confirm: 'Hide post',
      done: 'Post hidden',
    },
    ban: {
      label: 'Ban',
      title: 'Ban this member?',
      message:
        'Posts by {{alias}} are hidden, and their partnership and community access end now. SOS, their streak and their journal keep working.',
      confirm: 'Ban member',
      done: 'Member banned',
    },
    lift_ban: {
      title: 'Lift this ban?',
      message: '{{alias}} gets their access back, and every post except those that a moderator hid.',
      confirm: 'Lift ban',
      done: 'Ban lifted',
    },
  },
  record: {
    byModerator: '{{action}} by {{moderator}}',
    lift: 'Lift the ban',
    liftAlias: 'Lift the ban on {{alias}}',
  },
} as const;
