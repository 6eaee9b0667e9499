import type { Observance } from './calendar';
import type { CelebrantForm } from './celebrant';
import type { BookId, Condition } from './content';
import type { TextLang, Titles } from './language';
import type { BibleId } from './scripture';

export type Book = { id: BookId; titles: Titles };

export type Translation = { id: BibleId; name: string };

/** One value of a token such as `{come}`; the first whose condition holds is used. */
export type Word = Record<TextLang, string> & { token: string; when?: Condition };

export type SourceCredit = {
  id: string;
  name: string;
  credit: string;
  licence: string;
  gives: Titles;
  /** Whether this build has it. */
  included: boolean;
};

/** The small tables of the content database, read once at the start. */
export type Catalog = {
  books: Book[];
  translations: Translation[];
  observances: Observance[];
  words: Word[];
  celebrantForms: CelebrantForm[];
  sources: SourceCredit[];
};
