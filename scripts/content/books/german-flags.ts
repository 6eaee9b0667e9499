import { searchKey } from '@/liturgy/search-key';

import type { Draft } from '../draft';
import type { Finding } from './faults';

type Translated = { where: string; note?: string; de: string; cop: string; ar: string };

/** German has about 1.9 letters for each Arabic one, and 1.2 for each Coptic one. */
const EXPECTED_RATIO = { ar: 1.9, cop: 1.2 };
const TOLERANCE = 2;
/** Short responses vary too much in length, and recur too often, to tell anything. */
const MIN_LETTERS = 30;
/** The share of letter pairs that two spellings of the same row have in common. */
const SAME_ROW = 0.6;

/** Rows whose German looks wrong, unless a `note` explains them. */
export function germanFlags(drafts: Draft[]): Finding[] {
  const rows = drafts.flatMap(translatedRows);
  const flags = [
    ...rows.flatMap(lengthFlag),
    ...disagreements(rows, ({ de }) => de, isDifferentRow, 'has the German of a different row'),
    ...disagreements(
      rows,
      ({ cop, ar }) => cop || ar,
      (a, b) => a.de !== b.de,
      'has different German from the same row',
    ),
  ];
  return flags.filter(({ row }) => !row.note).map(({ row, message }) => ({ ...row, message }));
}

type Flag = { row: Translated; message: string };

function translatedRows({ blocks, origins }: Draft): Translated[] {
  return blocks.flatMap((block) => {
    const origin = origins?.get(block.key);
    if (block.kind !== 'text' || !block.de || !origin || !(block.cop || block.ar)) return [];
    return { ...origin, de: letters(block.de), cop: letters(block.cop), ar: letters(block.ar) };
  });
}

function letters(text: string | null | undefined): string {
  return searchKey(text ?? '').replaceAll(' ', '');
}

function lengthFlag(row: Translated): Flag[] {
  const expected = (['cop', 'ar'] as const)
    .filter((script) => row[script])
    .map((script) => row[script].length * EXPECTED_RATIO[script]);
  const { length } = row.de;
  if (Math.max(length, ...expected) < MIN_LETTERS) return [];
  if (expected.every((n) => length * TOLERANCE < n)) return [{ row, message: 'is far too short' }];
  if (expected.every((n) => length > n * TOLERANCE)) return [{ row, message: 'is far too long' }];
  return [];
}

function disagreements(
  rows: Translated[],
  groupOf: (row: Translated) => string,
  disagree: (a: Translated, b: Translated) => boolean,
  message: string,
): Flag[] {
  const firsts = new Map<string, Translated>();
  return rows.flatMap((row) => {
    if (row.de.length < MIN_LETTERS) return [];
    const first = firsts.get(groupOf(row));
    if (!first) firsts.set(groupOf(row), row);
    return first && disagree(first, row) ? { row, message: `${message} at ${first.where}` } : [];
  });
}

function isDifferentRow(a: Translated, b: Translated): boolean {
  const shared = (['cop', 'ar'] as const).filter((script) => a[script] && b[script]);
  return shared.length > 0 && shared.every((script) => overlap(a[script], b[script]) < SAME_ROW);
}

function overlap(a: string, b: string): number {
  const pairsOf = (text: string): Set<string> =>
    new Set(Array.from(text.slice(1), (letter, index) => text[index] + letter));
  const [first, second] = [pairsOf(a), pairsOf(b)];
  return (2 * [...first].filter((pair) => second.has(pair)).length) / (first.size + second.size);
}
