import chroma, { contrast, mix } from 'chroma-js';

import { memoize } from '@/liturgy/memoize';
import type { Speaker } from '@/types/content';
import type { Scheme } from '@/types/settings';

type Seed = Record<'page' | 'card' | 'text' | 'accent' | 'tint' | 'selected' | 'border', string>;

/** The colours that text may have. Each is legible on every one of `GROUNDS`. */
export const INKS = [
  'text',
  'secondary',
  'accent',
  'danger',
  'priest',
  'deacon',
  'people',
  'reader',
] as const;
export type Ink = (typeof INKS)[number];
export const GROUNDS = ['page', 'card', 'selected'] as const;

export type Palette = Seed & Record<Ink | Speaker | 'onAccent', string> & { isDark: boolean };

const SEEDS: Record<Scheme, Record<'light' | 'dark', Seed>> = {
  classic: {
    light: {
      page: '#f2f7fd',
      card: '#ffffff',
      text: '#1d2a38',
      accent: '#005bdd',
      tint: '#bfd6f7',
      selected: '#e0e1e6',
      border: '#d5deeb',
    },
    dark: {
      page: '#2c2c2c',
      card: '#212121',
      text: '#eaeaea',
      accent: '#4084e5',
      tint: '#0044a6',
      selected: '#383c42',
      border: '#454545',
    },
  },
  sepia: {
    light: derived({ page: '#f4ecd8', text: '#3b2f20', accent: '#9a3b12' }),
    dark: derived({ page: '#262019', text: '#eadfc8', accent: '#e09a5a' }),
  },
  contrast: {
    light: {
      ...derived({ page: '#ffffff', text: '#000000', accent: '#0033cc' }),
      border: '#595959',
    },
    dark: {
      ...derived({ page: '#000000', text: '#ffffff', accent: '#ffd500' }),
      border: '#a6a6a6',
    },
  },
};
const HUES = {
  danger: '#d32f2f',
  priest: '#b3261e',
  deacon: '#1b7a43',
  people: '#1f6fd0',
  reader: '#8445bc',
};

export function leastContrast(scheme: Scheme): number {
  return scheme === 'contrast' ? 7 : 4.5;
}

export function paletteOf(scheme: Scheme, isDark: boolean): Palette {
  return paletteNamed(`${scheme} ${isDark ? 'dark' : 'light'}`);
}

const paletteNamed = memoize((name): Palette => {
  const [scheme, mode] = name.split(' ') as [Scheme, 'light' | 'dark'];
  const seed = SEEDS[scheme][mode];
  const isDark = mode === 'dark';

  function legible(colour: string | chroma.Color): string {
    let ink = chroma(colour);
    const isFaint = (ground: string): boolean =>
      contrast(ink.hex(), ground) < leastContrast(scheme);
    while (GROUNDS.some((ground) => isFaint(seed[ground]))) ink = ink.brighten(isDark ? 0.1 : -0.1);
    return ink.hex();
  }

  const hues = Object.entries(HUES).map(([ink, hue]) => [ink, legible(hue)]);
  return {
    ...seed,
    ...(Object.fromEntries(hues) as typeof HUES),
    isDark,
    accent: legible(seed.accent),
    secondary: legible(mix(seed.text, seed.page, isDark ? 0.25 : 0.45, 'rgb').desaturate(0.3)),
    onAccent: seed.card,
  };
});

function derived({ page, text, accent }: Pick<Seed, 'page' | 'text' | 'accent'>): Seed {
  const towards = (colour: string, share: number): string => mix(page, colour, share, 'rgb').hex();
  const card = chroma(page).brighten(0.25).hex();
  return {
    page,
    text,
    accent,
    card,
    tint: towards(accent, 0.22),
    selected: towards(text, 0.1),
    border: towards(text, 0.18),
  };
}
