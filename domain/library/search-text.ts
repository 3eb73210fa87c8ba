import { normalizeDigits } from '@/domain/text';

type Replacement = readonly [pattern: RegExp, replacement: string];

/** Uthmani and everyday spelling differ mostly in alif and hamza, so both letters are dropped. */
const ARABIC_REPLACEMENTS: Replacement[] = [
  [/\u0648\u0670(?=\u0629)/g, ''],
  [/[\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g, ''],
  [/[ءاٱ]/g, ''],
  [/[ىی]/g, 'ي'],
  [/[ةہ]/g, 'ه'],
  [/ک/g, 'ك'],
];

/** Merges romanisations such as tawbah, tawba and tauba, or Yusuf, Yoosuf and Yousuf. */
const LATIN_REPLACEMENTS: Replacement[] = [
  [/[\u0300-\u036f'`‘’ʿʾ]/g, ''],
  [/ee/g, 'i'],
  [/o[ou]/g, 'u'],
  [/([a-z])\1+/g, '$1'],
  [/au/g, 'aw'],
  [/([a-z]{3}a)h\b/g, '$1'],
];

const SEPARATOR_REPLACEMENTS: Replacement[] = [
  [/(\d)\s*[:./,]\s*(?=\d)/g, '$1_'],
  [/([a-z])(?=\d)/g, '$1 '],
  [/[^a-z0-9_\u0621-\u064a]+/g, ' '],
];

/** Reduces `text` to space-separated terms in one spelling. A reference such as 39:53 stays one term. */
export function normalizeSearchText(text: string): string {
  return [...ARABIC_REPLACEMENTS, ...LATIN_REPLACEMENTS, ...SEPARATOR_REPLACEMENTS]
    .reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      normalizeDigits(text).normalize('NFKD').toLowerCase(),
    )
    .trim();
}
