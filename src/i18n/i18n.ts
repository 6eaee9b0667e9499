// Hermes lacks Intl.PluralRules, and Arabic has a dual.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import ar from '@/locales/ar.json';
import de from '@/locales/de.json';
import en from '@/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, de: de satisfies typeof en, ar: ar satisfies typeof en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
