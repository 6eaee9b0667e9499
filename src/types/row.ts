import type { Place, Speaker } from './content';
import type { Cells, Titles } from './language';

type RowBase = {
  /** The path of includes plus the block's key. */
  id: string;
  /** The heading that the row stands under; a heading names its parent. */
  headingId: string;
};

export type HeadingRow = RowBase & {
  kind: 'heading';
  titles: Titles;
  /** 0 for the title of the whole text, which never collapses. */
  level: number;
  collapsed: boolean;
  /** How it stands until the user chooses otherwise. */
  startsOpen: boolean;
  /** What of the words below is model-written. */
  unreviewed?: 'text' | 'formulas';
  /** A reading's reference. */
  ref?: string;
  /** The German Bible that stands in for the chosen one. */
  standInBible?: string;
};

export type TextRow = RowBase &
  Cells & {
    kind: 'text' | 'readingFormula' | 'placeholder';
    /** Set only where the speaker changes. */
    speaker?: Speaker;
    /** Who says this row. */
    voice?: Speaker;
    silent?: boolean;
    number?: string;
    chorus?: boolean;
  };

export type RubricRow = RowBase & { kind: 'rubric'; titles: Titles; machineTranslated: boolean };

export type LinkRow = RowBase & { kind: 'link'; titles: Titles; place: Place };

export type Row = HeadingRow | TextRow | RubricRow | LinkRow;

export function isTextRow(row: Row): row is TextRow {
  return 'copTranslit' in row;
}
