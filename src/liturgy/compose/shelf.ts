import type { Block, Section, TextBlock, Verse } from '@/types/content';
import type { Cells } from '@/types/language';
import type { Reading } from '@/types/scripture';

/** What has been read from the database so far, with the passages in one German Bible. */
export type Shelf = {
  sections: Map<string, Section>;
  /** By section id. */
  blocks: Map<string, Block[]>;
  /** By reference. */
  passages: Map<string, Verse[]>;
  /** By Katameros key. */
  readings: Map<string, Reading[]>;
};

/** What a composition asked the shelf for in vain. */
export type Wants = Record<'blocks' | 'passages' | 'readings', Set<string>>;

/** A block's own cells, and where it has none, those of the verses that it names. */
export function cellsOf(block: TextBlock, verses: Verse[] = []): Cells {
  const joined = (column: keyof Cells): string | null =>
    verses
      .map((verse) => verse[column])
      .filter(Boolean)
      .join(' ') || null;
  return {
    de: block.de ?? joined('de'),
    cop: block.cop ?? joined('cop'),
    copTranslit: block.copTranslit ?? joined('copTranslit'),
    ar: block.ar ?? joined('ar'),
  };
}
