import type { NarrationEntry, QuranEntry } from './catalogue-entry';
import { dhikrEntries } from './dhikr';
import { quranDuasEntries } from './quran-duas';
import { quranHopeAndPatienceEntries } from './quran-hope-and-patience';
import { quranRemembranceEntries } from './quran-remembrance';
import { quranRepentanceEntries } from './quran-repentance';
import { quranSelfRestraintEntries } from './quran-self-restraint';
import { shiaDuasEntries } from './shia-duas';
import { shiaRemembranceEntries } from './shia-remembrance';
import { shiaRepentanceEntries } from './shia-repentance';
import { shiaSelfRestraintEntries } from './shia-self-restraint';
import { shiaSteadfastnessEntries } from './shia-steadfastness';
import { sunniDuasEntries } from './sunni-duas';
import { sunniRemembranceEntries } from './sunni-remembrance';
import { sunniRepentanceEntries } from './sunni-repentance';
import { sunniSelfRestraintEntries } from './sunni-self-restraint';
import { sunniSteadfastnessEntries } from './sunni-steadfastness';

export const quranEntries: QuranEntry[] = [
  ...quranRepentanceEntries,
  ...quranHopeAndPatienceEntries,
  ...quranSelfRestraintEntries,
  ...quranRemembranceEntries,
  ...quranDuasEntries,
];

export const narrationEntries: NarrationEntry[] = [
  ...sunniRepentanceEntries,
  ...sunniSelfRestraintEntries,
  ...sunniRemembranceEntries,
  ...sunniSteadfastnessEntries,
  ...shiaRepentanceEntries,
  ...shiaSelfRestraintEntries,
  ...shiaSteadfastnessEntries,
  ...shiaRemembranceEntries,
  ...sunniDuasEntries,
  ...shiaDuasEntries,
  ...dhikrEntries,
];
