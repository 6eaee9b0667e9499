import { parse } from 'yaml';
import { z } from 'zod';

import { bookNames } from '@/liturgy/bible-books';
import { formulasId } from '@/liturgy/section-ids';
import { transliterate } from '@/liturgy/transliterate';
import type { Block } from '@/types/content';
import type { TextLang } from '@/types/language';
import { READING_SLOTS } from '@/types/scripture';

import { contentPath } from '../content-path';
import { type Draft, textDraft } from '../draft';
import { parseFile } from '../source-files';
import { parseShape } from '../sources/parse-shape';

const wording = z.strictObject({ de: z.string(), cop: z.string(), ar: z.string() });
const formulasSchema = z.record(
  z.enum(READING_SLOTS),
  z.strictObject({
    opening: wording,
    closing: wording,
    books: z.record(z.string(), wording.partial()).default({}),
  }),
);

/** The opening and closing words for each kind of reading and book that the blocks read from. */
export function formulaDrafts(blocks: Block[]): Draft[] {
  const formulas = parseFile(contentPath('formulas.yaml'), (text) =>
    parseShape(formulasSchema, parse(text)),
  );
  const drafts = new Map<string, Draft>();
  for (const block of blocks) {
    if (block.kind !== 'reading' || !('ref' in block) || !block.slot) continue;
    const id = formulasId(block.slot, block.ref);
    if (drafts.has(id)) continue;
    const formula = formulas[block.slot];
    const book = id.slice(id.lastIndexOf('/') + 1);
    const parts = (['opening', 'closing'] as const).map((key): Block => {
      const cell = (lang: TextLang): string =>
        formula[key][lang].replace('{book}', formula.books[book]?.[lang] ?? bookNames(book)[lang]);
      const cells = { de: cell('de'), cop: cell('cop'), ar: cell('ar') };
      return { kind: 'readingFormula', key, ...cells, copTranslit: transliterate(cells.cop) };
    });
    drafts.set(id, textDraft(id, null, parts));
  }
  return [...drafts.values()];
}
