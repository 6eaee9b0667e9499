import path from 'node:path';

import { z } from 'zod';

import { parseFile } from '../source-files';
import { type SourceDocuments, sourceRows } from './source-document';

const lineSchema = z.union([
  z.string().transform((text) => ({ text, speaker: undefined, isRubric: undefined })),
  z.object({ text: z.string(), speaker: z.string().optional(), isRubric: z.boolean().optional() }),
]);
const content = z.array(lineSchema).default([]);
const sectionSchema = z.object({
  id: z.string(),
  content,
  blocks: z.array(z.object({ content })).default([]),
});
const holderSchema = z.object({
  sections: z.union([
    z.array(sectionSchema),
    z.record(z.string(), sectionSchema).transform((byId) => Object.values(byId)),
  ]),
});

type Line = z.infer<typeof lineSchema>;
type BookFile = { file: string; prefix: string; key?: string };

const PSALMODY_FILES = 'common sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const FILES: BookFile[] = [
  { file: 'incense/incense', prefix: 'incense', key: 'evening' },
  { file: 'liturgy/liturgy', prefix: 'liturgy', key: 'basil' },
  ...PSALMODY_FILES.map((name) => ({ file: `tasbeha/${name}`, prefix: 'tasbeha' })),
];

/** Joins the languages by row number. Where the Coptic drifts, content files use `copFrom`. */
export function readCopticIo(folder: string): SourceDocuments {
  const documents: SourceDocuments = new Map();
  for (const book of FILES) {
    const [cop, en] = [readLines(folder, 'cop', book), readLines(folder, 'en', book)];
    for (const [id, arabic] of readLines(folder, 'ar', book)) {
      const coptic = cop.get(id) ?? [];
      const rows = Array.from({ length: Math.max(arabic.length, coptic.length) }, (_, index) => ({
        cop: coptic[index]?.text,
        ar: arabic[index]?.text,
        en: en.get(id)?.[index]?.text,
        hints: [arabic[index]?.speaker, arabic[index]?.isRubric && 'rubric'],
        replaced: arabic[index]?.isRubric,
      }));
      documents.set(`${book.prefix}/${id}`, sourceRows(rows));
    }
  }
  return documents;
}

function readLines(folder: string, lang: string, { file, key }: BookFile): Map<string, Line[]> {
  const { sections } = parseFile(
    path.join(folder, 'packages/data/src', lang, `${file}.json`),
    (text) => holderSchema.parse(key ? JSON.parse(text)[key] : JSON.parse(text)),
  );
  return new Map(
    sections.map((section) => [
      section.id,
      [...section.content, ...section.blocks.flatMap((block) => block.content)],
    ]),
  );
}
