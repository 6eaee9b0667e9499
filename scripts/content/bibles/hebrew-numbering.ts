import { createRequire } from 'node:module';

import { OLD_TESTAMENT } from './canon';
import type { Target } from './renumber';
import type { SourceVerse } from './verses';

type Ref = { bookId: number; chapter: number; verse: number };
type Model = { versificationModel: 'original' | 'kjv' };

// The package has no type declarations.
const { getCorrespondingRefs } = createRequire(import.meta.url)(
  '@bibletags/bibletags-versification',
) as {
  getCorrespondingRefs: (query: {
    baseVersion: { info: Model; ref: Ref };
    lookupVersionInfo: Model;
  }) => Ref[] | false;
};

/** The English number of a verse with a Hebrew one; null for a psalm's title. */
export function fromHebrew({ book, chapter, verse }: SourceVerse): Target {
  const bookId = OLD_TESTAMENT.indexOf(book) + 1;
  const refs =
    bookId &&
    getCorrespondingRefs({
      baseVersion: { info: { versificationModel: 'original' }, ref: { bookId, chapter, verse } },
      lookupVersionInfo: { versificationModel: 'kjv' },
    });
  if (!refs) return `${chapter}:${verse}`;
  const english = refs.find((ref) => ref.verse > 0);
  return english ? `${english.chapter}:${english.verse}` : null;
}
