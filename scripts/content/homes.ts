import { childRowId } from '@/liturgy/row-id';
import { BOOK_IDS, type BookId } from '@/types/content';

import { type Draft, type Drafts, includesOf } from './draft';
import { LITURGICAL_HYMNS_ID } from './generated/hymns';

/** Where a section is read: as the text `rootId`, or in it at `rowId`. */
export type Home = { bookId: BookId; rootId: string; rowId: string; titleId: string };

/** A section in a folder is its own home. Any other lives in the service that it belongs to. */
export function findHomes(drafts: Drafts): Map<string, Home> {
  const homes = new Map<string, Home>();

  function visitFolder(id: string, bookId: BookId): void {
    const draft = drafts.get(id);
    if (!draft || homes.has(id)) return;
    homes.set(id, { bookId, rootId: id, rowId: id, titleId: id });
    if (!draft.folder || id === LITURGICAL_HYMNS_ID) return;
    for (const { linkTarget } of includesOf(draft)) visitFolder(linkTarget, bookId);
  }
  for (const bookId of BOOK_IDS) visitFolder(bookId, bookId);

  // A text first claims the sections named after it, so St Gregory's stay out of St Basil.
  const texts = [...homes.values()].filter(({ rootId }) => !drafts.get(rootId)?.folder);
  for (const claimsAll of [false, true]) {
    for (const text of texts) {
      const seen = new Set<string>();
      const visit = (draft: Draft | undefined, at: Home): void => {
        for (const { key, linkTarget: id, inline } of draft ? includesOf(draft) : []) {
          if (seen.has(id) || homes.get(id)?.rowId === id) continue;
          seen.add(id);
          const titleId = drafts.get(id)?.titles && !inline ? id : at.titleId;
          const home = { ...at, rowId: childRowId(at.rowId, key), titleId };
          if (!homes.has(id) && (claimsAll || id.startsWith(`${at.rootId}/`))) homes.set(id, home);
          visit(drafts.get(id), home);
        }
      };
      visit(drafts.get(text.rootId), text);
    }
  }
  return homes;
}
