import type { NarrationEntry } from './catalogue-entry';

export const sunniSteadfastnessEntries: NarrationEntry[] = [
  {
    collection: 'bukhari',
    number: '6464',
    book: 'Softening the Hearts',
    speaker: 'prophet',
    narrator: 'Aishah',
    grade: 'Sahih',
    title: 'Small constant deeds are most beloved',
    topics: ['habits'],
    isComplete: true,
    arabic: 'سَدِّدُوا وَقَارِبُوا، وَاعْلَمُوا أَنْ لَنْ يُدْخِلَ أَحَدَكُمْ عَمَلُهُ الْجَنَّةَ، وَأَنَّ أَحَبَّ الْأَعْمَالِ أَدْوَمُهَا إِلَى اللَّهِ وَإِنْ قَلَّ',
    translation:
      'Aim for what is right and come as close as you can. Know that none of you will enter Paradise by his deeds alone, and that the deeds dearest to Allah are the most constant, even if they are small.',
  },
  {
    collection: 'bukhari',
    number: '39',
    book: 'Faith',
    speaker: 'prophet',
    narrator: 'Abu Hurayrah',
    grade: 'Sahih',
    title: 'Religion is ease; keep a sustainable pace',
    topics: ['habits', 'hope'],
    isComplete: true,
    arabic:
      'إِنَّ الدِّينَ يُسْرٌ، وَلَنْ يُشَادَّ الدِّينَ أَحَدٌ إِلَّا غَلَبَهُ، فَسَدِّدُوا وَقَارِبُوا وَأَبْشِرُوا، وَاسْتَعِينُوا بِالْغَدْوَةِ وَالرَّوْحَةِ وَشَيْءٍ مِنَ الدُّلْجَةِ',
    translation:
      'The religion is ease, and no one makes it hard on himself without being overcome by it. So aim for what is right, come as close as you can and take heart. Seek help in the morning, the afternoon and a part of the night.',
  },
  {
    collection: 'bukhari',
    number: '5641',
    book: 'the Sick',
    speaker: 'prophet',
    narrator: 'Abu Sa‘id al-Khudri and Abu Hurayrah',
    grade: 'Sahih',
    title: 'Worry, sadness and fatigue expiate sins',
    topics: ['anxiety', 'patience'],
    isComplete: true,
    arabic:
      'مَا يُصِيبُ الْمُسْلِمَ مِنْ نَصَبٍ وَلَا وَصَبٍ وَلَا هَمٍّ وَلَا حُزْنٍ وَلَا أَذًى وَلَا غَمٍّ، حَتَّى الشَّوْكَةِ يُشَاكُهَا، إِلَّا كَفَّرَ اللَّهُ بِهَا مِنْ خَطَايَاهُ',
    translation:
      'No fatigue, illness, worry, sadness, hurt or distress touches a Muslim, not even the prick of a thorn, without Allah wiping away some of his sins by it.',
  },
  {
    collection: 'bukhari',
    number: '6412',
    book: 'Softening the Hearts',
    speaker: 'prophet',
    narrator: 'Abdullah ibn Abbas',
    grade: 'Sahih',
    title: 'Health and free time are undervalued blessings',
    topics: ['habits', 'gratitude'],
    isComplete: true,
    arabic: 'نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ: الصِّحَّةُ وَالْفَرَاغُ',
    translation: 'There are two blessings in which many people lose out: health and free time.',
  },
  {
    collection: 'bukhari',
    number: '5534',
    book: 'Slaughtering and Hunting',
    speaker: 'prophet',
    narrator: 'Abu Musa al-Ash‘ari',
    grade: 'Sahih',
    title: 'A good companion resembles a musk carrier',
    topics: ['companionship'],
    isComplete: true,
    arabic:
      'مَثَلُ الْجَلِيسِ الصَّالِحِ وَالسَّوْءِ كَحَامِلِ الْمِسْكِ وَنَافِخِ الْكِيرِ، فَحَامِلُ الْمِسْكِ إِمَّا أَنْ يُحْذِيَكَ، وَإِمَّا أَنْ تَبْتَاعَ مِنْهُ، وَإِمَّا أَنْ تَجِدَ مِنْهُ رِيحًا طَيِّبَةً، وَنَافِخُ الْكِيرِ إِمَّا أَنْ يُحْرِقَ ثِيَابَكَ، وَإِمَّا أَنْ تَجِدَ رِيحًا خَبِيثَةً',
    translation:
      'A good companion and a bad one are like a carrier of musk and one who works the bellows. The carrier of musk may give you some, or you may buy from him, or you may enjoy his fragrance. The one at the bellows may burn your clothes, or you may meet a foul smell.',
  },
  {
    collection: 'bukhari',
    number: '2442',
    book: 'Injustices',
    speaker: 'prophet',
    narrator: 'Abdullah ibn Umar',
    grade: 'Sahih',
    title: 'Support fellow Muslims and cover their faults',
    topics: ['companionship', 'shame'],
    isComplete: true,
    arabic:
      'الْمُسْلِمُ أَخُو الْمُسْلِمِ، لَا يَظْلِمُهُ وَلَا يُسْلِمُهُ، وَمَنْ كَانَ فِي حَاجَةِ أَخِيهِ كَانَ اللَّهُ فِي حَاجَتِهِ، وَمَنْ فَرَّجَ عَنْ مُسْلِمٍ كُرْبَةً فَرَّجَ اللَّهُ عَنْهُ كُرْبَةً مِنْ كُرُبَاتِ يَوْمِ الْقِيَامَةِ، وَمَنْ سَتَرَ مُسْلِمًا سَتَرَهُ اللَّهُ يَوْمَ الْقِيَامَةِ',
    translation:
      'A Muslim is a Muslim’s brother: he does not wrong him or abandon him. Whoever sees to his brother’s need, Allah sees to his. Whoever relieves a Muslim of a hardship, Allah relieves him of one of the hardships of the Day of Resurrection. Whoever covers a Muslim’s faults, Allah covers his on the Day of Resurrection.',
  },
  {
    collection: 'abudawud',
    number: '4918',
    book: 'Manners',
    speaker: 'prophet',
    narrator: 'Abu Hurayrah',
    grade: 'Hasan',
    title: 'Believers mirror and protect one another',
    topics: ['companionship'],
    isComplete: true,
    arabic: 'الْمُؤْمِنُ مِرْآةُ الْمُؤْمِنِ، وَالْمُؤْمِنُ أَخُو الْمُؤْمِنِ، يَكُفُّ عَلَيْهِ ضَيْعَتَهُ، وَيَحُوطُهُ مِنْ وَرَائِهِ',
    translation:
      'A believer is a believer’s mirror, and a believer is a believer’s brother: he guards him against loss and protects him in his absence.',
  },
  {
    collection: 'muslim',
    number: '2664',
    book: 'Destiny',
    speaker: 'prophet',
    narrator: 'Abu Hurayrah',
    grade: 'Sahih',
    title: 'Pursue what benefits; drop if-only thinking',
    topics: ['habits', 'shame', 'hope'],
    arabic:
      'احْرِصْ عَلَى مَا يَنْفَعُكَ، وَاسْتَعِنْ بِاللَّهِ وَلَا تَعْجِزْ، وَإِنْ أَصَابَكَ شَيْءٌ فَلَا تَقُلْ: لَوْ أَنِّي فَعَلْتُ كَانَ كَذَا وَكَذَا، وَلَكِنْ قُلْ: قَدَرُ اللَّهِ وَمَا شَاءَ فَعَلَ، فَإِنَّ لَوْ تَفْتَحُ عَمَلَ الشَّيْطَانِ',
    translation:
      'Pursue what benefits you, seek Allah’s help, and do not give up. If something befalls you, do not say, “If only I had done this, it would have been so and so.” Say instead, “It is Allah’s decree, and He does what He wills,” for “if only” opens the way to Satan’s work.',
  },
  {
    collection: 'muslim',
    number: '2999',
    book: 'Zuhd and Softening the Hearts',
    speaker: 'prophet',
    narrator: 'Suhayb',
    grade: 'Sahih',
    title: 'Gratitude and patience make every state good',
    topics: ['gratitude', 'patience'],
    isComplete: true,
    arabic:
      'عَجَبًا لِأَمْرِ الْمُؤْمِنِ، إِنَّ أَمْرَهُ كُلَّهُ خَيْرٌ، وَلَيْسَ ذَاكَ لِأَحَدٍ إِلَّا لِلْمُؤْمِنِ، إِنْ أَصَابَتْهُ سَرَّاءُ شَكَرَ فَكَانَ خَيْرًا لَهُ، وَإِنْ أَصَابَتْهُ ضَرَّاءُ صَبَرَ فَكَانَ خَيْرًا لَهُ',
    translation:
      'How wonderful is the believer’s lot. All of it is good, and that is so for no one but the believer. If ease comes to him he is grateful, and that is good for him. If hardship comes to him he is patient, and that is good for him.',
  },
  {
    collection: 'muslim',
    number: '2750a',
    book: 'Repentance',
    speaker: 'prophet',
    narrator: 'Hanzalah al-Usayyidi',
    grade: 'Sahih',
    title: 'Fluctuating spiritual states are not hypocrisy',
    topics: ['shame', 'habits'],
    arabic:
      'وَالَّذِي نَفْسِي بِيَدِهِ، إِنْ لَوْ تَدُومُونَ عَلَى مَا تَكُونُونَ عِنْدِي وَفِي الذِّكْرِ لَصَافَحَتْكُمُ الْمَلَائِكَةُ عَلَى فُرُشِكُمْ وَفِي طُرُقِكُمْ، وَلَكِنْ يَا حَنْظَلَةُ سَاعَةً وَسَاعَةً',
    translation:
      'By the One in whose hand is my soul, if you always stayed as you are with me and in remembrance, the angels would shake your hands in your beds and on your paths. But, Hanzalah, there is a time for this and a time for that.',
    note: 'Hanzalah feared that he was a hypocrite because his devotion faded among his family and work. “A time for that” means lawful daily life.',
  },
];
