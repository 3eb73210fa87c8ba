import type { Lesson } from '@/domain/programme/lesson';

export const phoneAndBedroomLesson: Lesson = {
  id: 'phone-and-bedroom',
  unit: 'preparation',
  title: 'The phone and the bedroom',
  summary: 'A few steps of distance do what willpower can’t.',
  introduction:
    'A closed door, a bed, a tired mind and a screen within reach. If you set out to design the hardest possible test, it would look like this. Many of us sit it every night, and are then surprised by the result.',
  sections: [
    {
      heading: 'Distance is a kind of strength',
      paragraphs: [
        'Habits live on convenience. When the whole route takes four seconds and one thumb, it is over before the rest of you has been consulted. Add a cold floor and a walk down the hall, and there is time to wake up to what you are doing.',
        'People who seem to have great self-control are often just facing fewer contests. Arranging your room so that you needn’t be heroic is not an admission of weakness. It is the same good sense that keeps food off the desk while you fast.',
      ],
    },
    {
      heading: 'Give the phone its own bed',
      paragraphs: [
        'Choose a place outside your bedroom and leave the charger there for good. The tablet and the laptop go too. If you live in one room, or your phone isn’t private in a shared space, use the farthest shelf or a zipped bag. The rule is only that you can’t reach it lying down. If the bathroom is your difficult place, the same rule applies at that door.',
        'Your mind will object, and reasonably. I need the alarm for Fajr: a cheap clock will do, and an alarm across the room gets you up. Someone may need me: let calls from family ring aloud. It helps me unwind: ask yourself honestly how the last ten nights went.',
        'Your hand will still reach out for a few nights. Leave something there for it to find: a book, prayer beads, a glass of water.',
      ],
    },
  ],
  keyIdea: 'Change the room once, and you won’t have to win the same argument every night.',
  sourceIds: { sunni: 'abudawud-1551', shia: 'sahifa-17' },
  reflection: 'Could these be the words you say as you put the phone down tonight?',
  exercise: {
    title: 'Move the charger',
    steps: [
      'Choose where your phone will spend the night, out of reach from your bed.',
      'Move the charger there now, or as soon as you are home.',
      'Put one thing you like in the place where the phone used to lie.',
    ],
  },
  link: { feature: 'plans' },
};
