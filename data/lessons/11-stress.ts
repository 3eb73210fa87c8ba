import type { Lesson } from '@/domain/programme/lesson';

export const stressLesson: Lesson = {
  id: 'stress',
  unit: 'skills',
  title: 'When the day was too much',
  summary: 'Ask what the urge is offering to take away.',
  introduction:
    'Often it has very little to do with desire. There is a deadline you can’t face, or an argument still ringing in your ears, or a whole day of being patient with everyone. What you want is to be nobody, nowhere, for twenty minutes.',
  sections: [
    {
      heading: 'It has been doing a job',
      paragraphs: [
        'It is worth admitting that the habit works, briefly. It switches everything off. Then the deadline is still there and nearer, the argument is unmended, and there is a new weight on top. That weight is more stress, and you know where stress leads.',
        'If you take the habit away and put nothing in its place, the job is left vacant, and the old applicant keeps calling. So ask what it has been doing for you. Quieting worry? Draining anger? Marking the end of work? Each of those is a fair need, and each has a better answer.',
      ],
    },
    {
      heading: 'Name it, then answer it',
      paragraphs: [
        '“I feel bad” gives you nothing to work with. “I’m afraid I’ll fail this exam” or “I’m hurt that she said that in front of everyone” tells you what would help. Fear often eases when you do the first two minutes of the thing you are avoiding. Anger wants a brisk walk. Sadness wants company, or tears. Exhaustion wants bed.',
        'Start with the body, because it is hard to be wise with your jaw clenched. Drop your shoulders and slow your breath. Then say what is wrong in plain words, on paper or in dua, in whichever language you feel things in.',
        'None of this acts as fast as the old way. It is a gentler relief, and it sends no bill in the morning.',
      ],
    },
  ],
  keyIdea: 'Under many urges is an ordinary need. Meet the need, and the urge has less to offer.',
  sourceIds: { sunni: 'bukhari-6369', shia: 'kafi-2-2-60-5' },
  reflection: 'Which of today’s worries have you been carrying without once putting it into words?',
  exercise: {
    title: 'Look underneath',
    steps: [
      'Take three slow breaths and let your shoulders fall.',
      'Finish this sentence as exactly as you can: “Right now I feel…, because…”',
      'Choose one small thing that answers that feeling, and do it before the evening.',
    ],
  },
  link: { tool: 'box' },
};
