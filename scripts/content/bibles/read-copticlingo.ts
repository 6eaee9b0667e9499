import path from 'node:path';

import { verseId } from '@/liturgy/reference';

import { psalmVerses } from './copticlingo-psalms';
import { readCopticRows, type CopticRow } from './copticlingo-rows';
import { renumber } from './renumber';
import { COPTIC_BOOKS } from './tables/copticlingo-books';
import { COPTIC_NUMBERING } from './tables/copticlingo';
import type { SourceVerse, Verses } from './verses';

const ADDITIONS_TO_DANIEL: Record<string, string> = { A: 'Sus', B: 'PrAzar', C: 'Bel' };

export function readCopticLingo(folder: string): Verses {
  const bible = path.join(folder, 'language_resources/third_run_resources/bible');
  const source = Object.entries(COPTIC_BOOKS).flatMap(([book, name]) => {
    const rows = readCopticRows(path.join(bible, `${name}.json`));
    return book === 'Ps'
      ? psalmVerses(rows)
      : mendLastNumbers(rows.flatMap((row) => verseOf(book, row)));
  });
  return renumber(source, COPTIC_NUMBERING);
}

/** Nothing for a title, or for a row such as `2:35a` that only the Septuagint has. */
function verseOf(book: string, { section, label, text }: CopticRow): SourceVerse[] {
  // The chapter is the section's, since the labels of 1 Thessalonians are one behind.
  const [, part = '', verse] = (section ? / (\w+):(\d+)$/ : /() (\d+)$/).exec(label) ?? [];
  if (!verse || !text) return [];
  const addition = ADDITIONS_TO_DANIEL[part];
  const chapter = addition || !section ? 1 : Number(section);
  return Number.isNaN(chapter)
    ? []
    : [{ book: addition ?? book, chapter, verse: Number(verse), text }];
}

/** The last row of some chapters repeats the number of the row before it. */
function mendLastNumbers(verses: SourceVerse[]): SourceVerse[] {
  return verses.map((verse, index) => {
    const repeated = index > 0 && verseId(verses[index - 1]!) === verseId(verse);
    const last = verses[index + 1]?.chapter !== verse.chapter;
    return repeated && last ? { ...verse, verse: verse.verse + 1 } : verse;
  });
}
