import { BLOCK_COLUMNS } from '@/db/schema';
import { searchKey } from '@/liturgy/search-key';
import type { Block } from '@/types/content';

import type { Edition } from '../assemble';
import { contentsRows } from './contents-rows';
import { searchRows } from './search-rows';
import type { TableRow } from './write-database';

const IS_COLUMN = new Set<string>(BLOCK_COLUMNS);

/** The rows of every table in src/db/schema.ts. */
export function tableRows(edition: Edition): Record<string, TableRow[]> {
  const { catalog, scripture, katameros, synaxarium, hymns } = edition;
  const drafts = [...edition.drafts.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  const verses = [...scripture.verses].sort(([a], [b]) => (a < b ? -1 : 1));
  return {
    catalog: Object.entries(catalog).map(([name, entries]) => ({ name, entries })),
    section: drafts.map(({ id, titles, folder, unreviewed, nextId, sets, easterOffset }) => ({
      ...{ id, titles, folder, unreviewed, nextId, sets, easterOffset },
    })),
    block: drafts.flatMap(({ id, blocks }) =>
      blocks.map((block, order) => ({ sectionId: id, order, ...blockColumns(block) })),
    ),
    contents: contentsRows(edition.drafts),
    passage: [...scripture.passages].map(([ref, verseRefs]) => ({ ref, verseRefs })),
    verse: verses.map(([ref, { cop, copTranslit, ar }]) => ({ ref, cop, copTranslit, ar })),
    bibleText: catalog.translations.flatMap(({ id }) =>
      verses.flatMap(([ref, { de }]) => (de[id] ? { translationId: id, ref, de: de[id] } : [])),
    ),
    katamerosEntry: [...katameros].map(([key, readings]) => ({ key, readings })),
    synaxariumEntry: synaxarium.map(({ month, day, titles, draft }, order) => ({
      ...{ copticMonth: month, copticDay: day, order, titles, sectionId: draft?.id },
    })),
    hymn: hymns.map((hymn) => ({ ...hymn, titleKey: searchKey(hymn.titleAr) })),
    search: searchRows(edition),
  };
}

function blockColumns(block: Block): TableRow {
  const fields = Object.entries(block).filter(([, value]) => value !== undefined);
  const detail = fields.filter(([name]) => !IS_COLUMN.has(name));
  return {
    ...Object.fromEntries(fields.filter(([name]) => IS_COLUMN.has(name))),
    detail: detail.length > 0 ? Object.fromEntries(detail) : null,
  };
}
