import { searchContents, selectContents } from '@/db/contents-queries';
import { contentsStateStore } from '@/stores/expansion-stores';
import type { BookId } from '@/types/content';
import type { ContentsNode } from '@/types/listing';

import { useLibrary } from './use-library';
import { useLoaded } from './use-loaded';
import { useStore } from './use-store';

export type ContentsEntry = ContentsNode & { isOpen: boolean; isMatch: boolean };

/** A book's tree as far as it is open, or the nodes whose titles match the query. */
export function useContents(bookId: BookId, query: string): ContentsEntry[] | undefined {
  const { db } = useLibrary();
  const openIds = useStore(contentsStateStore).map(({ sectionId }) => sectionId);
  const isMatch = query.trim() !== '';
  return useLoaded(JSON.stringify([bookId, query, openIds]), async () => {
    const nodes = await (isMatch
      ? searchContents(db, bookId, query)
      : selectContents(db, bookId, openIds));
    return nodes.map((node) => ({ ...node, isMatch, isOpen: openIds.includes(node.id) }));
  }).value;
}
