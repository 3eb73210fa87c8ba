import type { Lesson } from '@/domain/programme/lesson';

export const keepGoingLesson: Lesson = {
  id: 'keep-going',
  unit: 'maintenance',
  title: 'Small and steady',
  summary: 'Keep the few things that work, especially when it’s going well.',
  introduction:
    'There will probably be no morning on which you wake up finished. It is quieter than that. One day you notice that you haven’t thought about it since last week, and that you have been busy with other things.',
  sections: [
    {
      heading: 'The risk in good times',
      paragraphs: [
        'Long streaks seldom end in a great storm. More often things are going well, so the phone drifts back to the bedside. The check-ins stop. An app is reinstalled. Then comes a thought that sounds like confidence: I’m past this now, I could look and be fine.',
        'Feeling better is evidence that your arrangements work, which is a reason to keep them. Take extra care when life changes shape: travel, exams, illness, a new baby, the weeks after Ramadan. And if an old urge turns up after months, you haven’t gone back to the start. A path you no longer use stays visible for a long while. You know what to do with a wave.',
      ],
    },
    {
      heading: 'Keep a little, for a long time',
      paragraphs: [
        'You won’t hold on to twenty-one lessons, and you don’t need to. Two or three of them were about you. Take one arrangement that protects you, one skill for the hard moment and one person, and make each small enough to survive your worst week.',
        'Then give most of your attention to what all this was for. Go back to your why, and see whether it has grown. The aim was never to become someone who is very good at not doing something. It was to be free for your prayer, your work and the people in front of you.',
        'Whatever happens next, you know the way back, and you can take it as many times as you need.',
      ],
    },
  ],
  keyIdea: 'A little that you keep doing will carry you further than a great effort that you drop.',
  sourceIds: { sunni: 'bukhari-6464', shia: 'kafi-2-1-41-2' },
  reflection: 'Which small thing could you still imagine doing a year from now?',
  exercise: {
    title: 'Choose your three',
    steps: [
      'Name one arrangement, one skill and one person that you will keep.',
      'Name the first sign that would tell you that you are drifting.',
      'Pick a time each week, perhaps on Friday, to look at your week and your plan.',
    ],
  },
  link: { feature: 'checkIn' },
};
