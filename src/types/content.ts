import type { Cells, Titles } from './language';
import type { ReadingSlot } from './scripture';

export const BOOK_IDS = [
  'agpeya',
  'euchologion',
  'katameros',
  'psalmody',
  'sacraments',
  'feasts',
  'hymns',
] as const;
export type BookId = (typeof BOOK_IDS)[number];

export const SPEAKERS = ['priest', 'deacon', 'people', 'reader'] as const;
export type Speaker = (typeof SPEAKERS)[number];

/** A string is one term of the vocabulary in docs/correcting-texts.md. */
export type Condition = string | { not: Condition } | { all: Condition[] } | { any: Condition[] };

/** A text, and the row in it to open at. */
export type Place = { sectionId: string; rowId?: string };

export type Section = {
  id: string;
  /** Null for words that flow into the text around them. */
  titles: Titles | null;
  /** Its includes are texts of their own rather than parts of one service. */
  folder: boolean;
  unreviewed: boolean;
  /** The text that follows in the order of worship. */
  nextId: string | null;
  sets: string | null;
  /** Days from Easter, for a text that belongs to one day of the year. */
  easterOffset: number | null;
};

type BlockBase = { key: string; when?: Condition };

export type TextBlock = BlockBase &
  Partial<Cells> & {
    kind: 'text' | 'placeholder' | 'readingFormula';
    speaker?: Speaker;
    silent?: boolean;
    /** Verses that supply the cells which the block leaves empty. */
    ref?: string;
    /** A hymn's verse number. */
    number?: string;
    chorus?: boolean;
    placeholderKey?: 'bishops' | 'extraPatriarchs';
  };

export type RubricBlock = BlockBase & {
  kind: 'rubric';
  de: string;
  rubricEn: string;
  rubricAr: string;
  machineTranslated: boolean;
};

export type LinkBlock = BlockBase & { kind: 'link'; linkTarget: string; place?: Place };

export type IncludeBlock = BlockBase & {
  kind: 'include';
  linkTarget: string;
  inline?: boolean;
  /** Starts collapsed unless this holds. */
  open?: Condition;
  /** Neighbours with the same value are alternatives, of which the first that holds is shown. */
  choice?: string;
  /** Whether the choice is offered at all. */
  choiceWhen?: Condition;
};

export type ReadingBlock = BlockBase & { kind: 'reading' } & (
    { ref: string; slot?: ReadingSlot } | { office: string; slots: ReadingSlot[] }
  );

export type SynaxariumBlock = BlockBase & { kind: 'synaxarium' };

export type Block =
  TextBlock | RubricBlock | LinkBlock | IncludeBlock | ReadingBlock | SynaxariumBlock;

/** A verse of a passage, with the German of the Bible named in `translationId`. */
export type Verse = Cells & { ref: string; translationId: string | null };
