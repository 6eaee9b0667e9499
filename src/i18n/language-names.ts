import type { UiLang } from '@/types/language';

/** Each by its own name, so that it can be found from any other. */
export const UI_LANG_NAMES: Record<UiLang, string> = {
  de: 'Deutsch',
  ar: 'العربية',
  en: 'English',
};
