import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { namingFile } from '../source-files';
import { type SourceDocuments, sourceRows } from './source-document';

/** One row for each paragraph. */
export function readArabicAgpeya(folder: string): SourceDocuments {
  const file = path.join(folder, 'app/src/main/assets/agpeya');
  // The driver locks by writing beside the file, and a mirror may be read-only.
  const scratch = mkdtempSync(path.join(tmpdir(), 'agpeya-'));
  try {
    return namingFile(file, () => {
      copyFileSync(file, path.join(scratch, 'agpeya'));
      const database = new Database(path.join(scratch, 'agpeya'));
      const prayers = database.all('SELECT prayer_key, content FROM prayers');
      database.close();
      return new Map(
        prayers.map((prayer) => [
          String(prayer.prayer_key),
          sourceRows(
            String(prayer.content)
              .split('\\n')
              .map((ar) => ({ ar })),
          ),
        ]),
      );
    });
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
