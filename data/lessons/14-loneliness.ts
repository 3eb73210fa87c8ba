import type { Lesson } from '@/domain/programme/lesson';

export const lonelinessLesson: Lesson = {
  id: 'loneliness',
  unit: 'skills',
  title: 'You weren’t meant to do this alone',
  summary: 'Reaching out doesn’t have to mean telling everything.',
  introduction:
    'You can be lonely in a new city, in a full house or in a marriage. It is the sense that nobody quite knows you. A screen offers something that resembles closeness, with no risk of being turned down, and it leaves you more alone than it found you.',
  sections: [
    {
      heading: 'How the circle closes',
      paragraphs: [
        'A secret makes you hold back. You skip the gathering, leave the message unanswered, and discount every kindness with “if they knew”. The distance hurts, and the habit is there to soothe it.',
        'For women there is often a second wall. When the subject is raised at all, it is addressed to the brothers, and a sister can conclude that she is the only one. She is not. And many people, men and women, are waiting for marriage to solve it. Companionship is a real good, but habits tend to move house with us, and you need people now.',
      ],
    },
    {
      heading: 'Contact, not confession',
      paragraphs: [
        'You don’t have to disclose anything to be less alone. Ten minutes on the phone about nothing much can change an evening. So can taking your tea into the room where the family is. What helps most is whatever repeats: the same class, the same walk with a neighbour, the same row at the mosque. Friendship is mostly made of turning up.',
        'It is also worth having one person you can ring when it is hard. Choose someone steady, who keeps confidences and doesn’t enjoy other people’s faults. How much you tell them is up to you. “Some evenings are difficult for me. Can I call you when they are?” is enough.',
        'You may feel you would be a burden. Think how you would feel if a friend trusted you with that same sentence.',
      ],
    },
  ],
  keyIdea: 'When the pull is really a wish for company, answer it with a person.',
  sourceIds: { sunni: 'abudawud-4918', shia: 'kafi-2-1-72-8' },
  reflection: 'Who has been that kind of presence for you? Who might need you to be it for them?',
  exercise: {
    title: 'Send one message',
    steps: [
      'Think of someone you feel more like yourself with.',
      'Send them a salam and a real question, today.',
      'If they are someone you could ring on a hard night, save them as your trusted person for SOS.',
    ],
  },
  link: { feature: 'trustedPerson' },
};
