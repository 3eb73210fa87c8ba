import type { Lesson } from '@/domain/programme/lesson';

export const tawbahLesson: Lesson = {
  id: 'tawbah',
  unit: 'maintenance',
  title: 'Tawbah is turning back',
  summary: 'You don’t have to feel worthy before you return.',
  introduction:
    'The hardest repentance isn’t the first. It is the fortieth, for the same thing, when you can hear your earlier promises as you speak. Many people stop at that point. They haven’t stopped believing. They are embarrassed to ask again.',
  sections: [
    {
      heading: 'A movement, not a mood',
      paragraphs: [
        'The word tawbah means returning. Teachers commonly describe it in a few plain parts: you stop, you regret it, you ask forgiveness, you intend not to go back, and you put right any wrong done to someone else. For the details in your own school, ask a scholar. Notice, though, what that description leaves out. There is no waiting period, and no quota of self-hatred.',
        'The mind proposes a delay anyway: get a few good days behind you first, and then come back presentable. But those days of keeping your distance are the very ones in which another slip is likeliest. Nobody waits to be clean before they wash.',
      ],
    },
    {
      heading: '“But what if I do it again?”',
      paragraphs: [
        'An intention is not a forecast. You can mean something with your whole heart and know that you are weak. What you are able to offer is today’s direction, honestly, and a request for help with the rest.',
        'You can also give your intention something to stand on. Along with the words, change one real thing: delete the account, move the charger, tell a friend you will be at Fajr. Then let the matter close. Going over it again and again can feel devout, but it keeps your eyes on the act instead of on the One you turned to.',
        'This app’s name, Awwab, means someone who keeps returning. It is a word of praise.',
      ],
    },
  ],
  keyIdea: 'Return at once, as you are, and bring one small change with you.',
  sourceIds: { sunni: 'bukhari-6309', shia: 'kafi-2-1-191-8' },
  reflection: 'When you picture turning back, what reception do you expect? How does it compare with this?',
  exercise: {
    title: 'Return, simply',
    steps: [
      'Find a quiet minute. Make wudu first if you can.',
      'In your own words, tell Allah what you regret, and ask for forgiveness and for help.',
      'Change one practical thing. Then get up and go on with your day.',
    ],
  },
  link: { feature: 'tawbahDua' },
};
