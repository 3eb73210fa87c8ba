import type { Source, SourceKind, SourceTopic } from '@/domain/source';

const TOPIC_KEYWORDS: Record<SourceTopic, string> = {
  repentance: 'tawbah tobah istighfar relapse slip التوبة الاستغفار',
  hope: 'raja despair الرجاء الأمل',
  patience: 'sabr sabar الصبر',
  mercy: 'rahmah rehmat الرحمة',
  urges: 'nafs waswas waswasah shahwah temptation craving lust الشهوة',
  dhikr: 'zikr thikr adhkar azkar tasbih remembrance الذكر',
  prayer: 'salah salat solat namaz الصلاة',
  habits: 'istiqamah consistency routine discipline الاستقامة',
  anxiety: 'tawakkul anxious worry stress sadness القلق',
  loneliness: 'lonely alone',
  shame: 'guilt ashamed',
  gaze: 'eyes glance النظر',
  chastity: 'iffah haya modesty purity العفة',
  companionship: 'suhbah friends brotherhood sisterhood الصحبة',
  gratitude: 'shukr shukar thankful الشكر',
};

const KIND_KEYWORDS: Record<SourceKind, string> = {
  quran: '',
  hadith: 'hadis ahadith narration الحديث',
  dua: 'duas doa supplication الدعاء',
};

const COLLECTION_KEYWORDS: Record<Source['collection'], string> = {
  quran: 'koran surat ayah ayat verse القرآن',
  bukhari: 'البخاري',
  muslim: 'مسلم',
  tirmidhi: 'sunan al-tirmizi الترمذي',
  abudawud: 'daud أبو داود',
  ibnmajah: 'ابن ماجه',
  kafi: 'usul الكافي',
  nahj: 'nahjul نهج البلاغة',
  sahifa: 'al-sahifa الصحيفة السجادية',
  kumayl: 'kumail komail كميل',
};

/** Lists the words under which people look for `source` but which its text may lack. */
export function listSearchKeywords({ topics, kind, collection }: Source): string[] {
  return [
    ...topics,
    ...topics.map((topic) => TOPIC_KEYWORDS[topic]),
    kind,
    KIND_KEYWORDS[kind],
    collection,
    COLLECTION_KEYWORDS[collection],
  ];
}

/** Lists the numbers that identify `source`; "94:5-6" gives 94, 5, 94:5, 6 and 94:6. */
export function listReferenceNumbers({ collection, number }: Source): string[] {
  const parts = (number.match(/\d+/g) ?? []).map(Number);
  if (collection !== 'quran') return [number, parts.slice(0, -1).join(':'), ...parts.map(String)];
  const [surah, firstAyah = 0, lastAyah = firstAyah] = parts;
  const ayat = Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => firstAyah + index);
  return [String(surah), ...ayat.flatMap((ayah) => [String(ayah), `${surah}:${ayah}`])];
}
