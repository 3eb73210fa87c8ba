import type { NarrationEntry } from './catalogue-entry';

export const sunniDuasEntries: NarrationEntry[] = [
  {
    collection: 'bukhari',
    number: '6326',
    book: 'Invocations',
    speaker: 'prophet',
    narrator: 'Abu Bakr as-Siddiq',
    grade: 'Sahih',
    title: 'Forgiveness prayer taught to Abu Bakr',
    topics: ['repentance', 'prayer', 'shame'],
    arabic:
      'اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا، وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ، وَارْحَمْنِي، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ',
    transliteration:
      'Allāhumma innī zalamtu nafsī zulman kathīrā, wa lā yaghfirudh-dhunūba illā ant, faghfir lī maghfiratan min ‘indik, warhamnī, innaka antal-ghafūrur-rahīm.',
    translation:
      'O Allah, I have wronged myself greatly, and no one forgives sins but You. So grant me forgiveness from Yourself, and have mercy on me. You are the Forgiving, the Merciful.',
    note: 'Taught to Abu Bakr when he asked for a supplication to say in his prayer.',
  },
];
