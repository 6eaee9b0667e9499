import { createHash } from 'node:crypto';

import type { Hymn, ImportedHymn } from './imported-hymn';
import { lettersOf } from './letters-of';

/** Of hymns with the very same words, only the first stays. */
export function withSlugs(hymns: Hymn[]): ImportedHymn[] {
  const bySlug = new Map<string, ImportedHymn>();
  for (const hymn of hymns) {
    const slug = createHash('sha256').update(lettersOf(hymn)).digest('hex').slice(0, 12);
    if (!bySlug.has(slug)) bySlug.set(slug, { slug, ...hymn });
  }
  return [...bySlug.values()];
}
