import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { listFiles, parseFile } from '../source-files';
import { type SourceDocuments, sourceRows } from './source-document';

const column = z.array(z.string().nullable()).default([]);
const prayerSchema = z.object({
  sections: z
    .array(
      z.object({
        speaker: z.string().optional(),
        inaudible: z.boolean().optional(),
        verses: z.object({ coptic: column, arabic: column, english: column }).optional(),
        text: z.object({ arabic: z.string(), english: z.string() }).partial().optional(),
      }),
    )
    .default([]),
});

export function readCoptish(folder: string): SourceDocuments {
  const data = path.join(folder, 'data');
  const documents: SourceDocuments = new Map();
  for (const name of listFiles(data, '.yml').filter((file) => !file.startsWith('readings/'))) {
    const { sections } = parseFile(path.join(data, name), (text) =>
      prayerSchema.parse(parse(text)),
    );
    const rows = sections.flatMap(({ speaker, inaudible, verses, text }) => {
      if (!verses) {
        return sourceRows([
          { ar: text?.arabic, en: text?.english, hints: ['rubric'], replaced: true },
        ]);
      }
      const length = Math.max(verses.coptic.length, verses.arabic.length);
      return sourceRows(
        Array.from({ length }, (_, index) => ({
          cop: verses.coptic[index],
          ar: verses.arabic[index],
          en: verses.english[index],
          hints: [index === 0 && speaker, inaudible && 'silent'],
        })),
      );
    });
    documents.set(name.replace(/\.yml$/, ''), rows);
  }
  return documents;
}
