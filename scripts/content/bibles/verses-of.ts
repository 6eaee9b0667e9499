import { possibleVerses } from '@/liturgy/reference';

import type { Bibles } from './verses';

/** The ids of a reference's verses in reading order, as far as any edition has them. */
export function versesOf(ref: string, bibles: Bibles): string[] {
  const editions = Object.values(bibles);
  return possibleVerses(ref).filter((id) => editions.some((verses) => verses.has(id)));
}
