import type { Block, Section, Verse } from '@/types/content';
import type { BibleId, Reading } from '@/types/scripture';

import { type Database, IN_LIST, selectItems } from './database';
import { BLOCK_COLUMNS } from './schema';

/** The sections themselves, those that they include or link to, and those that follow them. */
export function selectSectionsAround(db: Database, ids: string[]): Promise<Section[]> {
  return selectItems(
    db,
    `WITH wanted AS (SELECT value AS id FROM json_each(?))
     SELECT json_object(
       'id', id, 'titles', json(titles), 'nextId', nextId, 'sets', sets,
       'easterOffset', easterOffset, 'folder', json(iif(folder, 'true', 'false')),
       'unreviewed', json(iif(unreviewed, 'true', 'false'))) AS item
     FROM section WHERE id IN (
       SELECT id FROM wanted
       UNION SELECT linkTarget FROM block WHERE sectionId IN wanted
       UNION SELECT nextId FROM section WHERE id IN wanted)`,
    [JSON.stringify(ids)],
  );
}

/** A block as JSON, without the fields that are null. */
export const BLOCK_JSON = `json_patch(coalesce(detail, '{}'), json_object(${BLOCK_COLUMNS.map(
  (column) => `'${column}', block.${column}`,
).join()}))`;

export async function selectBlocks(db: Database, ids: string[]): Promise<Map<string, Block[]>> {
  const blocks = await selectItems<[string, Block]>(
    db,
    `SELECT json_array(sectionId, ${BLOCK_JSON}) AS item
     FROM block WHERE sectionId ${IN_LIST} ORDER BY sectionId, "order"`,
    [JSON.stringify(ids)],
  );
  return groupedBy(ids, blocks);
}

export function selectPassages(
  db: Database,
  refs: string[],
  bible: BibleId,
): Promise<Map<string, Verse[]>> {
  const passages = `SELECT * FROM passage WHERE ref ${IN_LIST}`;
  return selectVersesOf(db, passages, refs, bible).then((verses) => groupedBy(refs, verses));
}

/** Any stored verses, whether or not they form a passage that some text cites. */
export async function selectVerses(
  db: Database,
  verseRefs: string[],
  bible: BibleId,
): Promise<Verse[]> {
  const verses = await selectVersesOf(db, `SELECT '' AS ref, ? AS verseRefs`, verseRefs, bible);
  return verses.map(([, verse]) => verse);
}

/** Menge fills in where the chosen Bible lacks a verse, and Luther in a build without Menge. */
function selectVersesOf(
  db: Database,
  passages: string,
  list: string[],
  bible: BibleId,
): Promise<[string, Verse][]> {
  return selectItems(
    db,
    `SELECT json_array(passage.ref, json_object(
       'ref', verse.ref, 'cop', cop, 'copTranslit', copTranslit, 'ar', ar,
       'de', coalesce(chosen.de, menge.de, luther.de),
       'translationId', coalesce(chosen.translationId, menge.translationId, luther.translationId)
     )) AS item
     FROM (${passages}) passage CROSS JOIN json_each(verseRefs) AS listed
     CROSS JOIN verse ON verse.ref = listed.value
     LEFT JOIN bibleText chosen ON chosen.ref = verse.ref AND chosen.translationId = ?
     LEFT JOIN bibleText menge
       ON chosen.de IS NULL AND menge.ref = verse.ref AND menge.translationId = 'menge'
     LEFT JOIN bibleText luther
       ON chosen.de IS NULL AND luther.ref = verse.ref AND luther.translationId = 'luther'
     ORDER BY passage.ref, listed.key`,
    [JSON.stringify(list), bible],
  );
}

export async function selectReadings(
  db: Database,
  keys: string[],
): Promise<Map<string, Reading[]>> {
  const readings = await selectItems<[string, Reading]>(
    db,
    `SELECT json_array(entry.key, json(value)) AS item
     FROM katamerosEntry entry, json_each(readings) WHERE entry.key ${IN_LIST}`,
    [JSON.stringify(keys)],
  );
  return groupedBy(keys, readings);
}

/** Every id gets a list, so that what does not exist is not asked for again. */
function groupedBy<Item>(ids: string[], items: [string, Item][]): Map<string, Item[]> {
  const groups = new Map(ids.map((id): [string, Item[]] => [id, []]));
  for (const [id, item] of items) groups.get(id)?.push(item);
  return groups;
}
