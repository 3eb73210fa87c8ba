import type { NarrationEntry, Speaker } from '@/data/sources/catalogue-entry';
import type { Madhhab, NarrationCollection, Source } from '@/domain/source';

import { buildCommonFields } from './build-common-fields';

interface CollectionDetails {
  name: string;
  shortName: string;
  madhhab: Madhhab;
  grader?: string;
}

const COLLECTIONS: Record<NarrationCollection, CollectionDetails> = {
  bukhari: { name: 'Sahih al-Bukhari', shortName: 'Bukhari', madhhab: 'sunni', grader: 'al-Bukhari' },
  muslim: { name: 'Sahih Muslim', shortName: 'Muslim', madhhab: 'sunni', grader: 'Muslim' },
  tirmidhi: { name: 'Jami‘ at-Tirmidhi', shortName: 'Tirmidhi', madhhab: 'sunni', grader: 'al-Albani' },
  abudawud: { name: 'Sunan Abi Dawud', shortName: 'Abu Dawud', madhhab: 'sunni', grader: 'al-Albani' },
  ibnmajah: { name: 'Sunan Ibn Majah', shortName: 'Ibn Majah', madhhab: 'sunni', grader: 'al-Albani' },
  kafi: { name: 'Al-Kafi', shortName: 'Al-Kafi', madhhab: 'shia', grader: 'al-Majlisi' },
  nahj: { name: 'Nahj al-Balagha', shortName: 'Nahj al-Balagha', madhhab: 'shia' },
  sahifa: { name: 'As-Sahifa as-Sajjadiyya', shortName: 'Sahifa Sajjadiyya', madhhab: 'shia' },
  kumayl: { name: 'Mafatih al-Jinan', shortName: 'Dua Kumayl', madhhab: 'shia' },
};

const SPEAKER_NAMES: Record<Speaker, string> = {
  prophet: 'The Prophet Muhammad',
  ali: 'Imam Ali',
  sajjad: 'Imam Zayn al-Abidin',
  baqir: 'Imam al-Baqir',
  sadiq: 'Imam as-Sadiq',
  baqirOrSadiq: 'Imam al-Baqir or Imam as-Sadiq',
  kazim: 'Imam al-Kazim',
  rida: 'Imam ar-Rida',
};

function formatCitations({ collection, number, book }: NarrationEntry): Pick<Source, 'ref' | 'shortRef'> {
  const { name, shortName } = COLLECTIONS[collection];
  const shortRef = `${shortName} ${number}`;
  switch (collection) {
    case 'kafi': {
      const [volume, , chapter, hadith] = number.split(':');
      return {
        ref: `${name}, volume ${volume}, Book of ${book}, chapter ${chapter}, hadith ${hadith}`,
        shortRef,
      };
    }
    case 'nahj': {
      const ref = `${name}, ${number.replace(':', ' ')}`;
      return { ref, shortRef: ref };
    }
    case 'sahifa':
      return { ref: `${name}, supplication ${number}`, shortRef };
    case 'kumayl':
      return { ref: `${shortName}, in ${name}`, shortRef: shortName };
    default:
      return { ref: `${name}, Book of ${book}, hadith ${number}`, shortRef };
  }
}

export function buildNarrationSource(entry: NarrationEntry): Source {
  const { madhhab, grader } = COLLECTIONS[entry.collection];
  return {
    ...buildCommonFields(entry.collection, entry),
    arabic: entry.arabic,
    translation: entry.translation,
    translationCredit: 'Awwab’s rendering of the meaning',
    ...formatCitations(entry),
    speaker: entry.speaker ? `${SPEAKER_NAMES[entry.speaker]} (peace be upon him)` : null,
    narrator: entry.narrator ?? null,
    grading: entry.grade ? `${entry.grade} (${grader})` : null,
    madhhab,
    isExcerpt: !entry.isComplete,
  };
}
