import { transliterate } from '@/liturgy/transliterate';
import { BIBLE_IDS, type BibleId } from '@/types/scripture';

import type { Bibles } from './bibles/verses';
import { versesOf } from './bibles/verses-of';

export type CitedVerse = {
  de: Partial<Record<BibleId, string>>;
  cop: string | null;
  copTranslit: string | null;
  ar: string | null;
};

export type CitedScripture = { passages: Map<string, string[]>; verses: Map<string, CitedVerse> };

/** Only the verses that some text cites are stored. */
export function citedScripture(refs: string[], bibles: Bibles): CitedScripture {
  const passages = new Map([...new Set(refs)].map((ref) => [ref, versesOf(ref, bibles)]));
  const verses = [...new Set([...passages.values()].flat())].map((id): [string, CitedVerse] => {
    const cop = bibles.cop.get(id) ?? null;
    const de = Object.fromEntries(BIBLE_IDS.map((bible) => [bible, bibles[bible].get(id)]));
    return [id, { de, cop, copTranslit: cop && transliterate(cop), ar: bibles.ar.get(id) ?? null }];
  });
  return { passages, verses: new Map(verses) };
}
