export const home = {
  greeting: 'As-salamu alaykum',
  settings: 'Settings',
  streakLabel: 'Current streak: {{days}}, {{hours}}',
  streakUnit_one: 'day, {{hours}}',
  streakUnit_other: 'days, {{hours}}',
  nextMilestone_one: '{{count}} day to day {{days}}',
  nextMilestone_other: '{{count}} days to day {{days}}',
  firstMilestone: 'On the way to day 1',
  allMilestones: 'Over a year',
  relapse: 'I slipped',
  sosSubtitle: 'Feeling an urge? Start here.',
} as const;
