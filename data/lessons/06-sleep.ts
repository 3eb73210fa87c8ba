import type { Lesson } from '@/domain/programme/lesson';

export const sleepLesson: Lesson = {
  id: 'sleep',
  unit: 'preparation',
  title: 'Guard your sleep',
  summary: 'Some battles are best won by being asleep for them.',
  introduction:
    'Notice how different the same thought sounds at ten in the morning and at one at night. By day it is easy to wave away. At night it seems reasonable, even inevitable. Your beliefs haven’t changed in those hours. You are just tired.',
  sections: [
    {
      heading: 'The hour that belongs to you',
      paragraphs: [
        'Many people stay up because it is the only time nobody wants anything from them. After the job, the children or the parents, the quiet feels owed. That need is real. But the late hour pays it badly, and it borrows from tomorrow: a missed Fajr, a heavy morning, and another evening with nothing left in reserve.',
        'Try taking your own time earlier, on purpose, even twenty minutes. Then give the day a clear ending, the same few things in the same order. Phone away, wudu, low light, a few words of remembrance. Where summer nights are short or you work shifts, keep the order even if the hour moves, and rest in the day when you can.',
      ],
    },
    {
      heading: '“I can’t sleep without it”',
      paragraphs: [
        'If the habit has been your way of dropping off, the first nights without it may be restless. That is what changing a routine feels like, and it doesn’t mean you need the old one. A poor night is unpleasant, and you have got through many.',
        'Don’t lie there wrestling. If you have been awake for what feels like twenty minutes, get up, leave the phone where it is, and sit somewhere dim with something dull to read. Go back when your eyes are heavy. If bad nights go on for weeks, that is worth taking to a doctor.',
      ],
    },
  ],
  keyIdea: 'Tiredness is not a flaw in your character. It is a limit, and you can plan around it.',
  sourceIds: { sunni: 'quran-4-28', shia: 'quran-4-28' },
  reflection: 'What would change if you treated your need for rest as part of how you were made?',
  exercise: {
    title: 'Give tonight an ending',
    steps: [
      'Count back from when you must wake, and choose a time for lights out.',
      'Pick three small things to do before it, always in the same order.',
      'Once you are lying down, take ten slow breaths, with a short dhikr on each breath out.',
    ],
  },
  link: { tool: 'box' },
};
