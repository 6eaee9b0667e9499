import { chmodSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { SCHEMA } from '@/db/schema';

/** Objects are stored as JSON, and absent columns as NULL. */
export type TableRow = Record<string, unknown>;

const ROWS_PER_INSERT = 5000;

/** Builds beside `file` and then renames, so that a failure leaves the last good database. */
export function writeDatabase(file: string, tables: Record<string, TableRow[]>): void {
  mkdirSync(path.dirname(file), { recursive: true });
  const scratch = mkdtempSync(path.join(path.dirname(file), '.building-'));
  try {
    const [draftFile, packedFile] = [path.join(scratch, 'draft'), path.join(scratch, 'packed')];
    const db = new Database(draftFile);
    // Large pages keep the file small, and make the browser's first import ten times as fast.
    db.exec(`PRAGMA page_size = 65536; PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;
      PRAGMA cache_size = -262144; BEGIN; ${SCHEMA}`);
    for (const [table, rows] of Object.entries(tables)) insert(db, table, rows);
    db.exec('COMMIT');
    db.run('VACUUM INTO ?', [packedFile]);
    db.close();
    chmodSync(packedFile, 0o644);
    renameSync(packedFile, file);
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

/** As JSON in batches: binding values one by one through WebAssembly is several times slower. */
function insert(db: Database, table: string, rows: TableRow[]): void {
  const columns = db.all('SELECT name FROM pragma_table_info(?)', [table]).map(({ name }) => String(name));
  const values = columns.map((_, index) => `value ->> ${index}`).join();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows
      .slice(start, start + ROWS_PER_INSERT)
      .map((row) => columns.map((column) => row[column] ?? null));
    db.run(`INSERT INTO ${table} SELECT ${values} FROM json_each(CAST(? AS TEXT))`, [
      Buffer.from(JSON.stringify(batch)),
    ]);
  }
}
