import type { QuranEntry, QuranExcerpt } from '@/data/sources/catalogue-entry';
import type { Source } from '@/domain/source';

import { buildCommonFields } from './build-common-fields';
import { readQuranPassage } from './quran-text';

/** Marks a division of the printed Quran and is not part of the ayah. */
const HIZB_MARK = '\u06de';

function sliceArabic(arabic: string, { tokenRange: [firstToken, lastToken] }: QuranExcerpt): string {
  return arabic
    .split(' ')
    .slice(firstToken - 1, lastToken)
    .join(' ');
}

function sliceTranslation(
  translation: string,
  { translationBounds: [firstWords, lastWords] }: QuranExcerpt,
): string {
  const startIndex = translation.indexOf(firstWords);
  const endIndex = translation.indexOf(lastWords, startIndex);
  if (startIndex === -1 || endIndex === -1) {
    throw new Error(`translationBounds ["${firstWords}", "${lastWords}"] are not in "${translation}"`);
  }
  return translation.slice(startIndex, endIndex + lastWords.length);
}

export function buildQuranSource(entry: QuranEntry): Source {
  const { number, excerpt, endings } = entry;
  const { surahName, ayat } = readQuranPassage(number);
  const arabic = ayat.map((ayah) => ayah.arabic.replace(HIZB_MARK, '').trim()).join('\n');
  const translation = ayat
    .map((ayah) => (excerpt ? sliceTranslation(ayah.translation, excerpt) : ayah.translation))
    // quran-json has a stray space before some closing quotation marks.
    .map((text, index) => text.replaceAll(' " ', '" ') + (endings?.[index] ?? '.'))
    .join('\n');
  return {
    ...buildCommonFields('quran', entry),
    arabic: excerpt ? sliceArabic(arabic, excerpt) : arabic,
    translation,
    translationCredit: 'Saheeh International',
    ref: `Quran, Surah ${surahName} ${number}`,
    shortRef: `${surahName} ${number}`,
    speaker: null,
    narrator: null,
    grading: null,
    madhhab: 'both',
    isExcerpt: excerpt !== undefined,
  };
}
