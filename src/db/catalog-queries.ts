import type { Catalog } from '@/types/catalog';

import type { Database } from './database';

export async function selectCatalog(db: Database): Promise<Catalog> {
  const rows = await db.all<{ name: string; entries: string }>('SELECT * FROM catalog', []);
  return Object.fromEntries(
    rows.map(({ name, entries }) => [name, JSON.parse(entries)]),
  ) as Catalog;
}
