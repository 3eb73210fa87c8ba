import type { Lesson } from '@/domain/programme/lesson';

export const acceptanceLesson: Lesson = {
  id: 'acceptance',
  unit: 'skills',
  title: 'Make room for the feeling',
  summary: 'You can stop fighting an urge without obeying it.',
  introduction:
    'Hold a ball under water and it takes both hands and all your attention. The moment you tire, it bursts up. Let it float beside you and it is still there, sometimes bumping against you, but your hands are free.',
  sections: [
    {
      heading: 'A third option',
      paragraphs: [
        'Most of us know two responses to an urge: give in, or clamp down. They look like opposites, yet they share a belief, that this feeling is unbearable and has to go now. Clamping down also means checking constantly whether it has gone, which keeps it at the centre of your mind.',
        'Acceptance is the third response. You let the feeling be in your body, and you don’t do what it says. This is not approving of the act, or resigning yourself to it. You accept the sensation and decline the suggestion.',
      ],
    },
    {
      heading: 'You already know how',
      paragraphs: [
        'If you have fasted, you have done this for days on end. Thirst comes in the afternoon. You don’t panic, or take it as proof that you are a bad Muslim, or try to force yourself not to be thirsty. You think, there it is, and you carry on with the water in plain sight. An hour later you notice that it faded while you were busy.',
        'Bring the same manner to an urge. Turn from the pictures in your head to the plain facts in your body: heat, tightness, a restlessness in the hands. Looked at directly, it is uncomfortable, and it is smaller than its reputation.',
        'One caution. If you do this in order to make the urge leave, you are holding the ball down again. Sometimes it will stay a while. It has gone well if you were free to choose what you did.',
      ],
    },
  ],
  keyIdea: 'The feeling is allowed to be here. It just isn’t in charge.',
  sourceIds: { sunni: 'bukhari-1469', shia: 'kafi-2-1-47-6' },
  reflection: 'Where in your life do you already carry discomfort calmly, because something matters more?',
  exercise: {
    title: 'Sit with it for a minute',
    steps: [
      'Find any small discomfort you have now: an itch, some tension, the wish to check your phone.',
      'Notice where it begins and ends. Breathe, and do nothing about it for five breaths.',
      'Say to yourself, “There is room for this.” See whether it moved, grew or faded.',
    ],
  },
  link: { tool: 'surf' },
};
