import type { TextLang, UiLang } from './language';
import type { BibleId } from './scripture';

export const SCHEMES = ['classic', 'sepia', 'contrast'] as const;
export type Scheme = (typeof SCHEMES)[number];

export const DARK_MODES = ['system', 'light', 'dark'] as const;
export type DarkMode = (typeof DARK_MODES)[number];

export const FONT_SCALE = { min: 0.8, max: 2, step: 0.1 } as const;

export type Settings = {
  uiLang: UiLang;
  /** One to three, from the left. */
  textLangs: TextLang[];
  fontScale: number;
  scheme: Scheme;
  dark: DarkMode;
  /** Shows the Coptic column in Latin letters. */
  copticInLatin: boolean;
  bibleTranslationId: BibleId;
  eveHour: number;
  extraPatriarchs: boolean;
  diagnostics: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  uiLang: 'en',
  textLangs: ['de', 'cop', 'ar'],
  fontScale: 1,
  scheme: 'classic',
  dark: 'system',
  copticInLatin: false,
  bibleTranslationId: 'luther',
  eveHour: 18,
  extraPatriarchs: false,
  diagnostics: false,
};
