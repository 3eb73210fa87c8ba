import type { Lesson } from '@/domain/programme/lesson';

export const guiltAndShameLesson: Lesson = {
  id: 'guilt-and-shame',
  unit: 'maintenance',
  title: 'Guilt is not shame',
  summary: 'One points to the way back. The other says there isn’t one.',
  introduction:
    'Two voices can speak after a slip, and they are easy to confuse. One says, “I did something that goes against what I believe.” The other says, “This is what I really am.” The first is guilt. The second is shame.',
  sections: [
    {
      heading: 'Tell them apart by where they lead',
      paragraphs: [
        'Guilt is about an act, so it has edges, and it suggests a next step. It hurts because your values are alive. Once you have turned back and changed something, it has done its work and can go.',
        'Shame is about your whole self, so there is nothing to mend, only someone to hide. It tells you that you are a hypocrite for praying, that you have no business among good people, that nobody could want to marry you. It leaves you alone and in pain, which is precisely where the habit does its best trade.',
        'This is not haya, the modesty that makes a person careful and draws them nearer to Allah. A simple test is direction. If a feeling is moving you away from prayer and from people, don’t mistake it for piety.',
      ],
    },
    {
      heading: 'Harshness hasn’t worked',
      paragraphs: [
        'You may fear that if you stop punishing yourself you will stop caring. But if contempt could cure this, it would have done so by now. Think of the teacher you learned most from. They probably took your mistakes seriously and never doubted that you could do better.',
        'Speak to yourself like that. Say what happened, accurately, with no names attached. Some communities load far more disgrace on a woman than on a man for the same act. That extra weight came from people, and you may put it down.',
      ],
    },
  ],
  keyIdea: 'What you did is something to put right. It is not the whole of who you are.',
  sourceIds: { sunni: 'quran-39-53', shia: 'quran-39-53' },
  reflection: 'Read it once more, slowly. Have you been treating yourself as the one exception?',
  exercise: {
    title: 'Say it as you would to a friend',
    steps: [
      'Recall the harshest thing you tell yourself after a slip.',
      'Imagine a younger brother or sister saying it about themselves. What would you answer?',
      'Put it in this form: “I did…, I care about…, and my next step is…”',
    ],
  },
  link: { tool: 'distance' },
};
