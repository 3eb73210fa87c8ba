import type { NarrationEntry } from './catalogue-entry';

export const shiaDuasEntries: NarrationEntry[] = [
  {
    collection: 'sahifa',
    number: '31',
    speaker: 'sajjad',
    title: 'Repentance, asking strength to keep the promise',
    topics: ['repentance', 'gaze', 'urges'],
    arabic:
      'اللَّهُمَّ وَإِنَّهُ لَا وَفَاءَ لِي بِالتَّوْبَةِ إِلَّا بِعِصْمَتِكَ، وَلَا اسْتِمْسَاكَ بِي عَنِ الْخَطَايَا إِلَّا عَنْ قُوَّتِكَ، فَقَوِّنِي بِقُوَّةٍ كَافِيَةٍ، وَتَوَلَّنِي بِعِصْمَةٍ مَانِعَةٍ',
    transliteration:
      'Allāhumma wa innahū lā wafā’a lī bit-tawbati illā bi-‘ismatik, wa lastimsāka bī ‘anil-khatāyā illā ‘an quwwatik, fa-qawwinī bi-quwwatin kāfiyah, wa tawallanī bi-‘ismatin māni‘ah.',
    translation:
      'O Allah, I cannot stay true to my repentance except by Your protection, nor hold back from sins except by Your strength. So strengthen me with strength that is enough, and watch over me with protection that keeps me safe.',
    note: 'From the Imam’s supplication of repentance.',
  },
];
