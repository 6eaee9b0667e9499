import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { parseFile } from '../source-files';
import { parseShape } from './parse-shape';
import { PROJECT_ROOT } from './project-root';

const text = z.string().min(1);

const description = z.strictObject({
  id: text,
  name: text,
  credit: text,
  licence: text,
  rights: z.enum(['open', 'ask']),
  /** Whom to ask for permission. */
  ask: text.optional(),
  permission: z.strictObject({ from: text, date: z.iso.date(), note: text.optional() }).optional(),
  gives: z.strictObject({ de: text, ar: text, en: text }),
});

const packageSource = description.extend({ package: text });

const repositorySource = description.extend({
  repository: z.url(),
  commit: z.string().regex(/^[0-9a-f]{40}$/, 'expected a full commit id'),
  paths: z.array(text).min(1),
});

export type RepositorySource = z.infer<typeof repositorySource>;
export type Source = RepositorySource | z.infer<typeof packageSource>;

const sourceList = z
  .array(
    z
      .union([repositorySource, packageSource])
      .refine((source) => source.rights === 'open' || source.ask, 'say whom to ask'),
  )
  .refine((list) => new Set(list.map(({ id }) => id)).size === list.length, 'an id is repeated');

export function readSourceList(
  file: string = path.join(PROJECT_ROOT, 'content/sources.yaml'),
): Source[] {
  return parseFile(file, (yaml) => parseShape(sourceList, parse(yaml)));
}

/** Whether a release may contain this source's text. */
export function isCleared(source: Source): boolean {
  return source.rights === 'open' || source.permission !== undefined;
}
