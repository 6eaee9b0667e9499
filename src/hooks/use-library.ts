import { createContext, use } from 'react';

import type { Library } from '@/db/library';
import type { Catalog } from '@/types/catalog';
import type { BibleId } from '@/types/scripture';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { useSetting } from './use-setting';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('The books are not open yet');
  return library;
}

export function useCatalog(): Catalog {
  return useLibrary().catalog;
}

/** The chosen German Bible, or the default in a build that lacks it. */
export function useBible(): BibleId {
  const chosen = useSetting('bibleTranslationId');
  const isIncluded = useCatalog().translations.some(({ id }) => id === chosen);
  return isIncluded ? chosen : DEFAULT_SETTINGS.bibleTranslationId;
}
