import type { Lesson } from '@/domain/programme/lesson';

export const waswasLesson: Lesson = {
  id: 'waswas',
  unit: 'skills',
  title: 'Waswas, and what doesn’t count',
  summary: 'Thoughts, a glance and dreams don’t reset your streak.',
  introduction:
    'An image surfaces in the middle of prayer. An advert appears before you can scroll past. You wake from a dream you would never have chosen. And straight away comes a second voice: that’s it, it’s broken, you may as well carry on.',
  sections: [
    {
      heading: 'What happens to you, and what you do',
      paragraphs: [
        'Your streak in Awwab counts what you deliberately do. A thought that arrives uninvited doesn’t reset it. Nor does an accidental glance, or your body’s reaction to one. Nor does a dream, whatever happens during it, and women have such dreams as well as men.',
        'That is how this app counts days. It is not a religious ruling. For questions about purity or prayer, ask a scholar you trust, once, and then let the answer stand.',
      ],
    },
    {
      heading: 'The doubt is the trap',
      paragraphs: [
        'Waswas is the whispering kind of doubt that is never satisfied. Did I look a second too long? Did part of me enjoy it? It presents itself as conscience, but see what it asks you to do: go back over the image, again, to make sure. Each review brings a moment’s relief and a stronger doubt.',
        'Unwanted thoughts are part of having a mind, and they tend to snag on whatever we hold most sacred. You may notice more of them for a while after you stop. Give them as little ceremony as you can. Look away, say a brief word of remembrance, and go on with what you were doing. If you have to hold an inquiry to find out whether you slipped, leave your streak alone.',
        'If doubts, washing or repeated prayers are taking up much of your day, a therapist will have met this before and can help.',
      ],
    },
  ],
  keyIdea: 'You don’t choose what arrives. You choose what you do next.',
  sourceIds: { sunni: 'bukhari-5269', shia: 'kafi-2-1-187-2' },
  reflection: 'How much lighter would today be if you answered a passing thought once, and left it there?',
  exercise: {
    title: 'Prepare a short answer',
    steps: [
      'Choose a few words for these moments, such as “That arrived. I didn’t choose it.”',
      'Say them once now. Only once: repeating them is another way of checking.',
      'Turn straight back to something in front of you, and let the doubt go unanswered.',
    ],
  },
  link: { tool: 'distance' },
};
