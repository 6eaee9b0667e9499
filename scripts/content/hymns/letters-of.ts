import type { Hymn } from './imported-hymn';

const SPELLINGS: Record<string, string> = { أ: 'ا', إ: 'ا', آ: 'ا', ٱ: 'ا', ة: 'ه', ى: 'ي' };

/**
 * What copies of a hymn have in common: each line once, verses first, without spaces, vowels or
 * the spellings in which typists differ. Slugs are made from it, so a change here changes them.
 */
export function lettersOf({ stanzas }: Hymn): string {
  const lines = (['verse', 'chorus'] as const).flatMap((kind) =>
    stanzas.filter((stanza) => stanza.kind === kind).flatMap(({ text }) => text.split('\n')),
  );
  return [...new Set(lines)]
    .join('')
    .replace(/×\d|ـ|[^\p{L}\p{N}]/gu, '')
    .replace(/[أإآٱةى]/g, (letter) => SPELLINGS[letter]!);
}
