import type { Lesson } from '@/domain/programme/lesson';

export const defusionLesson: Lesson = {
  id: 'defusion',
  unit: 'skills',
  title: 'A thought is not an order',
  summary: 'Hear what your mind says from one step back.',
  introduction:
    'Just once more. You’ve done so well, you deserve it. You’ll give in eventually, so get it over with. You can repent afterwards. If these sound familiar, it is because the mind has only a handful of lines, and it uses nearly the same ones on everyone.',
  sections: [
    {
      heading: 'Why arguing doesn’t work',
      paragraphs: [
        'When you are caught up in a thought, you don’t experience it as a thought. It simply seems to be how things are. “I can’t stand this” feels like a measurement, when it is only a sentence.',
        'The natural response is to argue back. But this is like debating with a salesman on your doorstep. He doesn’t mind losing a point, so long as the door stays open. You needn’t prove him wrong in order not to buy.',
      ],
    },
    {
      heading: 'Step back instead',
      paragraphs: [
        'Therapists call the skill defusion: coming unstuck from a thought, so that you look at it rather than through it. Take “I need this.” Now try “I’m having the thought that I need this.” Then, “I notice I’m having the thought that I need this.” The words are all still there, but now there is also someone noticing them, and that someone can choose.',
        'It helps to give your regulars a name. Here is the Last Time story. Here is the Already Ruined story, right on schedule. Be dry about it, not angry. Then ask a better question than whether it is true: if I do what this thought says, where will I be in an hour?',
        'The thought may go on talking. Let it, as you would a radio in another room, and give your hands something else to do.',
      ],
    },
  ],
  keyIdea: 'You can have a thought, know it well, and still not do what it says.',
  sourceIds: { sunni: 'quran-50-16', shia: 'quran-50-16' },
  reflection: 'None of your thoughts is news to Allah. What is it like not to have to hide them?',
  exercise: {
    title: 'Name your regular',
    steps: [
      'Pick the sentence your mind uses most often just before a slip.',
      'Say it slowly, starting with “I notice I’m having the thought that”.',
      'Now think “I can’t lift my hand”, and lift it while you think it.',
    ],
  },
  link: { tool: 'distance' },
};
