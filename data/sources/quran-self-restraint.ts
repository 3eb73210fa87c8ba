import type { QuranEntry } from './catalogue-entry';

export const quranSelfRestraintEntries: QuranEntry[] = [
  {
    number: '24:30',
    title: 'Believing men lower the gaze, which is purer',
    topics: ['gaze', 'chastity'],
    audience: 'man',
    note: 'Women are addressed in the next ayah, 24:31.',
  },
  {
    number: '24:31',
    title: 'Believing women lower the gaze and guard their chastity',
    topics: ['gaze', 'chastity'],
    excerpt: { tokenRange: [1, 7], translationBounds: ['And tell', 'private parts'] },
    endings: ['…'],
    audience: 'woman',
    note: 'The opening instruction of a longer ayah, which goes on to speak of dress. Men are addressed in 24:30.',
  },
  { number: '17:36', title: 'Hearing, sight and heart are a responsibility', topics: ['gaze'] },
  {
    number: '24:33',
    title: 'Stay chaste until Allah provides means to marry',
    topics: ['chastity', 'patience'],
    excerpt: { tokenRange: [1, 10], translationBounds: ['But let them', 'His bounty'] },
    note: 'The first sentence of the ayah.',
  },
  {
    number: '23:5',
    title: 'Successful believers guard their chastity',
    topics: ['chastity'],
    endings: ['…'],
    note: 'Part of a description of successful believers. The sentence continues in 23:6, which makes an exception for lawful partners.',
  },
  {
    number: '33:35',
    title: 'Forgiveness and reward for chaste men and women',
    topics: ['chastity', 'dhikr', 'hope'],
  },
  {
    number: '12:23',
    title: 'Yusuf seeks refuge behind locked doors',
    topics: ['chastity', 'urges'],
    endings: ['."'],
  },
  {
    number: '12:53',
    title: 'The self urges wrong, yet the Lord is merciful',
    topics: ['urges', 'shame', 'mercy'],
    note: 'From the story of Yusuf. Commentators differ on whether he or the minister’s wife is speaking.',
  },
  {
    number: '79:40-41',
    title: 'Paradise for restraining the self from desire',
    topics: ['urges', 'hope'],
    endings: [',', '.'],
  },
  {
    number: '91:9',
    title: 'Success belongs to whoever purifies the soul',
    topics: ['chastity', 'habits'],
    note: '“It” is the soul, named in 91:7.',
  },
  { number: '7:200', title: 'Seek refuge in Allah when prompted to wrong', topics: ['urges'] },
  {
    number: '7:201',
    title: 'Touched by temptation, they remember and see clearly',
    topics: ['urges', 'dhikr'],
  },
  {
    number: '16:99',
    title: 'Satan has no authority over trusting believers',
    topics: ['urges', 'hope'],
    note: '“Him” is Satan, named in 16:98.',
  },
];
