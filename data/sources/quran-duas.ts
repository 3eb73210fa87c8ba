import type { QuranEntry } from './catalogue-entry';

export const quranDuasEntries: QuranEntry[] = [
  {
    number: '7:23',
    title: 'Adam and Hawwa ask forgiveness and mercy',
    topics: ['repentance', 'shame'],
    endings: ['."'],
    transliteration:
      'Qālā rabbanā zalamnā anfusanā wa il-lam taghfir lanā wa tarhamnā lanakūnanna minal-khāsirīn.',
    note: 'The supplication begins at “Rabbanā”.',
  },
  {
    number: '21:87',
    title: 'Yunus calls on Allah from the darkness',
    topics: ['repentance', 'anxiety', 'dhikr'],
    excerpt: { tokenRange: [15, 23], translationBounds: ['There is no deity', 'wrongdoers'] },
    transliteration: 'Lā ilāha illā anta subhānaka innī kuntu minaz-zālimīn.',
    note: 'The closing words of the ayah, spoken by Yunus inside the fish.',
  },
  {
    number: '28:16',
    title: 'Musa admits his wrong and is forgiven',
    topics: ['repentance', 'shame'],
    transliteration: 'Qāla rabbi innī zalamtu nafsī faghfir lī fa-ghafara lah. Innahū huwal-ghafūrur-rahīm.',
    note: 'The supplication runs from “Rabbi” to “faghfir lī”.',
  },
  {
    number: '3:8',
    title: 'For hearts that stay guided and receive mercy',
    topics: ['habits', 'mercy'],
    endings: ['."'],
    transliteration:
      'Rabbanā lā tuzigh qulūbanā ba‘da idh hadaytanā wa hab lanā mil-ladunka rahmah. Innaka antal-wahhāb.',
  },
  {
    number: '23:97-98',
    title: 'Refuge from the promptings of devils',
    topics: ['urges'],
    endings: [',', '."'],
    transliteration: 'Wa qur-rabbi a‘ūdhu bika min hamazātish-shayātīn. Wa a‘ūdhu bika rabbi ay-yahdurūn.',
    note: 'The supplication begins at “Rabbi”.',
  },
  {
    number: '23:118',
    title: 'A short plea for forgiveness and mercy',
    topics: ['mercy', 'repentance'],
    endings: ['."'],
    transliteration: 'Wa qur-rabbighfir warham wa anta khayrur-rāhimīn.',
    note: 'The supplication begins at “Rabbighfir”.',
  },
  {
    number: '20:25-26',
    title: 'For an open chest and an eased task',
    topics: ['anxiety'],
    endings: ['', '."'],
    transliteration: 'Qāla rabbishrah lī sadrī. Wa yassir lī amrī.',
    note: 'Musa’s supplication before he went to Pharaoh. It begins at “Rabbishrah”.',
  },
  {
    number: '25:74',
    title: 'For comfort in spouse and children',
    topics: ['companionship', 'loneliness'],
    endings: ['."'],
    transliteration:
      'Walladhīna yaqūlūna rabbanā hab lanā min azwājinā wa dhurriyyātinā qurrata a‘yuniw-waj‘alnā lil-muttaqīna imāmā.',
    note: 'The supplication begins at “Rabbanā”.',
  },
  {
    number: '27:19',
    title: 'Sulayman asks to be grateful and righteous',
    topics: ['gratitude'],
    excerpt: { tokenRange: [6, 24], translationBounds: ['My Lord, enable', 'righteous servants'] },
    transliteration:
      'Rabbi awzi‘nī an ashkura ni‘matakal-latī an‘amta ‘alayya wa ‘alā wālidayya wa an a‘mala sālihan tardāhu wa adkhilnī bi-rahmatika fī ‘ibādikas-sālihīn.',
    note: 'Sulayman’s supplication, which closes the ayah.',
  },
  {
    number: '114:1-6',
    title: 'Refuge from the retreating whisperer',
    topics: ['urges', 'anxiety'],
    endings: [',', ',', ',', ' -', ' -', '."'],
    transliteration:
      'Qul a‘ūdhu bi-rabbin-nās. Malikin-nās. Ilāhin-nās. Min sharril-waswāsil-khannās. Alladhī yuwaswisu fī sudūrin-nās. Minal-jinnati wan-nās.',
  },
  {
    number: '3:173',
    idSuffix: 'dhikr',
    title: 'Words of reliance on Allah',
    topics: ['dhikr', 'anxiety'],
    excerpt: { tokenRange: [14, 17], translationBounds: ['Sufficient for us', 'of affairs'] },
    transliteration: 'Hasbunallāhu wa ni‘mal-wakīl.',
    note: 'The closing words of the ayah: the believers’ answer to news of an army.',
  },
  {
    number: '1:2',
    title: 'Words of praise that open the Quran',
    topics: ['dhikr', 'gratitude'],
    transliteration: 'Alhamdu lillāhi rabbil-‘ālamīn.',
  },
];
