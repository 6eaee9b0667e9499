import { childRowId } from '@/liturgy/row-id';
import { searchKey } from '@/liturgy/search-key';
import { BOOK_IDS, type BookId } from '@/types/content';

import { type Draft, type Drafts, includesOf } from '../draft';
import type { TableRow } from './write-database';

/** Below this, a service's seasonal variants would bury its order. */
const DEEPEST_IN_A_TEXT = 3;

type Parent = { id: string; sectionId: string; depth: number; bookId: BookId };
type InText = { rootId: string; rowId: string; level: number };

/** The table of contents of each book: its folders, its texts, and the prayers in each text. */
export function contentsRows(drafts: Drafts): TableRow[] {
  const rows: TableRow[] = [];
  const titleKeys = new Map<string, string>();

  function addNode(draft: Draft, parent: Parent, id: string, inText: InText): void {
    const titles = [...new Set(Object.values(draft.titles ?? {}))];
    const titleKey = titleKeys.get(draft.id) ?? titles.map((title) => searchKey(title)).join('\n');
    titleKeys.set(draft.id, titleKey);
    const { bookId, depth } = parent;
    const row: TableRow = {
      ...{ bookId, id, parentId: parent.id, depth, sectionId: draft.id, titleKey },
      ...{ rootId: inText.rootId, rowPath: inText.level > 0 ? inText.rowId : null },
      withinId: inText.level > 0 ? inText.rootId : parent.sectionId,
    };
    const countBefore = rows.push(row);
    addChildren(draft, { bookId, id, sectionId: draft.id, depth: depth + 1 }, inText);
    row.hasChildren = rows.length > countBefore;
  }

  function addChildren(draft: Draft, parent: Parent, at: InText, idPrefix: string = parent.id): void {
    for (const block of includesOf(draft)) {
      const child = drafts.get(block.linkTarget);
      if (!child) continue;
      if (draft.folder) {
        addNode(child, parent, childRowId(parent.id, block.key), { rootId: child.id, rowId: child.id, level: 0 });
        continue;
      }
      const rowId = childRowId(at.rowId, block.key);
      const id = childRowId(idPrefix, block.key);
      if (!child.titles || block.inline) addChildren(child, parent, { ...at, rowId }, id);
      else if (at.level < DEEPEST_IN_A_TEXT) {
        addNode(child, parent, id, { ...at, rowId, level: at.level + 1 });
      }
    }
  }

  for (const bookId of BOOK_IDS) {
    const book = drafts.get(bookId);
    const top = { rootId: bookId, rowId: bookId, level: 0 };
    if (book) addChildren(book, { bookId, id: bookId, sectionId: bookId, depth: 0 }, top);
  }
  return rows;
}
