import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database as Sqlite } from 'node-sqlite3-wasm';

export type SqliteFile = { sqlite: Sqlite; close(): void };

/**
 * Opens a private copy. The driver locks by writing beside the file, which fails in a read-only
 * mirror and lets only one reader in at a time.
 */
export function openCopy(file: string): SqliteFile {
  const scratch = mkdtempSync(path.join(tmpdir(), 'church-books-'));
  copyFileSync(file, path.join(scratch, 'copy'));
  const sqlite = new Sqlite(path.join(scratch, 'copy'));
  return {
    sqlite,
    close: () => {
      sqlite.close();
      rmSync(scratch, { recursive: true });
    },
  };
}
