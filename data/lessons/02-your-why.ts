import type { Lesson } from '@/domain/programme/lesson';

export const yourWhyLesson: Lesson = {
  id: 'your-why',
  unit: 'preparation',
  title: 'Know your why',
  summary: 'Stopping is easier when it’s on the way to something.',
  introduction:
    '“Never again” is a promise about what won’t happen. It gives you nothing to do on a Tuesday afternoon, and it keeps your eyes fixed on the very thing you are leaving. A reason that lasts has to point at something you want.',
  sections: [
    {
      heading: 'Goals end, values don’t',
      paragraphs: [
        'Ninety days is a goal. You reach it or you don’t, and one night can undo the count. Being honest, being present with the people you love, standing in prayer with nothing to hide: these are values. They work like the qibla. However far you have wandered, you can turn and face it from exactly where you are.',
        'To find yours, look at what hurts. If the worst part is the secrecy, you care about being the same person in private and in public. If it is the lost mornings, you care about your work, your study or your Fajr. The pain marks the place where something matters to you.',
      ],
    },
    {
      heading: 'Make it your own',
      paragraphs: [
        'A borrowed reason goes quiet at one in the morning. So does a cruel one. “So that I stop hating myself” only reminds you of the hatred, at the moment when you most want to escape it.',
        'Try for something you could picture. “I want to listen to my daughter without my mind being elsewhere.” “I want to hand anyone my phone without my stomach turning.” “I want to come to Allah out of love, and not only to apologise.” It needn’t sound noble. It needs to be true.',
        'Then notice that you can act on it today, on day zero as much as on day ninety. You don’t have to finish quitting before you begin living that way.',
      ],
    },
  ],
  keyIdea: 'You are not only leaving something. You are walking towards something, and you can name it.',
  sourceIds: { sunni: 'quran-29-69', shia: 'quran-29-69' },
  reflection: 'If this struggle were behind you, what would you do with the room it left?',
  exercise: {
    title: 'Write one true sentence',
    steps: [
      'Name the thing this habit costs you that you miss most.',
      'Turn it round into a sentence that begins “I want to”. Save it as your why, and SOS will show it to you.',
      'Do one five-minute thing today that this sentence would do.',
    ],
  },
  link: { feature: 'why' },
};
