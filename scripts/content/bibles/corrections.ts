import type { Verses } from './verses';

/** Typing errors by English verse id: what the edition has, and what it should have. */
export type Corrections = Record<string, [wrong: string, right: string]>;

export function correct(verses: Verses, corrections: Corrections): Verses {
  for (const [id, [wrong, right]] of Object.entries(corrections)) {
    const text = verses.get(id);
    if (text) verses.set(id, text.replace(wrong, right));
  }
  return verses;
}
