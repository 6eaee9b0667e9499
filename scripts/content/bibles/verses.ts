import type { BibleId } from '@/types/scripture';

/** Text by verse id in English (KJV) numbering, such as `Ps.51.1`. */
export type Verses = Map<string, string>;

export type Bibles = Record<BibleId | 'ar' | 'cop', Verses>;

/** A verse as its edition numbers it. */
export type SourceVerse = { book: string; chapter: number; verse: number; text: string };
