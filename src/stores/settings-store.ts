import * as z from 'zod/mini';

import { deviceLanguage } from '@/i18n/device-language';
import { TEXT_LANGS, type TextLang, UI_LANGS } from '@/types/language';
import { BIBLE_IDS } from '@/types/scripture';
import { DARK_MODES, DEFAULT_SETTINGS, FONT_SCALE, SCHEMES, type Settings } from '@/types/settings';

import { moved } from './moved';
import { createPersistedStore } from './persisted-store';
import { salvageFields } from './salvage';

const FIELDS = {
  uiLang: z.enum(UI_LANGS),
  textLangs: z.array(z.enum(TEXT_LANGS)).check(
    z.minLength(1),
    z.refine((langs) => new Set(langs).size === langs.length),
  ),
  fontScale: z.number().check(z.gte(FONT_SCALE.min), z.lte(FONT_SCALE.max)),
  scheme: z.enum(SCHEMES),
  dark: z.enum(DARK_MODES),
  copticInLatin: z.boolean(),
  bibleTranslationId: z.enum(BIBLE_IDS),
  eveHour: z.int().check(z.gte(0), z.lte(23)),
  extraPatriarchs: z.boolean(),
  diagnostics: z.boolean(),
};

const initial: Settings = { ...DEFAULT_SETTINGS, uiLang: deviceLanguage() };

export const settingsStore = createPersistedStore({
  key: 'settings',
  initial,
  salvage: (data) => salvageFields<Settings>(data, FIELDS, initial),
});

export function changeSettings(change: Partial<Settings>): void {
  settingsStore.set({ ...settingsStore.get(), ...change });
}

export function stepFontScale(steps: number): void {
  const scale = Math.round((settingsStore.get().fontScale + steps * FONT_SCALE.step) * 10) / 10;
  changeSettings({ fontScale: Math.min(FONT_SCALE.max, Math.max(FONT_SCALE.min, scale)) });
}

/** A language that is switched on goes to the end. The last one cannot be switched off. */
export function toggleTextLang(lang: TextLang): void {
  const { textLangs } = settingsStore.get();
  const others = textLangs.filter((other) => other !== lang);
  if (others.length === 0) return;
  changeSettings({ textLangs: textLangs.includes(lang) ? others : [...others, lang] });
}

export function moveTextLang(from: number, to: number): void {
  changeSettings({ textLangs: moved(settingsStore.get().textLangs, from, to) });
}
