import { z } from 'zod';

import { countCharacters } from './text';

export const MIN_ALIAS_LENGTH = 3;
export const MAX_ALIAS_LENGTH = 20;
export const MAX_WHY_LENGTH = 2000;

export const SEXES = ['man', 'woman'] as const;
export const MADHHABS = ['sunni', 'shia'] as const;

const ALIAS_ADJECTIVES = [
  'Quiet',
  'Steady',
  'Patient',
  'Gentle',
  'Bright',
  'Calm',
  'Hopeful',
  'Early',
  'Clear',
  'Brave',
  'Still',
  'Rising',
];
const ALIAS_NOUNS = [
  'Cedar',
  'Olive',
  'River',
  'Lantern',
  'Falcon',
  'Harbour',
  'Dawn',
  'Palm',
  'Oasis',
  'Compass',
  'Meadow',
  'Summit',
];

export const aliasSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .refine(
    (alias) => countCharacters(alias) >= MIN_ALIAS_LENGTH && countCharacters(alias) <= MAX_ALIAS_LENGTH,
  );

export const whyTextSchema = z
  .string()
  .trim()
  .refine((whyText) => countCharacters(whyText) <= MAX_WHY_LENGTH);

/** `getRandom` returns a number from 0 up to but excluding 1. */
export function suggestAlias(getRandom: () => number): string {
  return [ALIAS_ADJECTIVES, ALIAS_NOUNS]
    .map((words) => words[Math.floor(getRandom() * words.length)])
    .join('');
}
