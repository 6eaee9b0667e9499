import { BIBLE_BOOKS } from '@/liturgy/bible-books';
import type { VerseAddress, VerseRange } from '@/types/scripture';

const ADDRESS = /^([1-3]?[A-Z][A-Za-z]+)\.([1-9]\d{0,2})\.([1-9]\d{0,2})$/;
/** The longest chapter, Psalm 119. */
const MOST_VERSES = 176;

/** Reads `Ps.73.23-Ps.73.24,Ps.9.14`, keeping the ranges in the order in which they are read. */
export function parseReference(ref: string): VerseRange[] {
  return ref.split(',').map((range) => parseRange(range, ref));
}

export function verseId({ book, chapter, verse }: VerseAddress): string {
  return `${book}.${chapter}.${verse}`;
}

/** Every verse id that a reference could hold, in reading order, whatever its chapters' lengths. */
export function possibleVerses(ref: string): string[] {
  const ids: string[] = [];
  for (const { from, to } of parseReference(ref)) {
    for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
      const last = chapter === to.chapter ? to.verse : MOST_VERSES;
      for (let verse = chapter === from.chapter ? from.verse : 1; verse <= last; verse++) {
        ids.push(verseId({ book: from.book, chapter, verse }));
      }
    }
  }
  return ids;
}

function parseRange(range: string, ref: string): VerseRange {
  const [first = '', last = first, ...rest] = range.split('-');
  if (rest.length > 0) throw invalid(ref, `"${range}" has more than two ends`);
  const from = parseAddress(first, ref);
  const to = parseAddress(last, ref);
  if (from.book !== to.book) throw invalid(ref, `"${range}" spans two books`);
  if ((to.chapter - from.chapter || to.verse - from.verse) < 0) {
    throw invalid(ref, `"${range}" ends before it starts`);
  }
  return { from, to };
}

function parseAddress(address: string, ref: string): VerseAddress {
  const [, book, chapter, verse] = ADDRESS.exec(address.trim()) ?? [];
  if (!book) throw invalid(ref, `"${address}" is not Book.chapter.verse, such as John.3.16`);
  if (!BIBLE_BOOKS[book]) throw invalid(ref, `unknown book "${book}"`);
  return { book, chapter: Number(chapter), verse: Number(verse) };
}

function invalid(ref: string, reason: string): Error {
  return new RangeError(`Invalid reference "${ref}": ${reason}`);
}
