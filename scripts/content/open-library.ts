import { existsSync } from 'node:fs';
import path from 'node:path';

import type { SqlValue } from '@/db/database';
import { Library } from '@/db/library';

import { ContentError } from './content-error';
import { BUILT_FOLDER, DATABASE_FILE } from './content-path';
import { openCopy } from './open-database';

export type OpenLibrary = { library: Library; close(): void };

/** A built database, read through the app's own queries. */
export async function openLibrary(folder: string = BUILT_FOLDER): Promise<OpenLibrary> {
  const file = path.join(folder, DATABASE_FILE);
  if (!existsSync(file)) throw new ContentError('There is no database yet. Run: npm run content');
  const { sqlite, close } = openCopy(file);
  const all = async <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
    sqlite.all(sql, params) as Row[];
  return { library: await Library.open({ all }), close };
}
