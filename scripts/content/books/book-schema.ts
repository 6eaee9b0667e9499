import { z } from 'zod';

import { SPEAKERS } from '@/types/content';
import { READING_SLOTS } from '@/types/scripture';

export const SKIP_REASONS = [
  'heading',
  'rubric',
  'bishops',
  'scripture',
  'duplicate',
  'defect',
] as const;

const words = z.string().trim().min(1);
const id = z.string().regex(/^[a-z0-9-]+(\/[a-z0-9-]+)*$/, 'is not a lower-case path');
const pointer = z.union([z.number(), z.string(), z.array(z.number())]).transform(String);
const corrections = z.record(z.string(), z.string());
const slot = z.enum(READING_SLOTS);
const anyRow = { when: words.optional(), key: z.string().regex(/^[\w.-]+$/).optional() };
const voiced = { ...anyRow, speaker: z.enum(SPEAKERS).optional(), silent: z.boolean().optional() };
const fix = z.strictObject({ cop: corrections, ar: corrections }).partial().optional();

export const titlesSchema = z.strictObject({ de: words, ar: words, en: words, cop: words.optional() });

const includeRow = z.strictObject({
  ...anyRow,
  include: id,
  inline: z.boolean().optional(),
  open: words.optional(),
});

const textRow = z.strictObject({
  ...voiced,
  from: pointer.optional(),
  copFrom: pointer.optional(),
  arFrom: pointer.optional(),
  verse: words.optional(),
  de: words.optional(),
  cop: words.optional(),
  ar: words.optional(),
  fix,
  note: words.optional(),
});

/** By the field that tells a row's kind. A row with none of them is a row of text. */
const ROW_KINDS = {
  include: includeRow,
  choose: z.strictObject({ ...anyRow, choose: z.array(includeRow).min(1) }),
  link: z.strictObject({ ...anyRow, link: id }),
  rubric: z.strictObject({ ...anyRow, rubric: titlesSchema }),
  lacking: z.strictObject({ ...anyRow, lacking: titlesSchema }),
  reading: z.strictObject({ ...voiced, reading: words, as: slot.optional() }),
  slot: z.strictObject({
    ...voiced,
    slot: z.union([slot, z.array(slot), z.literal('synaxarium')]),
    office: words.optional(),
  }),
  each: z.strictObject({ ...voiced, each: pointer, fix }),
};

export type TextRow = z.infer<typeof textRow>;
export type IncludeRow = z.infer<typeof includeRow>;
export type WrittenRow = TextRow | z.infer<(typeof ROW_KINDS)[keyof typeof ROW_KINDS]>;

export function schemaOfRow(row: object): z.ZodType<WrittenRow> {
  return Object.entries(ROW_KINDS).find(([field]) => field in row)?.[1] ?? textRow;
}

export const sectionSchema = z
  .strictObject({
    title: titlesSchema.optional(),
    rows: z.array(z.looseObject({})).optional(),
    folder: z.array(id).optional(),
    source: words.optional(),
    sources: z.record(z.string(), words).default({}),
    skip: z.partialRecord(z.enum(SKIP_REASONS), z.union([pointer, z.array(pointer)])).default({}),
    next: id.optional(),
    sets: words.optional(),
    day: z.number().int().optional(),
    hymn: z.union([z.boolean(), z.literal('first-line')]).optional(),
    reviewedBy: words.optional(),
  })
  .refine(({ rows, folder }) => !rows !== !folder, 'needs either rows or a folder');

export const sectionIdSchema = id;
export const conditionsSchema = z.record(z.string(), words);
export const unusedSchema = z.record(z.string(), z.enum(SKIP_REASONS));
