import { Platform } from 'react-native';

export const SPACE = { hair: 4, small: 8, medium: 12, large: 16, section: 24 } as const;
export const RADIUS = { cell: 4, card: 8, popover: 10, sheet: 20 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 44;
export const TOOLBAR_HEIGHT = 52;
/** Lists and forms stop growing here, on tablets and in landscape. */
export const PAGE_WIDTH = 720;
export const PRESSED_OPACITY = 0.6;
export const MOTION_MS = 180;

export const TYPE = {
  screenTitle: { fontSize: 32, lineHeight: 40, fontWeight: '500' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  cardTitle: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TypeVariant = keyof typeof TYPE;

export const FONTS = {
  cop: 'NotoSansCoptic',
  ar: 'NotoNaskhArabic',
  /** Phones have Arabic in their system font; a browser may need ours. */
  system: Platform.select({
    web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, NotoNaskhArabic, NotoSansCoptic, sans-serif',
  }),
} as const;

/** Naskh runs small and its vowel marks tall; the jinkim and the overline need some room too. */
export const SCRIPT_METRICS = {
  de: { fontFamily: FONTS.system, size: 1, leading: 1.45, width: 1 },
  cop: { fontFamily: FONTS.cop, size: 1, leading: 1.55, width: 1.14 },
  ar: { fontFamily: FONTS.ar, size: 1.13, leading: 1.8, width: 0.86 },
} as const;
