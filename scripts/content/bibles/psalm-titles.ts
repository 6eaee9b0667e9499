import type { Verses } from './verses';

/** Cuts from each psalm's first verse the title that an edition runs into it. */
export function dropPsalmTitles(
  verses: Verses,
  withoutTitle: (text: string, psalm: number) => string,
): Verses {
  for (let psalm = 1; psalm <= 150; psalm++) {
    const id = `Ps.${psalm}.1`;
    const text = verses.get(id);
    if (text) verses.set(id, withoutTitle(text, psalm));
  }
  return verses;
}
