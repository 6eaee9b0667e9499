import { openDatabaseAsync } from 'expo-sqlite';

import { installContent } from './install-content';
import { Library } from './library';

export async function openContent(): Promise<Library> {
  const { name, folder } = await installContent();
  const sqlite = await openDatabaseAsync(name, undefined, folder);
  await sqlite.execAsync('PRAGMA query_only = 1');
  return Library.open({ all: (sql, params) => sqlite.getAllAsync(sql, params) });
}
