import { UI_LANGS, type UiLang } from '@/types/language';

import { deviceLocale } from './device-locale';

/** The device's language where the interface has it, otherwise English. */
export function deviceLanguage(): UiLang {
  const language = deviceLocale()?.toLowerCase().split(/[-_]/)[0];
  return UI_LANGS.find((lang) => lang === language) ?? 'en';
}
