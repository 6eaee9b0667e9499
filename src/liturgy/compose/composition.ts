import type { IsoDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalog';
import type { Celebrant } from '@/types/celebrant';
import type { Speaker } from '@/types/content';
import type { BibleId, Reading } from '@/types/scripture';
import type { HeadingRow, Row, TextRow } from '@/types/row';

import type { Circumstances } from '../condition';
import { isAtOrBelow } from '../row-id';
import type { Shelf, Wants } from './shelf';

export type TextRequest = {
  sectionId: string;
  date: IsoDate;
  celebrants: Celebrant[];
  extraPatriarchs: boolean;
  bibleTranslationId: BibleId;
  /** The user's choices by heading id. `all` opens every prayer, and the texts of a folder. */
  expanded: Record<string, boolean> | 'all';
  /** A row that is shown even where the day would leave it out. */
  reveal?: string;
  /** Stops after about this many rows, for a first screen. */
  limit?: number;
};

/** Where in a text the composition stands. */
export type Scope = {
  /** The row id that the keys of the blocks here extend. */
  path: string;
  headingId: string;
  level: number;
  given: Circumstances;
  readings: Reading[];
};

/** How many rows to expect of something that is not loaded yet. */
const ROWS_PER_WANT = 4;

/** The rows of one text as they are gathered, and what is still to be loaded for them. */
export class Composition {
  readonly rows: Row[] = [];
  readonly wants: Wants = { blocks: new Set(), passages: new Set(), readings: new Set() };
  private wanted = 0;
  private lastVoice: Speaker | undefined;

  constructor(
    readonly request: TextRequest,
    readonly shelf: Shelf,
    readonly catalog: Catalog,
  ) {}

  get isFull(): boolean {
    return this.rows.length + this.wanted * ROWS_PER_WANT >= (this.request.limit ?? Infinity);
  }

  need<Kind extends keyof Wants>(kind: Kind, id: string): ReturnType<Shelf[Kind]['get']> {
    const found = this.shelf[kind].get(id);
    if (!found) {
      this.wants[kind].add(id);
      this.wanted++;
    }
    return found as ReturnType<Shelf[Kind]['get']>;
  }

  reveals(rowId: string): boolean {
    return isAtOrBelow(this.request.reveal, rowId);
  }

  addText(row: TextRow): void {
    this.rows.push(row.voice === this.lastVoice ? row : { ...row, speaker: row.voice });
    this.lastVoice = row.voice;
  }

  /** Adds a heading, and gives the scope below it unless it is collapsed. */
  addHeading(
    heading: Pick<HeadingRow, 'id' | 'titles' | 'unreviewed' | 'ref' | 'standInBible'>,
    scope: Scope,
    openByDefault: boolean,
  ): Scope | null {
    const { expanded } = this.request;
    const { headingId, level } = scope;
    const startsOpen = openByDefault || this.reveals(heading.id);
    const isOpen = expanded === 'all' || level === 0 || (expanded[heading.id] ?? startsOpen);
    this.rows.push({
      ...heading,
      kind: 'heading',
      headingId,
      level,
      startsOpen,
      collapsed: !isOpen,
    });
    this.lastVoice = undefined;
    return isOpen ? { ...scope, path: heading.id, headingId: heading.id, level: level + 1 } : null;
  }
}
