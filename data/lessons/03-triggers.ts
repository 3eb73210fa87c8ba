import type { Lesson } from '@/domain/programme/lesson';

export const triggersLesson: Lesson = {
  id: 'triggers',
  unit: 'preparation',
  title: 'Find the first link',
  summary: 'What feels sudden usually began hours earlier.',
  introduction:
    '“It came out of nowhere” is how it feels. But run the evening backwards and there is nearly always a trail: the search, and before that the scrolling, and before that the closed door, and before that a remark at dinner that you told yourself didn’t matter.',
  sections: [
    {
      heading: 'Outside and inside',
      paragraphs: [
        'Some triggers are around you: a time, a room, an empty house, a particular app, a series or a story that goes a little further each chapter. Others are within you: tiredness, worry, rejection, anger. Even good news can be one, when the mind says you have earned a reward. Some women notice that certain days of the month are harder.',
        'One trigger alone is often manageable. It is the combination that catches people: tired and alone, or hurt and holding a phone. Most of us have only two or three such combinations, and we meet them again and again.',
      ],
    },
    {
      heading: 'Small decisions that look innocent',
      paragraphs: [
        'Between the trigger and the act lies a chain of choices, each easy to defend. I’ll stay up a bit. I’ll take the phone with me. I’ll just see what that account has posted. None of them is the thing itself, which is exactly why they get through.',
        'People tend to make their stand at the last link, where the pull is strongest, and then conclude that they have no willpower. The same person could have broken the first link with almost no effort. Going to bed at eleven is a much smaller task than closing a tab at one.',
        'Look at your own chain the way you would look at a map, without a verdict. You are finding out where the turning is.',
      ],
    },
  ],
  keyIdea: 'The earlier you notice the chain, the less strength it takes to step out of it.',
  sourceIds: { sunni: 'quran-7-201', shia: 'quran-7-201' },
  reflection: 'What is the earliest sign, for you, that an evening is starting to turn?',
  exercise: {
    title: 'Rewind one evening',
    steps: [
      'Pick your last hard moment. Leave out what you saw, and recall only where you were and when.',
      'Ask “and just before that?” three times.',
      'Name that first link in a word or two, and add it as a trigger in your check-in whenever it shows up.',
    ],
  },
  link: { feature: 'checkIn' },
};
