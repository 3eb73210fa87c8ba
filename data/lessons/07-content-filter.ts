import type { Lesson } from '@/domain/programme/lesson';

export const contentFilterLesson: Lesson = {
  id: 'content-filter',
  unit: 'preparation',
  title: 'Turn on your phone’s filter',
  summary: 'Five minutes in Settings buys you time when it counts.',
  introduction:
    'You could get round any filter, and you know it. Set one anyway. Its job is not to make the thing impossible. It stops what you didn’t ask to see, and it turns a reflex into several deliberate steps, each of them a chance to stop.',
  sections: [
    {
      heading: 'On an iPhone',
      paragraphs: [
        'Open Settings, then Screen Time, then Content & Privacy Restrictions, and switch them on. Find Web Content and choose Limit Adult Websites. You can add particular sites under Never Allow. Then lock Screen Time with a passcode. The names of the menus vary a little between versions.',
      ],
    },
    {
      heading: 'On Android',
      paragraphs: [
        'There is no single switch, so use two or three. In the Google app’s settings, set SafeSearch to Filter. In Digital Wellbeing, put a timer on the apps where it usually starts, and turn on Bedtime mode.',
        'For a filter across the whole phone, search Settings for Private DNS and enter the address of a family filtering service. That service will see the names of the sites you visit, so choose one you trust.',
      ],
    },
    {
      heading: 'Close the side doors',
      paragraphs: [
        'For most people it doesn’t start on the obvious sites. It starts in a feed, a chat or a reading app, which a web filter may not touch. Turn on each one’s limit for sensitive content, unfollow what you need to, and delete whatever you have saved, without a last look.',
        'If you can, let someone else choose the passcode. “I’m cutting down my screen time” is true, and it is all they need to know. And don’t test the filter to see whether it works. That is the old search with a new excuse.',
      ],
    },
  ],
  keyIdea: 'A filter doesn’t make the choice for you. It gives you time to make it.',
  sourceIds: { sunni: 'quran-17-36', shia: 'quran-17-36' },
  reflection: 'Which one app would your eyes and your heart be better off without?',
  exercise: {
    title: 'Set it up now',
    steps: [
      'Turn on the filter on this phone, then on any other device you use alone.',
      'Restrict or remove the one app where it most often begins.',
      'Write a plan for the moment you catch yourself looking for a way round.',
    ],
  },
  link: { feature: 'plans' },
};
