import { cellsOf } from '@/liturgy/compose/shelf';
import { childRowId } from '@/liturgy/row-id';
import type { BookId, TextBlock } from '@/types/content';
import type { Titles } from '@/types/language';
import type { SearchHit } from '@/types/listing';
import type { BibleId } from '@/types/scripture';

import { type Database, selectItems } from './database';
import { BLOCK_JSON, selectPassages } from './text-queries';
import { wordMatch } from './word-match';

export const MOST_HITS = 60;

type Found = {
  bookId: BookId;
  rootId: string;
  rowId: string;
  path: (Titles | null)[];
  line: number;
  ref: string | null;
  block: TextBlock | null;
};

/** The first matching row of each prayer and reading; the words as a phrase come first. */
export async function searchTexts(
  db: Database,
  query: string,
  bible: BibleId,
): Promise<SearchHit[]> {
  const match = wordMatch(query);
  if (!match) return [];
  const found = await selectItems<Found>(
    db,
    `WITH matching AS MATERIALIZED (
       SELECT position, instr(textKey, ?) AS phraseAt, instr(textKey, ?) AS wordAt
       FROM search WHERE ${match.allIn('textKey')}
       ORDER BY phraseAt = 0, position LIMIT ${MOST_HITS}),
     hit AS (
       SELECT *, substr(textKey, 1, iif(phraseAt, phraseAt, wordAt)) AS lead
       FROM matching JOIN search USING (position)),
     lined AS (SELECT *, length(lead) - length(replace(lead, char(10), '')) AS line FROM hit)
     SELECT json_object(
       'bookId', bookId, 'rootId', rootId, 'rowId', rowPath, 'line', line, 'ref', ref,
       'path', json_array(
         json((SELECT titles FROM section WHERE id = rootId)),
         json((SELECT titles FROM section WHERE id = titleId AND id <> rootId))),
       'block', json((SELECT ${BLOCK_JSON} FROM block
         WHERE block.sectionId = lined.sectionId AND "order" = line))) AS item
     FROM lined ORDER BY phraseAt = 0, position`,
    [match.phrase, match.words[0] ?? '', ...match.words],
  );
  const refs = found.flatMap(({ ref, block }) => ref ?? block?.ref ?? []);
  const passages = await selectPassages(db, refs, bible);

  return found.flatMap(({ bookId, rootId, rowId, path, line, ref, block }) => {
    const verse = ref ? passages.get(ref)?.[line] : undefined;
    const cells = block ? cellsOf(block, passages.get(block.ref ?? '')) : verse;
    const key = block?.key ?? verse?.ref;
    if (!cells || !key) return [];
    const place = { sectionId: rootId, rowId: childRowId(rowId, key) };
    return {
      bookId,
      path: path.filter((titles) => titles !== null),
      ref: verse?.ref,
      cells,
      place,
    };
  });
}
