import type { Lesson } from '@/domain/programme/lesson';

export const lapseLesson: Lesson = {
  id: 'lapse',
  unit: 'maintenance',
  title: 'A slip is not the end',
  summary: 'The hour afterwards matters more than the number.',
  introduction:
    'A slip takes minutes. What turns it into a lost week is a sentence that comes just after: “Well, it’s ruined now.” The counter says zero, zero can’t get any lower, and so you may as well start again on Monday, or in Ramadan.',
  sections: [
    {
      heading: 'Two separate decisions',
      paragraphs: [
        'Slipping is one event. Giving up is another, and it needs your agreement. The thought that joins them only sounds logical. If you missed a turning forty miles into a journey, you wouldn’t drive home to start again, and you certainly wouldn’t keep going the wrong way until Monday.',
        'A streak measures one thing, the time since the last slip. It can’t see the evenings you put the phone down, or the urges you sat through. Those happened, and what you learned from them is still yours. One slip in thirty days is a very different life from thirty in thirty, even on the morning when both counters read the same.',
      ],
    },
    {
      heading: 'Know the drill',
      paragraphs: [
        'Planning for a slip is not giving yourself permission, any more than knowing the fire exit is planning a fire. Close the screen and leave the room. Wash. Log it honestly. Turn back to Allah, and meet the next prayer on time. Eat something, and be near people.',
        'The next day or two may pull harder than usual, with the argument that there is little to lose. Expect that, and make those evenings easy ones.',
        'When you are calm, look back once, briefly. Where did it really begin? What one change would have made the difference? Resist making ten severe new rules. One that you keep is worth more, and Awwab will offer to help you find it whenever you log a slip.',
      ],
    },
  ],
  keyIdea: 'You can’t undo a slip, but you decide how long it lasts.',
  sourceIds: { sunni: 'tirmidhi-2499', shia: 'kafi-2-1-191-6' },
  reflection: 'What if you measured yourself by how quickly you come back?',
  exercise: {
    title: 'Write your drill',
    steps: [
      'Name what your mind says just after a slip to keep you there.',
      'Choose the first thing you will do instead, within five minutes.',
      'Save it as a plan that begins “If I have just slipped”.',
    ],
  },
  link: { feature: 'plans' },
};
