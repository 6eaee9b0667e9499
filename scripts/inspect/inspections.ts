import { selectDay } from '@/db/day-queries';
import { searchHymns, selectHymns } from '@/db/hymn-queries';
import type { Library } from '@/db/library';
import { selectVerses } from '@/db/text-queries';
import { addDaysTo, assertSupportedDate, toIsoDate } from '@/liturgy/calendar/civil-date';
import { formatReference } from '@/liturgy/format-reference';
import { possibleVerses } from '@/liturgy/reference';
import { isTextRow, type Row } from '@/types/row';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { ContentError } from '../content/content-error';

type Options = { bible?: string; date?: string };
type Inspection = (library: Library, words: string[], options: Options) => AsyncIterable<object>;

/** What the app would show, through the app's own functions. */
export const INSPECTIONS = new Map<string, Inspection>([
  ['day', days],
  ['passage', passage],
  ['text', text],
  ['hymns', hymns],
]);

async function* days(
  library: Library,
  [first = '', last = first]: string[],
): AsyncIterable<object> {
  [first, last].forEach(assertSupportedDate);
  if (last < first) throw new ContentError(`The last day, ${last}, lies before ${first}.`);
  for (let date = first; date <= last; date = addDaysTo(date, 1)) {
    const { day, readings, synaxarium } = await selectDay(library, date);
    const observances = day.observances.map(({ id }) => id);
    yield { ...day, observances, readings, synaxarium: synaxarium.map(({ titles }) => titles) };
  }
}

async function* passage(
  { db, catalog }: Library,
  [ref = '']: string[],
  options: Options,
): AsyncIterable<object> {
  const ids = catalog.translations.map(({ id }) => id);
  const bible = ids.find((id) => id === (options.bible ?? DEFAULT_SETTINGS.bibleTranslationId));
  if (!bible)
    throw new ContentError(`This build has no Bible "${options.bible}", only: ${ids.join(', ')}.`);
  const verses = await selectVerses(db, possibleVerses(ref), bible);
  if (verses.length === 0) {
    throw new ContentError(
      `This build has no verse of ${ref}. It stores only what its texts cite.`,
    );
  }
  yield* verses;
}

async function* text(
  library: Library,
  [sectionId = '']: string[],
  options: Options,
): AsyncIterable<object> {
  const date = options.date ?? toIsoDate(new Date());
  const request = {
    ...DEFAULT_SETTINGS,
    sectionId,
    date,
    celebrants: [],
    expanded: 'all' as const,
  };
  const { rows } = await library.loadText(request);
  if (rows.length === 0) throw new ContentError(`This build has no section "${sectionId}".`);
  yield* rows.map(lineOf);
}

function lineOf(row: Row): object {
  const { id, kind } = row;
  if (isTextRow(row)) {
    const { de, cop, copTranslit, ar, voice: speaker, silent, number } = row;
    return { id, kind, de, cop, copTranslit, ar, speaker, silent, number };
  }
  const { de, ar, en } = row.titles;
  const more = {
    ...(row.kind === 'heading' && {
      ref: row.ref && formatReference(row.ref, 'en'),
      unreviewed: row.unreviewed,
    }),
    ...(row.kind === 'rubric' && { machineTranslated: row.machineTranslated }),
    ...(row.kind === 'link' && { linkTarget: row.place }),
  };
  return { id, kind, de, cop: null, copTranslit: null, ar, en, ...more };
}

async function* hymns({ db }: Library, words: string[]): AsyncIterable<object> {
  const found = words.length > 0 ? await searchHymns(db, words.join(' ')) : await selectHymns(db);
  yield* found.map((hymn) => ({
    id: hymn.sectionId,
    title: hymn.titleAr,
    letter: hymn.firstLetter,
  }));
}
