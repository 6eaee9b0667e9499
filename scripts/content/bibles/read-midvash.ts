import path from 'node:path';

import { z } from 'zod';

import { listFiles, parseFile } from '../source-files';
import { parseShape } from '../sources/parse-shape';
import { tidySpaces } from '../sources/tidy-spaces';
import type { SourceVerse } from './verses';

const bookShape = z.object({
  book: z.string(),
  chapters: z.array(
    z.object({
      chapter: z.number(),
      verses: z.array(z.object({ number: z.number(), text: z.string() })),
    }),
  ),
});

/** One of Midvash's editions, such as `ar/svd`. */
export function readMidvash(folder: string, edition: string): SourceVerse[] {
  const books = path.join(folder, 'versions', edition, 'books');
  return listFiles(books, '.json').flatMap((name) => {
    const { book, chapters } = parseFile(path.join(books, name), (json) =>
      parseShape(bookShape, JSON.parse(json)),
    );
    return chapters.flatMap(({ chapter, verses }) =>
      verses.map(({ number, text }) => ({ book, chapter, verse: number, text: tidySpaces(text) })),
    );
  });
}
