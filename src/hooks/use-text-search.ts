import { MOST_HITS, searchTexts } from '@/db/search-queries';
import type { SearchHit } from '@/types/listing';

import { useBible, useLibrary } from './use-library';
import { useLoaded } from './use-loaded';

export type TextSearch = { query: string; hits: SearchHit[]; isCut: boolean };

/** Undefined until there is a query and its first answer. */
export function useTextSearch(query: string): TextSearch | undefined {
  const { db } = useLibrary();
  const bible = useBible();
  const { value } = useLoaded(`${bible} ${query}`, async () => {
    const hits = await searchTexts(db, query, bible);
    return { query, hits, isCut: hits.length >= MOST_HITS };
  });
  return query.trim() && value?.query.trim() ? value : undefined;
}
