import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assemble, type Edition, type Ingredients } from './assemble';
import { DATABASE_FILE } from './content-path';
import { tableRows } from './database/table-rows';
import { writeDatabase } from './database/write-database';
import { listFiles } from './source-files';
import { PROJECT_ROOT } from './sources/project-root';

const STAMP_FILE = 'edition.json';
const INPUT_FOLDERS = ['content', 'scripts/content', 'src/liturgy', 'src/db'];

/** Writes the database into `folder`, with the version by which the app tells a new one. */
export function buildContent(ingredients: Ingredients, folder: string): Edition {
  const inputs = fingerprint(ingredients);
  const edition = assemble(ingredients);
  edition.faults.throwIfAny();
  ingredients.log('Writing the database');
  const file = path.join(folder, DATABASE_FILE);
  writeDatabase(file, tableRows(edition));
  const stamp = { version: hashOf(readFileSync(file)), bytes: statSync(file).size, inputs };
  writeFileSync(path.join(folder, STAMP_FILE), JSON.stringify(stamp));
  return edition;
}

export function isUpToDate(ingredients: Ingredients, folder: string): boolean {
  return (
    [DATABASE_FILE, STAMP_FILE].every((name) => existsSync(path.join(folder, name))) &&
    readFileSync(path.join(folder, STAMP_FILE), 'utf8').includes(fingerprint(ingredients))
  );
}

function fingerprint({ folders, hymnsFile }: Ingredients): string {
  const files = INPUT_FOLDERS.flatMap((name) => {
    const folder = path.join(PROJECT_ROOT, name);
    return listFiles(folder, '').map((file) => path.join(folder, file));
  });
  const changes = [...files, ...(hymnsFile ? [hymnsFile] : [])]
    .filter((file) => !file.includes('__tests__'))
    .map((file) => [file, statSync(file, { throwIfNoEntry: false })?.mtimeMs]);
  return hashOf(JSON.stringify([[...folders], changes]));
}

function hashOf(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}
