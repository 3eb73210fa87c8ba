import type { QuranEntry } from './catalogue-entry';

export const quranRepentanceEntries: QuranEntry[] = [
  {
    number: '39:53',
    title: 'Never despair; Allah forgives all sins',
    topics: ['repentance', 'mercy', 'hope', 'shame'],
    endings: ['."'],
  },
  { number: '2:37', title: 'Adam is taught words and forgiven', topics: ['repentance', 'mercy'] },
  {
    number: '2:222',
    title: 'Allah loves those who keep repenting',
    topics: ['repentance'],
    excerpt: { tokenRange: [26, 31], translationBounds: ['Indeed, Allah loves', 'purify themselves'] },
    note: 'The last sentence of an ayah about menstruation and purification.',
  },
  {
    number: '3:135',
    title: 'After a lapse, remember Allah and seek forgiveness',
    topics: ['repentance', 'shame', 'dhikr'],
  },
  { number: '4:17', title: 'Allah accepts those who return soon', topics: ['repentance'] },
  {
    number: '4:110',
    title: 'Whoever seeks forgiveness finds Allah forgiving',
    topics: ['repentance', 'mercy', 'shame'],
  },
  {
    number: '4:28',
    title: 'Allah intends lightness; humans were created weak',
    topics: ['mercy', 'urges', 'shame'],
  },
  {
    number: '6:54',
    title: 'Your Lord has prescribed mercy upon Himself',
    topics: ['mercy', 'repentance'],
    endings: ['."'],
  },
  {
    number: '9:102',
    title: 'Hope for those with mixed good and bad deeds',
    topics: ['shame', 'hope', 'repentance'],
  },
  {
    number: '9:118',
    title: 'Forgiven when the wide earth felt narrow',
    topics: ['repentance', 'loneliness', 'anxiety'],
    note: 'About three Companions who stayed behind from the expedition to Tabuk.',
  },
  {
    number: '11:90',
    title: 'Return to a merciful and loving Lord',
    topics: ['repentance', 'mercy'],
    note: 'The prophet Shuayb is speaking to his people.',
  },
  {
    number: '11:114',
    title: 'Keep prayer; good deeds remove bad ones',
    topics: ['prayer', 'habits', 'hope'],
  },
  {
    number: '17:25',
    title: 'Forgiveness for those who return again and again',
    topics: ['repentance', 'shame'],
  },
  {
    number: '20:82',
    title: 'Abundant forgiveness for repenting and staying guided',
    topics: ['repentance', 'habits'],
  },
  {
    number: '25:70',
    title: 'Bad deeds are replaced with good ones',
    topics: ['repentance', 'hope', 'shame'],
    note: 'The exception that follows a warning about grave sins in 25:68-69.',
  },
  { number: '42:25', title: 'He accepts repentance and pardons misdeeds', topics: ['repentance', 'mercy'] },
  { number: '15:49', title: 'Allah announces His forgiveness and mercy', topics: ['mercy', 'hope'] },
  {
    number: '24:31',
    idSuffix: 'repentance',
    title: 'All believers are called to turn to Allah',
    topics: ['repentance', 'hope'],
    excerpt: { tokenRange: [75, 82], translationBounds: ['And turn to Allah', 'might succeed'] },
    note: 'The last sentence of an ayah about modesty.',
  },
];
