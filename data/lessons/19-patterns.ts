import type { Lesson } from '@/domain/programme/lesson';

export const patternsLesson: Lesson = {
  id: 'patterns',
  unit: 'maintenance',
  title: 'Learn your own weather',
  summary: 'A few honest records know more than your memory does.',
  introduction:
    'Ask someone on a bad night how it has been going and they will say, “It’s always like this.” Memory takes on the colour of the present mood. It keeps the three hard evenings and loses the eighteen quiet ones.',
  sections: [
    {
      heading: 'From always to sometimes',
      paragraphs: [
        'A record is fairer. It may show that what felt constant is mostly two nights of the week, or the hour after a certain shift, or the days around a family visit. “I have no self-control” can’t be solved. “Thursdays after eleven are hard” nearly solves itself.',
        'This is what your check-ins are for. Awwab sets them beside the times you opened SOS or logged a slip, and looks for hours, days and triggers that stand out. It does this on your phone, and it says nothing until there is enough to go on. Check in on the easy days too, or the picture will be all storms.',
      ],
    },
    {
      heading: 'Read it like a forecast',
      paragraphs: [
        'A pattern tells you when, not why. If your hard moments come late at night, the cause might be tiredness, or solitude, or simply that this is when you are free. You know your life, and a chart doesn’t. Nor is it a sentence passed on you. A forecast of rain is only a reason to take a coat.',
        'So run a small experiment. Change one thing about the difficult time, keep it up for a week, and look again. Once a week is often enough. Watching the numbers daily turns into one more thing to be anxious about.',
        'And look for the kinds of progress that a streak can’t show: urges a point lower, help reached for sooner, a quicker return. Opening SOS more often may simply mean that you have started using it.',
      ],
    },
  ],
  keyIdea: 'Be curious about your hard moments. What you can predict, you can prepare for.',
  sourceIds: { sunni: 'quran-13-11', shia: 'quran-13-11' },
  reflection: 'What is one small thing, within your own reach, that you already suspect needs to change?',
  exercise: {
    title: 'Guess, then look',
    steps: [
      'Guess your hardest time of day and your most frequent trigger.',
      'Compare your guess with your patterns. If there is too little to show yet, check in daily this week.',
      'Choose one thing to do differently at that time for the next seven days.',
    ],
  },
  link: { feature: 'patterns' },
};
