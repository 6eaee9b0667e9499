import { z } from 'zod';

import { parseFile } from '../source-files';
import { parseShape } from '../sources/parse-shape';
import { tidySpaces } from '../sources/tidy-spaces';

/** `english` is read only for its verse markers. */
export type CopticRow = { section: string; label: string; text: string; english: string };

const bookShape = z.array(
  z.object({
    sectionNameEnglish: z.string(),
    data: z.array(z.object({ verseNumber: z.string(), Bohairic: z.string(), English: z.string() })),
  }),
);

export function readCopticRows(file: string): CopticRow[] {
  return parseFile(file, (json) => parseShape(bookShape, JSON.parse(json))).flatMap(
    ({ sectionNameEnglish, data }) =>
      data.map((row) => ({
        section: sectionNameEnglish,
        label: row.verseNumber,
        text: cleanBohairic(row.Bohairic),
        english: row.English,
      })),
  );
}

function cleanBohairic(text: string): string {
  return tidySpaces(
    text
      // Verse numerals and markers, what the editor {deleted}, and the brackets of what he <added>.
      .replace(/\([^)]*\)|\{[^}]*\}|[<>\u200b\u0308]/g, '')
      .replace(/[`\u2cff]/g, '\u0300')
      .replace(/[\u0304\ufe26]/g, '\u0305'),
  );
}
