import type { NarrationEntry, QuranEntry } from './catalogue-entry';
import { dhikrEntries } from './dhikr';
import { quranDuasEntries } from './quran-duas';
import { quranHopeAndPatienceEntries } from './quran-hope-and-patience';
import { quranRemembranceEntries } from './quran-remembrance';
import { quranRepentanceEntries } from './quran-repentance';
import { quranSelfRestraintEntries } from './quran-self-restraint';
import { shiaDuasEntries } from './shia-duas';
import { sunniDuasEntries } from './sunni-duas';

export const quranEntries: QuranEntry[] = [
  ...quranRepentanceEntries,
  ...quranHopeAndPatienceEntries,
  ...quranSelfRestraintEntries,
  ...quranRemembranceEntries,
  ...quranDuasEntries,
];

export const narrationEntries: NarrationEntry[] = [...sunniDuasEntries, ...shiaDuasEntries, ...dhikrEntries];
