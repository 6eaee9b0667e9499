import path from 'node:path';

import { z } from 'zod';

import { listFiles, parseFile } from '../source-files';
import { fromLegacyCoptic } from './legacy-coptic';
import { type SourceDocuments, type SourceRow, sourceRows } from './source-document';

const cell = z.string().default('');
const rowSchema = z.object({
  Type: z.string(),
  Side: cell,
  Visible: z.union([z.string(), z.boolean()]),
  Coptic: cell,
  Arabic: cell,
  English: cell,
});
const fileSchema = z.object({ Hymn: z.array(rowSchema).default([]) });

/** Neither is valid JSON. One is Scripture, which the Bibles supply, and the other is empty. */
const BROKEN_FILES = [
  'Pascha/Tuesday/TuesdayEve/First/Gospel1.json',
  'Theotokias/Sunday/Sunday.json',
];
const SPEAKER_LINE = /^\s*(priest|deacon|people|congregation|reader)\s*:?\s*$/i;
const BISHOP_VARIANT = /^is(one|two|three|3plus|diocese)(bishop|metropolit)/i;
const MARKERS: Record<string, string> = {
  POPE: '{pope}',
  POPENAMENUM: '',
  ANTIOCH_POPE: '{antioch}',
  ERITREAN_POPE: '{eritrea}',
  'COME/RISEN': '{come}',
  BRIDE: 'N.',
  GROOM: 'N.',
};

export function readSevenTunes(folder: string): SourceDocuments {
  const books = path.join(folder, 'assets/json/books/booksContent');
  return new Map(
    listFiles(books, '.json')
      .filter((name) => !BROKEN_FILES.includes(name))
      .map((name) => [
        name.replace(/\.json$/, ''),
        toRows(parseFile(path.join(books, name), (text) => fileSchema.parse(JSON.parse(text))).Hymn),
      ]),
  );
}

function toRows(rows: z.infer<typeof rowSchema>[]): SourceRow[] {
  return rows.flatMap((row, index) => {
    if (SPEAKER_LINE.test(row.English)) return [];
    const condition = typeof row.Visible === 'string' ? row.Visible : '';
    return sourceRows([
      {
        cop: fillMarkers(fromLegacyCoptic(row.Coptic)),
        ar: fillMarkers(row.Arabic),
        en: row.English,
        hints: [
          SPEAKER_LINE.exec(rows[index - 1]?.English ?? '')?.[1],
          row.Side === 'Refrain' && 'refrain',
          row.Type === 'Ritual' && 'rubric',
          condition && `if:${condition}`,
        ],
        replaced: row.Type === 'Ritual' || BISHOP_VARIANT.test(condition),
      },
    ]);
  });
}

function fillMarkers(text: string): string {
  return text.replace(/\[\*(.*?)\*\]/g, (marker, name: string) => MARKERS[name] ?? marker);
}
