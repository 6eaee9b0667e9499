import chroma, { contrast } from 'chroma-js';
import { describe, expect, it } from 'vitest';

import { SCHEMES } from '@/types/settings';

import { GROUNDS, INKS, paletteOf } from '../palettes';

const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground] as const)),
  ['text', 'tint'] as const,
  ['onAccent', 'accent'] as const,
];

describe.each(SCHEMES)('%s', (scheme) => {
  const least = scheme === 'contrast' ? 7 : 4.5;

  it.each(['light', 'dark'])(`reaches ${least}:1 for all text in %s`, (mode) => {
    const palette = paletteOf(scheme, mode === 'dark');
    expect(chroma(palette.page).luminance() < 0.5).toBe(mode === 'dark');
    for (const [ink, ground] of PAIRS) {
      const ratio = contrast(palette[ink], palette[ground]);
      expect.soft(ratio, `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);
    }
  });
});
