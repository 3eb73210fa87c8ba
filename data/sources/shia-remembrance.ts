import type { NarrationEntry } from './catalogue-entry';

export const shiaRemembranceEntries: NarrationEntry[] = [
  {
    collection: 'kafi',
    number: '2:1:32:4',
    book: 'Faith and Disbelief',
    speaker: 'sadiq',
    narrator: 'Abdullah ibn Sinan',
    grade: 'Sahih',
    title: 'Whoever holds fast to Allah is protected',
    topics: ['anxiety', 'urges'],
    arabic: 'أَيُّمَا عَبْدٍ أَقْبَلَ قِبَلَ مَا يُحِبُّ اللَّهُ عَزَّ وَجَلَّ أَقْبَلَ اللَّهُ قِبَلَ مَا يُحِبُّ، وَمَنِ اعْتَصَمَ بِاللَّهِ عَصَمَهُ اللَّهُ',
    translation:
      'Whenever a servant turns towards what Allah, Mighty and Majestic, loves, Allah turns towards what he loves. Whoever holds fast to Allah, Allah protects him.',
  },
  {
    collection: 'kafi',
    number: '2:1:48:14',
    book: 'Faith and Disbelief',
    speaker: 'sadiq',
    narrator: 'Safwan al-Jammal',
    grade: 'Sahih',
    title: 'Praising Allah fulfils thanks for any blessing',
    topics: ['gratitude', 'dhikr'],
    arabic: 'مَا أَنْعَمَ اللَّهُ عَلَى عَبْدٍ بِنِعْمَةٍ صَغُرَتْ أَوْ كَبُرَتْ فَقَالَ: الْحَمْدُ لِلَّهِ، إِلَّا أَدَّى شُكْرَهَا',
    transliteration:
      'Mā an‘amallāhu ‘alā ‘abdin bi-ni‘matin saghurat aw kaburat fa-qāla “Alhamdu lillāh”, illā addā shukrahā.',
    translation:
      'Whenever Allah gives a servant a blessing, small or great, and he says, “Praise be to Allah,” he has given thanks for it.',
  },
  {
    collection: 'kafi',
    number: '2:2:21:4',
    book: 'Supplication',
    speaker: 'baqir',
    narrator: 'Abu Hamzah',
    grade: 'Sahih',
    title: 'Allah keeps company with whoever remembers Him',
    topics: ['loneliness', 'dhikr'],
    arabic: 'يَا مُوسَى، أَنَا جَلِيسُ مَنْ ذَكَرَنِي',
    translation: '[Allah said,] “O Musa, I keep company with whoever remembers Me.”',
    note: 'The Imam is relating Allah’s answer when Musa asked whether He is near or far.',
  },
  {
    collection: 'kafi',
    number: '2:2:1:3',
    book: 'Supplication',
    speaker: 'sadiq',
    narrator: 'Muyassir ibn Abd al-Aziz',
    grade: 'Sahih',
    title: 'Keep asking; a knocked door soon opens',
    topics: ['hope', 'prayer'],
    arabic: 'إِنَّهُ لَيْسَ مِنْ بَابٍ يُقْرَعُ إِلَّا يُوشِكُ أَنْ يُفْتَحَ لِصَاحِبِهِ',
    translation: 'No door is knocked upon without soon being opened to the one who knocks.',
    note: 'Said in encouragement of supplication.',
  },
  {
    collection: 'kafi',
    number: '2:2:46:1',
    book: 'Supplication',
    speaker: 'sadiq',
    narrator: 'Hisham ibn Salim',
    grade: 'Sahih',
    title: 'End supplication by relying on Allah’s strength',
    topics: ['dhikr', 'anxiety'],
    arabic:
      'إِذَا دَعَا الرَّجُلُ فَقَالَ بَعْدَ مَا دَعَا: مَا شَاءَ اللَّهُ لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ، قَالَ اللَّهُ عَزَّ وَجَلَّ: اسْتَبْسَلَ عَبْدِي وَاسْتَسْلَمَ لِأَمْرِي، اقْضُوا حَاجَتَهُ',
    transliteration:
      'Idhā da‘ar-rajulu fa-qāla ba‘da mā da‘ā “Mā shā’allāh, lā hawla wa lā quwwata illā billāh”, qālallāhu ‘azza wa jall: istabsala ‘abdī wastaslama li-amrī, iqdū hājatah.',
    translation:
      'When a man supplicates and afterwards says, “It is as Allah wills. There is no power and no strength except through Allah,” Allah, Mighty and Majestic, says, “My servant has given himself over and submitted to My command. Fulfil his need.”',
  },
  {
    collection: 'kafi',
    number: '3:4:1:2',
    book: 'Prayer',
    speaker: 'sadiq',
    narrator: 'Zayd ash-Shahham',
    grade: 'Sahih',
    title: 'Prayer is the deed dearest to Allah',
    topics: ['prayer', 'loneliness'],
    arabic: 'أَحَبُّ الْأَعْمَالِ إِلَى اللَّهِ عَزَّ وَجَلَّ الصَّلَاةُ، وَهِيَ آخِرُ وَصَايَا الْأَنْبِيَاءِ',
    translation:
      'The deed dearest to Allah, Mighty and Majestic, is prayer, and it is the last counsel of the prophets.',
    note: 'The Imam goes on to praise making a full ablution and then praying where no one sees.',
  },
  {
    collection: 'kafi',
    number: '3:4:32:8',
    book: 'Prayer',
    narrator: 'Muhammad ibn Udhafir',
    grade: 'Sahih',
    title: 'How to count the tasbih of Fatima',
    topics: ['dhikr', 'prayer'],
    arabic:
      'فَقَالَ: اللَّهُ أَكْبَرُ، حَتَّى أَحْصَاهَا أَرْبَعًا وَثَلَاثِينَ مَرَّةً، ثُمَّ قَالَ: الْحَمْدُ لِلَّهِ، حَتَّى بَلَغَ سَبْعًا وَسِتِّينَ، ثُمَّ قَالَ: سُبْحَانَ اللَّهِ، حَتَّى بَلَغَ مِائَةً',
    transliteration:
      'Fa-qāla “Allāhu akbar” hattā ahsāhā arba‘an wa thalāthīna marrah, thumma qāla “Alhamdu lillāh” hattā balagha sab‘an wa sittīn, thumma qāla “Subhānallāh” hattā balagha mi’ah.',
    translation:
      '[The Imam] said “Allah is greatest” until he had counted thirty-four, then “Praise be to Allah” until he reached sixty-seven, then “Glory be to Allah” until he reached a hundred.',
    note: 'Imam as-Sadiq (peace be upon him) is showing how to say the tasbih of Fatimah (peace be upon her).',
  },
];
