import { childRowId } from '@/liturgy/row-id';
import { searchKey } from '@/liturgy/search-key';
import type { Block } from '@/types/content';

import type { Edition } from '../assemble';
import type { TableRow } from './write-database';

/** Every word once: a verse or chorus that recurs is found where it first stands. */
export function searchRows({ drafts, homes, hymns, scripture }: Edition): TableRow[] {
  const hymnPositions = new Map(hymns.map(({ sectionId }, index) => [sectionId, index + 1]));
  const indexedVerses = new Set<string>();
  const [prayers, readings]: [TableRow[], TableRow[]] = [[], []];

  function verseWords(ref: string): (string | null | undefined)[] {
    const verse = scripture.verses.get(ref);
    return [verse?.de.luther ?? verse?.de.menge, verse?.cop, verse?.copTranslit, verse?.ar];
  }

  function blockKey(block: Block): string {
    if (block.kind !== 'text') return '';
    const verses = (scripture.passages.get(block.ref ?? '') ?? []).flatMap(verseWords);
    return keyOf([block.de, block.cop, block.copTranslit, block.ar, ...verses]);
  }

  for (const [sectionId, { rowId, ...home }] of homes) {
    const blocks = drafts.get(sectionId)?.blocks ?? [];
    const seen = new Set<string>();
    const lines = blocks.map(blockKey).map((key) => (seen.has(key) || !seen.add(key) ? '' : key));
    if (lines.some(Boolean)) {
      const hymnPosition = hymnPositions.get(sectionId) ?? null;
      prayers.push({ ...home, sectionId, rowPath: rowId, hymnPosition, textKey: lines.join('\n') });
    }
    for (const block of blocks) {
      if (block.kind !== 'reading' || !('ref' in block)) continue;
      const verseLines = (scripture.passages.get(block.ref) ?? []).map((ref) =>
        indexedVerses.has(ref) || !indexedVerses.add(ref) ? '' : keyOf(verseWords(ref)),
      );
      if (!verseLines.some(Boolean)) continue;
      const rowPath = childRowId(rowId, block.key);
      readings.push({ ...home, ref: block.ref, rowPath, textKey: verseLines.join('\n') });
    }
  }
  // The prayers of the services rank before readings, and both before hymns and saints' lives.
  const isAside = (row: TableRow): boolean =>
    /^(hymns\/songs|katameros\/synaxarium)\//.test(String(row.sectionId));
  return [...prayers.filter((row) => !isAside(row)), ...readings, ...prayers.filter(isAside)];
}

function keyOf(cells: (string | null | undefined)[]): string {
  return cells.flatMap((cell) => (cell ? searchKey(cell.replace(/\{.*?\}/g, '')) : [])).join(' ');
}
