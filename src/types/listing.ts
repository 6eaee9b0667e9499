import type { LiturgicalDay } from './calendar';
import type { BookId, Place } from './content';
import type { Cells, Titles } from './language';
import type { Reading } from './scripture';

/** `sectionId` is null in a build that has the title but not the life. */
export type SynaxariumEntry = { titles: Titles; sectionId: string | null };

export type DaySummary = { day: LiturgicalDay; readings: Reading[]; synaxarium: SynaxariumEntry[] };

export type ContentsNode = {
  id: string;
  parentId: string;
  /** 0 at the top level of a book. */
  depth: number;
  titles: Titles;
  /** The parent's, to tell search results apart. */
  parentTitles: Titles | null;
  hasChildren: boolean;
  folder: boolean;
  place: Place;
};

export type Hymn = { sectionId: string; titleAr: string; firstLetter: string };

export type SearchHit = {
  bookId: BookId;
  /** The text, and the prayer in it. */
  path: Titles[];
  /** The verse, for a hit in a reading. */
  ref?: string;
  cells: Cells;
  place: Required<Place>;
};
