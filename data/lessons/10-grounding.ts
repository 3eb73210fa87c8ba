import type { Lesson } from '@/domain/programme/lesson';

export const groundingLesson: Lesson = {
  id: 'grounding',
  unit: 'skills',
  title: 'Come back to the room',
  summary: 'Your senses are the quickest way out of autopilot.',
  introduction:
    'People often describe it as a kind of trance. The room fades, time goes missing, and the world shrinks to a lit rectangle. Afterwards everything comes back at once: the cold, the clock, the sound of someone turning over next door.',
  sections: [
    {
      heading: 'The tunnel',
      paragraphs: [
        'A strong urge narrows attention. Your reasons haven’t gone anywhere, but they are outside the beam, along with tomorrow morning and everyone you love. This is why you can mean a promise completely at noon and seem not to have heard of it at midnight.',
        'You can’t easily think your way out, because thinking is what has been taken over. Your senses, though, are still reporting from the real room. A fantasy is always somewhere else. The floor under your feet is only ever here.',
      ],
    },
    {
      heading: 'Widen the beam',
      paragraphs: [
        'Grounding means paying deliberate attention to what is physically around you. Lift your eyes from the screen. Sit up, put both feet down and turn on a light. Then name what you find, slowly and exactly. Not just “a door”, but “a white door, with a chip near the handle”. The detail is what does the work.',
        'This is different from running away from the urge. It remains one of the things you can notice, beside the hum of the fridge and the weight of your sleeve. It has simply stopped being the only thing.',
        'You have a place to practise already. Wudu is water on the hands, the face and the arms, in a set order, and most of us do it while thinking about something else. Once a day, be there for it. A skill rehearsed in calm moments is easier to find in hard ones.',
      ],
    },
  ],
  keyIdea: 'When the world shrinks to a screen, make it bigger again, one real thing at a time.',
  sourceIds: { sunni: 'quran-16-78', shia: 'quran-16-78' },
  reflection: 'What is one thing you can see or hear right now that you would miss if it were gone?',
  exercise: {
    title: 'Arrive where you are',
    steps: [
      'Look up and name five things you can see, each with one detail.',
      'Name four you can feel, three you can hear, two you can smell and one you can taste.',
      'At your next wudu, follow the temperature of the water from start to finish.',
    ],
  },
  link: { tool: 'grounding' },
};
