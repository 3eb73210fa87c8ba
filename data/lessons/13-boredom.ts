import type { Lesson } from '@/domain/programme/lesson';

export const boredomLesson: Lesson = {
  id: 'boredom',
  unit: 'skills',
  title: 'The empty hour',
  summary: 'Have something ready before there is nothing to do.',
  introduction:
    'Not every slip has a sad story behind it. Sometimes it is a Sunday afternoon, nothing is wrong, nothing is happening, and your thumb has started walking a road it knows.',
  sections: [
    {
      heading: 'What boredom is asking for',
      paragraphs: [
        'Boredom is the wish to be absorbed in something, with nothing to hand. A feed answers it instantly and never quite satisfies it, so you look for something a little stronger, and then a little stronger again. For many people, aimless scrolling isn’t an alternative to the habit. It is the first ten minutes of it.',
        'When you stop, you get hours back, and at first they can feel flat. A book or a walk is quiet next to endless novelty. Don’t conclude that ordinary life has nothing for you. Tea without sugar tastes of nothing for a while, and then it tastes of tea.',
      ],
    },
    {
      heading: 'Make the good thing the easy thing',
      paragraphs: [
        'A bored mind is poor at having ideas, and it turns down whatever you suggest. So write the menu beforehand. Have one thing that takes two minutes, one that takes twenty, and one that gets you out of the house. Favour what uses your hands or involves another person: cooking, mending, lifting, drawing, ringing your grandmother. It doesn’t all have to be improving. Plain enjoyment counts.',
        'Then lay it out where you will trip over it, with the shoes by the door and the book open on the chair. And don’t wait to feel like it. Interest usually turns up about five minutes after you start.',
        'Now and then, leave a gap unfilled. Stand in the queue with your phone in your pocket. It is useful to find out that nothing happens.',
      ],
    },
  ],
  keyIdea: 'Free time goes to whatever is easiest. Decide in advance what that will be.',
  sourceIds: { sunni: 'bukhari-6412', shia: 'kafi-2-1-65-3' },
  reflection: 'What have you been saying you would do, if only you had the time?',
  exercise: {
    title: 'Write a menu of three',
    steps: [
      'Find the emptiest stretch in your coming week.',
      'Choose a two-minute, a twenty-minute and an out-of-the-house thing you would really enjoy.',
      'Set out what one of them needs, and add it to your plan for when you are bored.',
    ],
  },
  link: { feature: 'plans' },
};
