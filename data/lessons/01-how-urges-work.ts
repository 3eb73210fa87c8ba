import type { Lesson } from '@/domain/programme/lesson';

export const howUrgesWorkLesson: Lesson = {
  id: 'how-urges-work',
  unit: 'preparation',
  title: 'How an urge works',
  summary: 'It rises, it peaks, and it passes without your help.',
  introduction:
    'An urge arrives with a prediction: this will keep growing until you give in. It is convincing because you have rarely stayed to check. Each time you acted, the feeling stopped, and the acting took the credit.',
  sections: [
    {
      heading: 'A loop you learned',
      paragraphs: [
        'Something sets it off: an hour, a mood, a picture you didn’t go looking for. Your body leans forward and your attention narrows. You act, and for a few minutes there is relief. The mind takes note of that relief and offers the same route sooner next time.',
        'That is all a habit is: a cue, a pull, an action and a payoff, repeated until it runs by itself. Women learn it and men learn it, married and single, people who pray at night and people who have stopped praying. It shows what you have practised. It does not show what you are worth.',
      ],
    },
    {
      heading: 'The part you haven’t seen',
      paragraphs: [
        'Left alone, an urge behaves more like a wave than a staircase. It climbs, holds for a while and falls back. It may come again the same evening, and that one falls back too. What keeps it high is feeding it: replaying an image, bargaining, opening an app only to look around.',
        'So you don’t need enough strength for the rest of your life. You need a way to spend the next ten minutes. Between the pull and the action there is a gap, and at first it is very small. Everything in these lessons is a way of widening it.',
        'A slow breath is the simplest place to start. It won’t delete the urge, and it doesn’t have to. It gives you something to do while the wave does what waves do.',
      ],
    },
  ],
  keyIdea: 'An urge is a feeling with a beginning and an end. It can’t move your hands.',
  sourceIds: { sunni: 'bukhari-6491', shia: 'kafi-2-1-191-7' },
  reflection:
    'Think of one time you felt the pull and didn’t follow it. Have you ever given that moment any weight?',
  exercise: {
    title: 'Learn the pause while it’s easy',
    steps: [
      'Recall your last urge. Where in your body did you notice it first?',
      'Breathe in for four, hold for four, out for four, hold for four. Do it three times.',
      'Decide now: at the next urge, you will look at the clock and give it ten minutes.',
    ],
  },
  link: { tool: 'box' },
};
