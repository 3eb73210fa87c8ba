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
    isDua: true,
  },
  {
    collection: 'sahifa',
    number: '9',
    speaker: 'sajjad',
    title: 'For repentance and an end to persisting in sin',
    topics: ['repentance', 'urges'],
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَآلِهِ، وَصَيِّرْنَا إِلَى مَحْبُوبِكَ مِنَ التَّوْبَةِ، وَأَزِلْنَا عَنْ مَكْرُوهِكَ مِنَ الْإِصْرَارِ',
    transliteration:
      'Allāhumma salli ‘alā Muhammadin wa ālih, wa sayyirnā ilā mahbūbika minat-tawbah, wa azilnā ‘an makrūhika minal-isrār.',
    translation:
      'O Allah, bless Muhammad and his family, bring us to the repentance that You love, and move us away from the persistence in sin that You dislike.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'sahifa',
    number: '17',
    speaker: 'sajjad',
    title: 'Refuge from Satan’s promptings and false promises',
    topics: ['urges'],
    arabic:
      'اللَّهُمَّ إِنَّا نَعُوذُ بِكَ مِنْ نَزَغَاتِ الشَّيْطَانِ الرَّجِيمِ وَكَيْدِهِ وَمَكَائِدِهِ، وَمِنَ الثِّقَةِ بِأَمَانِيِّهِ وَمَوَاعِيدِهِ وَغُرُورِهِ وَمَصَائِدِهِ',
    transliteration:
      'Allāhumma innā na‘ūdhu bika min nazaghātish-shaytānir-rajīmi wa kaydihī wa makā’idih, wa minath-thiqati bi-amāniyyihī wa mawā‘īdihī wa ghurūrihī wa masā’idih.',
    translation:
      'O Allah, we seek refuge in You from the promptings of Satan the outcast, from his plotting and his schemes, and from trusting his false hopes, his promises, his deception and his snares.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'sahifa',
    number: '39',
    speaker: 'sajjad',
    title: 'Asking Allah to break desire for the forbidden',
    topics: ['urges', 'chastity'],
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَآلِهِ، وَاكْسِرْ شَهْوَتِي عَنْ كُلِّ مَحْرَمٍ، وَازْوِ حِرْصِي عَنْ كُلِّ مَأْثَمٍ',
    transliteration:
      'Allāhumma salli ‘alā Muhammadin wa ālih, waksir shahwatī ‘an kulli mahram, wazwi hirsī ‘an kulli ma’tham.',
    translation:
      'O Allah, bless Muhammad and his family, break my desire for everything forbidden, and turn my craving away from every sin.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'sahifa',
    number: '34',
    speaker: 'sajjad',
    title: 'Praise for Allah covering known faults',
    topics: ['shame', 'gratitude'],
    arabic: 'اللَّهُمَّ لَكَ الْحَمْدُ عَلَى سِتْرِكَ بَعْدَ عِلْمِكَ، وَمُعَافَاتِكَ بَعْدَ خُبْرِكَ',
    transliteration: 'Allāhumma lakal-hamdu ‘alā sitrika ba‘da ‘ilmik, wa mu‘āfātika ba‘da khubrik.',
    translation:
      'O Allah, praise is Yours for covering over what You know, and for sparing us although You are fully aware.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'sahifa',
    number: '7',
    speaker: 'sajjad',
    title: 'Calling on the One who unties hardships',
    topics: ['anxiety', 'hope'],
    arabic:
      'يَا مَنْ تُحَلُّ بِهِ عُقَدُ الْمَكَارِهِ، وَيَا مَنْ يُفْثَأُ بِهِ حَدُّ الشَّدَائِدِ، وَيَا مَنْ يُلْتَمَسُ مِنْهُ الْمَخْرَجُ إِلَى رَوْحِ الْفَرَجِ، ذَلَّتْ لِقُدْرَتِكَ الصِّعَابُ',
    transliteration:
      'Yā man tuhallu bihī ‘uqadul-makārih, wa yā man yuftha’u bihī haddush-shadā’id, wa yā man yultamasu minhul-makhraju ilā rawhil-faraj, dhallat li-qudratikas-si‘āb.',
    translation:
      'O You by whom the knots of adversity are untied, O You by whom the edge of hardship is blunted, O You from whom the way out to the ease of relief is sought: difficulties yield to Your power.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'kumayl',
    number: '1',
    speaker: 'ali',
    narrator: 'Kumayl ibn Ziyad',
    title: 'For forgiveness of every sin and mistake',
    topics: ['repentance', 'mercy'],
    arabic: 'اللَّهُمَّ اغْفِرْ لِي كُلَّ ذَنْبٍ أَذْنَبْتُهُ، وَكُلَّ خَطِيئَةٍ أَخْطَأْتُهَا',
    transliteration: 'Allāhummaghfir lī kulla dhanbin adhnabtuh, wa kulla khatī’atin akhta’tuhā.',
    translation: 'O Allah, forgive me every sin that I have committed and every mistake that I have made.',
    note: 'From the opening part of a long supplication, whose middle part describes the Fire.',
    isDua: true,
  },
  {
    collection: 'kumayl',
    number: '1',
    idSuffix: 'concealment',
    speaker: 'ali',
    narrator: 'Kumayl ibn Ziyad',
    title: 'Remembering how much Allah has covered',
    topics: ['shame', 'gratitude'],
    arabic: 'اللَّهُمَّ مَوْلَايَ، كَمْ مِنْ قَبِيحٍ سَتَرْتَهُ، وَكَمْ مِنْ فَادِحٍ مِنَ الْبَلَاءِ أَقَلْتَهُ',
    transliteration: 'Allāhumma mawlāy, kam min qabīhin satartah, wa kam min fādihin minal-balā’i aqaltah.',
    translation:
      'O Allah, my Master, how many ugly deeds You have covered, and how many crushing trials You have lifted.',
    note: 'From the opening part of a long supplication.',
    isDua: true,
  },
  {
    collection: 'kumayl',
    number: '1',
    idSuffix: 'resolve',
    speaker: 'ali',
    narrator: 'Kumayl ibn Ziyad',
    title: 'For strength of body and firm resolve',
    topics: ['habits', 'urges'],
    arabic: 'يَا رَبِّ يَا رَبِّ يَا رَبِّ، قَوِّ عَلَى خِدْمَتِكَ جَوَارِحِي، وَاشْدُدْ عَلَى الْعَزِيمَةِ جَوَانِحِي',
    transliteration:
      'Yā rabbi yā rabbi yā rabb, qawwi ‘alā khidmatika jawārihī, washdud ‘alal-‘azīmati jawānihī.',
    translation:
      'My Lord, my Lord, my Lord, strengthen my limbs for Your service, and make my heart firm in resolve.',
    note: 'From the closing part of a long supplication.',
    isDua: true,
  },
  {
    collection: 'nahj',
    number: 'sermon:227',
    speaker: 'ali',
    title: 'Allah is the closest companion of the lonely',
    topics: ['loneliness', 'dhikr'],
    arabic: 'اللَّهُمَّ إِنَّكَ آنَسُ الْآنِسِينَ لِأَوْلِيَائِكَ، وَأَحْضَرُهُمْ بِالْكِفَايَةِ لِلْمُتَوَكِّلِينَ عَلَيْكَ',
    transliteration:
      'Allāhumma innaka ānasul-ānisīna li-awliyā’ik, wa ahdaruhum bil-kifāyati lil-mutawakkilīna ‘alayk.',
    translation:
      'O Allah, You are the closest of companions to Your friends, and the readiest to suffice those who rely on You.',
    note: 'The opening of the supplication.',
    isDua: true,
  },
  {
    collection: 'kafi',
    number: '2:2:60:5',
    book: 'Supplication',
    speaker: 'sadiq',
    grade: 'Sahih',
    title: 'Trusting Allah in every distress and hardship',
    topics: ['anxiety', 'hope'],
    arabic: 'اللَّهُمَّ أَنْتَ ثِقَتِي فِي كُلِّ كَرْبٍ، وَأَنْتَ رَجَائِي فِي كُلِّ شِدَّةٍ، وَأَنْتَ لِي فِي كُلِّ أَمْرٍ نَزَلَ بِي ثِقَةٌ وَعُدَّةٌ',
    transliteration:
      'Allāhumma anta thiqatī fī kulli karb, wa anta rajā’ī fī kulli shiddah, wa anta lī fī kulli amrin nazala bī thiqatun wa ‘uddah.',
    translation:
      'O Allah, You are my trust in every distress and my hope in every hardship. In everything that befalls me, You are my assurance and my provision.',
    isDua: true,
  },
  {
    collection: 'kafi',
    number: '2:1:48:28',
    book: 'Faith and Disbelief',
    speaker: 'sadiq',
    grade: 'Hasan',
    title: 'Morning and evening thanks for every blessing',
    topics: ['gratitude', 'habits'],
    arabic:
      'اللَّهُمَّ مَا أَصْبَحَتْ بِي مِنْ نِعْمَةٍ أَوْ عَافِيَةٍ مِنْ دِينٍ أَوْ دُنْيَا فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، لَكَ الْحَمْدُ وَلَكَ الشُّكْرُ بِهَا عَلَيَّ يَا رَبِّ حَتَّى تَرْضَى وَبَعْدَ الرِّضَا',
    transliteration:
      'Allāhumma mā asbahat bī min ni‘matin aw ‘āfiyatin min dīnin aw dunyā fa-minka wahdaka lā sharīka lak, lakal-hamdu wa lakash-shukru bihā ‘alayya yā rabbi hattā tardā wa ba‘dar-ridā.',
    translation:
      'O Allah, whatever blessing or well-being I have this morning, in religion or in this world, is from You alone, without partner. I owe You praise and thanks for it, my Lord, until You are pleased and after You are pleased.',
    note: 'The narration commends saying it ten times, morning and evening.',
    isDua: true,
  },
  {
    collection: 'kafi',
    number: '2:2:60:14',
    book: 'Supplication',
    speaker: 'ali',
    grade: 'Hasan',
    title: 'For reliance on Allah and contentment with His decree',
    topics: ['anxiety', 'patience'],
    arabic: 'اللَّهُمَّ مُنَّ عَلَيَّ بِالتَّوَكُّلِ عَلَيْكَ، وَالتَّفْوِيضِ إِلَيْكَ، وَالرِّضَا بِقَدَرِكَ، وَالتَّسْلِيمِ لِأَمْرِكَ',
    transliteration:
      'Allāhumma munna ‘alayya bit-tawakkuli ‘alayk, wat-tafwīdi ilayk, war-ridā bi-qadarik, wat-taslīmi li-amrik.',
    translation:
      'O Allah, favour me with reliance on You, with leaving my affairs to You, contentment with Your decree and submission to Your command.',
    isDua: true,
  },
];
