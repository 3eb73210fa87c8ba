import type { Lesson } from '@/domain/programme/lesson';

export const therapistLesson: Lesson = {
  id: 'therapist',
  unit: 'maintenance',
  title: 'When to ask for more help',
  summary: 'Seeing a therapist is one of the means, like any other.',
  introduction:
    'An app can teach skills and keep you company. It can’t listen to your history, notice what you leave out, or tell you what else may be going on. Some things need a trained person, and needing one says nothing against your faith.',
  sections: [
    {
      heading: 'Signs that it is time',
      paragraphs: [
        'Consider it if you have tried steadily for months and little has shifted. Or if the habit is costing you work, study, money or your marriage, or is moving towards things that alarm you. Go, too, if something lies beneath it: low mood that won’t lift, constant anxiety, doubts and rituals that eat up hours, or something that was done to you. That last one was not your fault.',
        'You don’t have to be at your worst to qualify. But if you are thinking of ending your life, or fear you may harm yourself or someone else, don’t wait for an appointment. Call your local emergency number now.',
      ],
    },
    {
      heading: 'Finding the right person',
      paragraphs: [
        'A family doctor or a student counselling service is a good first door. Look for someone licensed or registered, with experience of compulsive behaviour. These lessons are based on two approaches, CBT and ACT, which you can ask for by name. You may ask for a woman or a man, or to meet online.',
        'They needn’t be Muslim, but they should respect your values and your goal. Ask at the start what stays confidential and what the exceptions are. If they shame you, or promise a cure, try someone else. An imam or a teacher can guide you in religion, which is a different job, and you can have both.',
        'The first sentence is the hardest part, and they will have heard it many times, from women and from men.',
      ],
    },
  ],
  keyIdea: 'Asking for skilled help is part of the effort, not the end of it.',
  sourceIds: { sunni: 'muslim-2664', shia: 'quran-20-25-26' },
  reflection: 'If someone you loved were carrying this, at what point would you want them to get help?',
  exercise: {
    title: 'Get the first sentence ready',
    steps: [
      'Ask yourself honestly whether any of the signs in this lesson is true of you.',
      'Try saying: “There’s a habit I haven’t been able to stop, and I’d like help with it.”',
      'If a sign was true, find one name or service today, and choose a day to contact them.',
    ],
  },
  link: { feature: 'crisisHelp' },
};
