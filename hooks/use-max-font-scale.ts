import { createContext, useContext } from 'react';

export const MaxFontScaleContext = createContext(2);

/** Returns the `maxFontSizeMultiplier` of a text whose own limit is `maxScale`. */
export function useMaxFontScale(maxScale?: number | null): number {
  return Math.min(maxScale ?? Infinity, useContext(MaxFontScaleContext));
}
