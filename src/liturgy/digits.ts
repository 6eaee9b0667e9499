import type { UiLang } from '@/types/language';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Writes the digits of a text or number as the language does. */
export function localDigits(text: string | number, lang: UiLang): string {
  if (lang !== 'ar') return String(text);
  return String(text).replace(/\d/g, (digit) => ARABIC_DIGITS.charAt(Number(digit)));
}
