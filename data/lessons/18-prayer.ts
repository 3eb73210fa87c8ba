import type { Lesson } from '@/domain/programme/lesson';

export const prayerLesson: Lesson = {
  id: 'prayer',
  unit: 'maintenance',
  title: 'From one prayer to the next',
  summary: 'The day already comes in five manageable pieces.',
  introduction:
    '“For the rest of my life” is too heavy for anyone to lift. Even “all day” can be, on a bad day. But from now until Asr is a length of time you can see the end of.',
  sections: [
    {
      heading: 'A frame you already have',
      paragraphs: [
        'People who are changing a habit are often told to build regular pauses into the day: stop, get up, move, remember what matters. You have been handed five. Each takes you away from the screen, puts water on your face and turns you in a known direction. No drift can run for long before one of them interrupts it.',
        'Use them as staging posts. After each prayer, stay seated for a few breaths and look only at the stretch ahead. Where will I be? Will I be alone? What do I need? Give the longest stretch, from Isha to Fajr, the most thought. And if one stretch goes badly, the next begins in a few hours, not next week.',
      ],
    },
    {
      heading: 'When prayer itself is hard',
      paragraphs: [
        'Perhaps you feel like a fraud, standing there after last night. But a person who struggles and still prays isn’t pretending. They are bringing the struggle to the right place. Don’t let one thing you regret take a second thing from you. A distracted, dry prayer is still you turning up.',
        'If you have been praying little or not at all, choose the very next one and begin there. And prayer isn’t a charm: if urges still come, that doesn’t mean yours was worthless.',
        'For women, the days without prayer can remove this frame just when mood and energy are low. Keep the five pauses anyway, with a few minutes of dhikr or dua in your usual place.',
      ],
    },
  ],
  keyIdea: 'You don’t have to manage for ever. Only from here to the next prayer.',
  sourceIds: { sunni: 'bukhari-528', shia: 'quran-11-114' },
  reflection: 'Which of the five steadies you most? Which stretch between them needs the most care?',
  exercise: {
    title: 'Take one stretch',
    steps: [
      'Look up when the next prayer begins.',
      'Make your intention for that stretch only, and decide where you will spend it.',
      'When the time comes, notice that you arrived, give thanks, and take the next one.',
    ],
  },
  link: { feature: 'prayerTimes' },
};
