export type SqlValue = string | number | null;

/** All that the queries need, and what both expo-sqlite and Node provide. */
export type Database = { all<Row>(sql: string, params: SqlValue[]): Promise<Row[]> };

/** A JSON array as one parameter: `WHERE id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Runs `SELECT json_object(…) AS item …` and gives the items. They come as one value, because
 * crossing from SQLite to JavaScript costs far more for each row and column than JSON does.
 */
export async function selectItems<Item>(
  db: Database,
  sql: string,
  params: SqlValue[] = [],
): Promise<Item[]> {
  const [row] = await db.all<{ items: string }>(
    `SELECT '[' || coalesce(group_concat(item), '') || ']' AS items FROM (${sql})`,
    params,
  );
  return JSON.parse(row?.items ?? '[]');
}
