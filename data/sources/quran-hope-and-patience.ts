import type { QuranEntry } from './catalogue-entry';

export const quranHopeAndPatienceEntries: QuranEntry[] = [
  {
    number: '12:87',
    title: 'Yaqub urges his sons to keep hope',
    topics: ['hope', 'mercy'],
    excerpt: { tokenRange: [1, 11], translationBounds: ['O my sons', 'relief from Allah'] },
    note: 'The first sentence of the ayah. Yaqub is speaking to his sons.',
  },
  {
    number: '93:3',
    title: 'Your Lord has not abandoned you',
    topics: ['loneliness', 'hope'],
    note: 'Addressed first to the Prophet (peace be upon him).',
  },
  {
    number: '94:5-6',
    title: 'Ease accompanies hardship, stated twice',
    topics: ['hope', 'patience', 'anxiety'],
  },
  {
    number: '65:3',
    title: 'Allah suffices whoever relies on Him',
    topics: ['anxiety', 'hope'],
    note: 'Continues a promise, begun in 65:2, to whoever is mindful of Allah.',
  },
  { number: '29:69', title: 'Those who strive are shown His ways', topics: ['hope', 'urges', 'habits'] },
  {
    number: '13:11',
    title: 'Change begins with what is within',
    topics: ['habits', 'hope'],
    excerpt: { tokenRange: [13, 22], translationBounds: ['Indeed, Allah will not', 'in themselves'] },
    note: 'The middle sentence of the ayah, which ends with a warning.',
  },
  {
    number: '2:286',
    title: 'No soul is charged beyond its capacity',
    topics: ['anxiety', 'patience', 'mercy'],
    excerpt: { tokenRange: [1, 6], translationBounds: ['Allah does not', 'its capacity'] },
    note: 'The first sentence of the ayah.',
  },
  {
    number: '3:139',
    title: 'Do not weaken or grieve after a setback',
    topics: ['hope', 'anxiety'],
    note: 'Revealed after the battle of Uhud.',
  },
  { number: '64:16', title: 'Be mindful of Allah as best you can', topics: ['habits', 'hope'] },
  { number: '57:17', title: 'Allah revives the earth after its death', topics: ['hope'] },
  { number: '2:45', title: 'Seek help through patience and prayer', topics: ['patience', 'prayer'] },
  { number: '2:153', title: 'Allah is with those who are patient', topics: ['patience', 'prayer', 'urges'] },
  { number: '3:200', title: 'Persevere, endure and stay ready to succeed', topics: ['patience', 'habits'] },
  { number: '11:115', title: 'Be patient; good effort is never wasted', topics: ['patience', 'hope'] },
  {
    number: '39:10',
    title: 'The patient are rewarded without measure',
    topics: ['patience', 'hope'],
    endings: ['."'],
  },
  { number: '16:96', title: 'What you have ends; what Allah has lasts', topics: ['patience', 'urges'] },
  {
    number: '52:48',
    title: 'Be patient under Allah’s watchful care',
    topics: ['patience', 'loneliness', 'dhikr'],
    note: 'Addressed first to the Prophet (peace be upon him).',
  },
  {
    number: '103:3',
    title: 'Believers encourage each other to truth and patience',
    topics: ['companionship', 'patience'],
    note: 'Completes the sentence begun in 103:2, which says that mankind is in loss.',
  },
];
