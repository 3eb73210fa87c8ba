import type { Lesson } from '@/domain/programme/lesson';

export const ifThenPlansLesson: Lesson = {
  id: 'if-then-plans',
  unit: 'preparation',
  title: 'Decide before the moment',
  summary: 'One sentence, written now, for a time when thinking is hard.',
  introduction:
    'The person who makes resolutions is rested, sorry and sure. The person who has to keep them is tired, alone and half persuaded already. It isn’t fair to leave all the thinking to the second one.',
  sections: [
    {
      heading: 'Give the moment a script',
      paragraphs: [
        'An if-then plan joins one situation to one action. If I’m still awake at midnight, then I put my phone in the kitchen. If everyone leaves the house, then I take my work to the library. You choose once, in daylight. When the situation comes there is nothing to debate, only something to do.',
        'This matters because debate is where the habit wins. It has an answer to every argument, and it only needs you to stay seated while you have one.',
      ],
    },
    {
      heading: 'What makes a plan hold',
      paragraphs: [
        'Make the “if” something you would recognise at once, and put it early in the chain. “If I’m tempted” is too vague and too late. “If I pick up my phone in bed” is a moment you can’t miss.',
        'Make the “then” something you do, not something you avoid. “Then I won’t look” leaves you in the same place, thinking about looking. Choose an action that moves your body, starts within a minute, and is possible on your worst day. Making wudu is a plan. An hour of recitation at two in the morning is a wish.',
        'Begin with one or two. And when a plan doesn’t hold, treat it as you would a key that sticks. Perhaps the cue came too late, or the action was too large. File it down and try it again.',
      ],
    },
  ],
  keyIdea: 'Choose your response while you are calm, so that the hard moment only has to follow it.',
  sourceIds: { sunni: 'quran-7-200', shia: 'quran-7-200' },
  reflection: 'What would you like your very first move to be, the next time the pull comes?',
  exercise: {
    title: 'Write your first plan',
    steps: [
      'Choose the one situation that catches you most often.',
      'Pair it with an action you could start in under a minute.',
      'Close your eyes and run it through once: the room, the cue, and you standing up.',
    ],
  },
  link: { feature: 'plans' },
};
