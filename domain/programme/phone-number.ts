import { normalizeDigits } from '@/domain/text';

// Contacts apps wrap a copied number in invisible direction marks and use non-breaking hyphens.
const SEPARATORS = /[\s()./\u200e-\u2015\u202a-\u202e\u2066-\u2069-]/g;
const PARENTHESIZED_TRUNK_PREFIX = /(\d\s*)\(0\)/;

/** Returns the digits with any leading plus sign, or null when `text` is not a phone number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = normalizeDigits(text).replace(PARENTHESIZED_TRUNK_PREFIX, '$1').replace(SEPARATORS, '');
  return /^\+?\d{5,17}$/.test(phoneNumber) ? phoneNumber : null;
}
