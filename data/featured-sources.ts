import type { Madhhab } from '@/domain/source';

type SourceIdByMadhhab = Record<Madhhab, string>;

export const SOS_BREATHING_DHIKR_IDS: SourceIdByMadhhab = {
  sunni: 'bukhari-6405-dhikr',
  shia: 'quran-3-173-dhikr',
};

export const SOS_REMEMBER_AYAH_IDS = [
  'quran-29-69',
  'quran-2-153',
  'quran-94-5-6',
  'quran-2-286',
  'quran-11-115',
  'quran-13-28',
  'quran-7-200',
] as const;

export const TAWBAH_DUA_IDS: SourceIdByMadhhab = { sunni: 'bukhari-6326', shia: 'sahifa-31' };

export const TOOL_DHIKR_IDS = {
  box: { sunni: 'muslim-2695-dhikr', shia: 'kafi-2-2-28-5-dhikr' },
  surf: { sunni: 'bukhari-6384-dhikr', shia: 'kafi-2-2-46-1-dhikr' },
  grounding: { sunni: 'quran-1-2', shia: 'quran-1-2' },
  distance: { sunni: 'bukhari-6115-dhikr', shia: 'kafi-2-1-187-2-dhikr' },
} satisfies Record<string, SourceIdByMadhhab>;

/** Keyed by milestone days. A certificate can be shared, so none of these ayat hints at the habit. */
export const CERTIFICATE_AYAH_IDS = {
  1: 'quran-99-7',
  7: 'quran-94-5-6',
  30: 'quran-29-69',
  60: 'quran-11-115',
  90: 'quran-2-153',
  180: 'quran-87-14-15',
  365: 'quran-16-96',
} as const;

export const APP_NAME_AYAH_ID = 'quran-17-25';
