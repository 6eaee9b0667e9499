import type { BookId } from '@/types/content';
import type { ContentsNode } from '@/types/listing';

import { type Database, IN_LIST, selectItems } from './database';
import { wordMatch } from './word-match';

const MOST_MATCHES = 200;

const SELECT_NODES = `
  SELECT json_object(
    'id', node.id, 'parentId', parentId, 'depth', depth, 'titles', json(section.titles),
    'parentTitles', json((SELECT titles FROM section WHERE id = withinId)),
    'hasChildren', json(iif(hasChildren, 'true', 'false')), 'folder', json(iif(folder, 'true', 'false')),
    'place', json_patch('{}', json_object('sectionId', rootId, 'rowId', rowPath))) AS item
  FROM contents node JOIN section ON section.id = sectionId`;

/** The nodes of a book that show while the given ones are open, in order. */
export async function selectContents(
  db: Database,
  bookId: BookId,
  openIds: string[],
): Promise<ContentsNode[]> {
  const nodes = await selectItems<ContentsNode>(
    db,
    `${SELECT_NODES} WHERE parentId ${IN_LIST} AND +bookId = ? ORDER BY position`,
    [JSON.stringify([bookId, ...openIds]), bookId],
  );
  const shown = new Set<string>([bookId]);
  return nodes.filter(({ id, parentId }) => shown.has(parentId) && shown.add(id));
}

/** Nodes whose title matches in any language, the least nested first. */
export async function searchContents(
  db: Database,
  bookId: BookId,
  query: string,
): Promise<ContentsNode[]> {
  const match = wordMatch(query);
  if (!match) return [];
  return selectItems(
    db,
    `${SELECT_NODES} WHERE bookId = ? AND ${match.allIn('titleKey')}
     ORDER BY NOT instr(titleKey, ?), depth, position LIMIT ${MOST_MATCHES}`,
    [bookId, ...match.words, match.phrase],
  );
}
