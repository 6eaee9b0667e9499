import { createContext, use } from 'react';

import { type Palette, paletteOf } from '@/constants/palettes';
import type { UiLang } from '@/types/language';

export type Appearance = {
  colours: Palette;
  lang: UiLang;
  isRtl: boolean;
  /** The system's text size, which all of our text follows. */
  textScale: number;
};

export const AppearanceContext = createContext<Appearance>({
  colours: paletteOf('classic', false),
  lang: 'en',
  isRtl: false,
  textScale: 1,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}
