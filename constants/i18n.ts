// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishStrings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
