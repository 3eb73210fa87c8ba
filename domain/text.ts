const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Counts code points, as Python's `len` does; `String.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts Arabic-Indic and Persian digits to ASCII. Both ranges start at a multiple of 16. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
