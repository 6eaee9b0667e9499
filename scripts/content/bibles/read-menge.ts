import path from 'node:path';

import { listFiles, parseFile } from '../source-files';
import { tidySpaces } from '../sources/tidy-spaces';
import { NEW_TESTAMENT, OLD_TESTAMENT } from './canon';
import { fromHebrew } from './hebrew-numbering';
import { renumber } from './renumber';
import { MENGE_NUMBERING } from './tables/menge';
import type { SourceVerse, Verses } from './verses';

/** The books of each folder, by the number that starts their file's name. */
const FOLDERS: Record<string, readonly string[]> = {
  'Altes Testament': OLD_TESTAMENT,
  Apokryphen: 'Jdt Wis Tob Sir Bar EpJer 1Macc 2Macc AddEsth AddDan PrMan'.split(' '),
  'Neues Testament': NEW_TESTAMENT,
};

/** The Letter of Jeremiah has a file without text. */
const EMPTY_BOOK = 'EpJer';

/** Its three chapters are books of their own in the lectionary. */
const ADDITIONS_TO_DANIEL = ['Sus', 'Bel', 'PrAzar'];

export function readMenge(folder: string): Verses {
  return renumber(readMengeSource(folder), MENGE_NUMBERING, fromHebrew);
}

export function readMengeSource(folder: string): SourceVerse[] {
  return Object.entries(FOLDERS).flatMap(([part, books]) => {
    const partFolder = path.join(folder, 'Bibel', part);
    return listFiles(partFolder, '.md').flatMap((name) => {
      const book = books[parseInt(name, 10) - 1];
      if (book === EMPTY_BOOK) return [];
      return parseFile(path.join(partFolder, name), (markdown) => parseBook(book, markdown));
    });
  });
}

function parseBook(book: string | undefined, markdown: string): SourceVerse[] {
  if (!book) throw new Error("the file's name does not start with a book's number");
  const body = markdown.replace(/^#.*/gm, '').replace(/<sup title=.*?&#x2732;<\/sup>/gs, '');
  const verses: SourceVerse[] = [];
  let chapter = 1;
  for (const [, chapterMark, verse, markup = ''] of body.matchAll(
    /__(\d+)__|<sup>(\d+)<\/sup>(.*?)(?=<sup>|__\d|$)/gs,
  )) {
    if (chapterMark) {
      chapter = Number(chapterMark);
      continue;
    }
    const text = plainText(markup, book);
    const previous = verses.at(-1);
    // Some lines are printed twice.
    if (previous?.verse === Number(verse) && previous.text === text) continue;
    // Exodus 22 starts two verses before its chapter mark.
    if (book === 'Exod' && previous?.verse === 37 && chapter === 21) chapter = 22;
    verses.push({ book, chapter, verse: Number(verse), text });
  }
  if (verses.length === 0) throw new Error('there is no verse number');
  return book === 'AddDan'
    ? verses.map((verse) => ({
        ...verse,
        book: ADDITIONS_TO_DANIEL[verse.chapter - 1]!,
        chapter: 1,
      }))
    : verses;
}

function plainText(markup: string, book: string): string {
  const text = (book === 'Ps' ? withoutPsalmTitle(markup) : markup)
    // Footnote letters and glosses.
    .replace(/<span.*?<\/span>/gs, '')
    // Markdown mistook a dash at the start of a line for a list.
    .replace(/<li>/g, '– ')
    .replace(/<[^>]*>|\*/g, '')
    // Half-verse letters, and the marks of a Greek or Hebrew reading in Sirach.
    .replace(/^[ab]\s|\s\([gh]\)/gm, '');
  return tidySpaces(text);
}

/** A title is the emphasised text, with its notes, on the lines before the psalm's first words. */
function withoutPsalmTitle(markup: string): string {
  return markup.replace(/^(<em>|\*).*\n(?=(\s|<\/?blockquote>)*[^\s<])/, '');
}
