import { parseReference, verseId } from '@/liturgy/reference';

import type { Bibles } from './verses';

/** The longest chapter, Psalm 119. */
const MOST_VERSES = 176;

/** The ids of a reference's verses in reading order, as far as any edition has them. */
export function versesOf(ref: string, bibles: Bibles): string[] {
  const editions = Object.values(bibles);
  const ids: string[] = [];
  for (const { from, to } of parseReference(ref)) {
    for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
      const last = chapter === to.chapter ? to.verse : MOST_VERSES;
      for (let verse = chapter === from.chapter ? from.verse : 1; verse <= last; verse++) {
        const id = verseId({ book: from.book, chapter, verse });
        if (editions.some((verses) => verses.has(id))) ids.push(id);
      }
    }
  }
  return ids;
}
