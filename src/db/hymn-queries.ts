import type { Hymn } from '@/types/listing';

import { type Database, selectItems } from './database';
import { wordMatch } from './word-match';

/** Nobody reads further down a list of results. */
const MOST_MATCHES = 200;

const SELECT_HYMNS = `SELECT json_object(
  'sectionId', hymn.sectionId, 'titleAr', titleAr, 'firstLetter', firstLetter) AS item`;

export function selectHymns(db: Database): Promise<Hymn[]> {
  return selectItems(db, `${SELECT_HYMNS} FROM hymn ORDER BY position`);
}

/** Hymns whose title matches, then those whose words do. */
export async function searchHymns(db: Database, query: string): Promise<Hymn[]> {
  const match = wordMatch(query);
  if (!match) return [];
  const byTitle = await selectItems<Hymn>(
    db,
    `${SELECT_HYMNS} FROM hymn WHERE ${match.allIn('titleKey')}
     ORDER BY instr(titleKey, ?) <> 1, NOT instr(titleKey, ?), position LIMIT ${MOST_MATCHES}`,
    [...match.words, match.phrase, match.phrase],
  );
  if (byTitle.length === MOST_MATCHES) return byTitle;
  const byWords = await selectItems<Hymn>(
    db,
    `${SELECT_HYMNS} FROM search JOIN hymn ON hymn.position = hymnPosition
     WHERE ${match.allIn('textKey')}
     ORDER BY NOT instr(textKey, ?), hymn.position LIMIT ${MOST_MATCHES}`,
    [...match.words, match.phrase],
  );
  return [...new Map([...byTitle, ...byWords].map((hymn) => [hymn.sectionId, hymn])).values()];
}
