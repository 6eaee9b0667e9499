import { BOOK_IDS } from '@/types/content';

import { type Draft, type Drafts, includesOf } from '../draft';
import type { Faults } from './faults';
import type { WrittenBooks } from './read-books';

/** Finds dangling ids, missing titles, circles of includes, and sections that nothing includes. */
export function checkStructure(drafts: Drafts, books: WrittenBooks, faults: Faults): void {
  const included = new Set<string>(BOOK_IDS);
  for (const draft of drafts.values()) {
    const sectionWhere = books.sections.get(draft.id)?.where ?? draft.id;
    if (draft.nextId && !drafts.get(draft.nextId)?.titles) {
      faults.add(sectionWhere, `next: there is no titled section "${draft.nextId}"`);
    }
    for (const block of draft.blocks) {
      if (block.kind !== 'include' && block.kind !== 'link') continue;
      const where = draft.origins?.get(block.key)?.where ?? sectionWhere;
      const target = drafts.get(block.linkTarget);
      const needsTitle = draft.folder || block.kind === 'link' || block.choice || block.open;
      if (!target) faults.add(where, `there is no section "${block.linkTarget}"`);
      else if (needsTitle && !target.titles) faults.add(where, `"${target.id}" needs a title`);
      if (block.kind === 'include') included.add(block.linkTarget);
    }
  }

  const finished = new Set<string>();
  function findCircle(draft: Draft | undefined, trail: string[]): void {
    if (!draft || finished.has(draft.id)) return;
    if (trail.includes(draft.id)) {
      faults.add(books.sections.get(draft.id)?.where ?? draft.id, `"${draft.id}" includes itself`);
      return;
    }
    for (const { linkTarget } of includesOf(draft)) {
      findCircle(drafts.get(linkTarget), [...trail, draft.id]);
    }
    finished.add(draft.id);
  }

  for (const { id, where } of books.sections.values()) {
    findCircle(drafts.get(id), []);
    if (!included.has(id)) faults.add(where, `nothing includes "${id}"`);
  }
}
