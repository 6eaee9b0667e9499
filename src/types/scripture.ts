export const BIBLE_IDS = ['luther', 'menge', 'elberfelder'] as const;
export type BibleId = (typeof BIBLE_IDS)[number];

/** One verse in English (KJV) numbering, with the lectionary's OSIS book names. */
export type VerseAddress = { book: string; chapter: number; verse: number };

export type VerseRange = { from: VerseAddress; to: VerseAddress };

export const READING_SLOTS = [
  'prophecy',
  'pauline',
  'catholic',
  'acts',
  'psalm',
  'gospel',
] as const;
export type ReadingSlot = (typeof READING_SLOTS)[number];

/** `office` is `vespers`, `matins`, `liturgy`, `evening`, or an hour of Holy Week such as `day-6`. */
export type Reading = { office: string; slot: ReadingSlot; ref: string };
