import type { QuranEntry } from './catalogue-entry';

export const quranRemembranceEntries: QuranEntry[] = [
  { number: '13:28', title: 'Hearts find rest in remembering Allah', topics: ['dhikr', 'anxiety'] },
  {
    number: '2:152',
    title: 'Remember Allah and He remembers you',
    topics: ['dhikr', 'gratitude', 'loneliness'],
  },
  { number: '33:41', title: 'Believers are called to remember Allah often', topics: ['dhikr', 'habits'] },
  { number: '7:205', title: 'Remember your Lord quietly, morning and evening', topics: ['dhikr', 'habits'] },
  {
    number: '29:45',
    title: 'Prayer restrains from indecency and wrongdoing',
    topics: ['prayer', 'chastity', 'dhikr'],
  },
  { number: '20:14', title: 'Establish prayer in order to remember Allah', topics: ['prayer', 'dhikr'] },
  {
    number: '87:14-15',
    title: 'Success through purification, remembrance and prayer',
    topics: ['prayer', 'dhikr', 'hope'],
    endings: ['', '.'],
  },
  {
    number: '15:97-98',
    title: 'When the chest tightens, glorify and prostrate',
    topics: ['anxiety', 'dhikr', 'prayer'],
    note: 'Addressed first to the Prophet (peace be upon him).',
  },
  {
    number: '2:186',
    title: 'Allah is near and answers the caller',
    topics: ['loneliness', 'hope', 'prayer'],
  },
  { number: '50:16', title: 'Allah knows inner whispers and is nearest', topics: ['loneliness', 'urges'] },
  { number: '57:4', title: 'Allah is with you wherever you are', topics: ['loneliness'] },
  {
    number: '20:46',
    title: 'Allah reassures Musa and Harun of His presence',
    topics: ['anxiety', 'loneliness'],
    endings: ['."'],
  },
  {
    number: '12:86',
    title: 'Yaqub takes his sorrow to Allah',
    topics: ['anxiety', 'loneliness'],
    endings: ['."'],
  },
  {
    number: '70:23',
    title: 'Praise for those constant in prayer',
    topics: ['habits', 'prayer'],
    note: 'Part of a description of those who pray, which begins in 70:22.',
  },
  {
    number: '41:30',
    title: 'Angels reassure those who stay steadfast',
    topics: ['habits', 'hope', 'anxiety'],
    endings: ['."'],
  },
  {
    number: '99:7',
    title: 'Even the smallest good deed counts',
    topics: ['habits', 'hope'],
    note: 'The next ayah says the same of an atom’s weight of evil.',
  },
  {
    number: '18:28',
    title: 'Keep company with people who call on Allah',
    topics: ['companionship', 'patience'],
  },
  { number: '9:119', title: 'Be mindful and stay with the truthful', topics: ['companionship'] },
  { number: '16:18', title: 'Allah’s favours are beyond counting', topics: ['gratitude', 'mercy'] },
  {
    number: '16:78',
    title: 'Hearing, sight and hearts are gifts inviting thanks',
    topics: ['gratitude', 'gaze'],
  },
  {
    number: '3:173',
    title: 'Believers answer fear by relying on Allah',
    topics: ['anxiety', 'dhikr'],
    endings: ['."'],
  },
];
