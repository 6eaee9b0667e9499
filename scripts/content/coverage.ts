import { parse } from 'yaml';
import { z } from 'zod';

import { BOOK_IDS, type TextBlock } from '@/types/content';
import { BIBLE_IDS } from '@/types/scripture';
import { TEXT_LANGS } from '@/types/language';

import type { Edition } from './assemble';
import type { Finding } from './books/faults';
import type { SourceLedger } from './books/source-ledger';
import { contentPath } from './content-path';
import { documentPattern } from './services/read-services';
import { parseFile } from './source-files';
import { parseShape } from './sources/parse-shape';

const patterns = z.array(z.string().transform(documentPattern));
const groupsSchema = z.array(
  z.strictObject({ name: z.string(), files: patterns, whole: patterns.optional() }),
);

export type GermanCoverage = { name: string; rows: number; translated: number; untranslated: Finding[] };

/** Counted against the rows that the sources hold, so leaving a prayer out lowers the figure. */
export function germanCoverage(ledger: SourceLedger): GermanCoverage[] {
  const groups = parseFile(contentPath('coverage.yaml'), (text) =>
    parseShape(groupsSchema, parse(text)),
  ).map((group) => ({ ...group, rows: 0, translated: 0, untranslated: [] as Finding[] }));
  for (const [document, rows] of ledger.documents) {
    const matches = (pattern: RegExp): boolean => pattern.test(document);
    const group = groups.find(({ files }) => files.some(matches));
    if (!group) continue;
    const countsArabic = group.whole?.some(matches) ?? true;
    const counted = rows
      .map(({ cop }, index) => ({ cop, row: index + 1, fate: ledger.fateOf(document, index + 1) }))
      .filter(({ cop, fate }) => fate !== 'skipped' && (cop || countsArabic));
    const lacking = counted.filter(({ fate }) => fate !== 'translated').map(({ row }) => row);
    group.rows += counted.length;
    group.translated += counted.length - lacking.length;
    if (lacking.length > 0) group.untranslated.push({ where: document, message: lacking.join() });
  }
  return groups;
}

/** The report that ends the build: three Markdown tables. */
export function coverageReport({ drafts, homes, leftOut, scripture, katameros, ledger, hymns }: Edition): string {
  const books = BOOK_IDS.map((bookId) => {
    const rows = [...homes]
      .filter(([, home]) => home.bookId === bookId)
      .flatMap(([id]) => drafts.get(id)?.blocks ?? [])
      .filter((block): block is TextBlock => block.kind === 'text')
      .map((block) => {
        const verse = scripture.verses.get(scripture.passages.get(block.ref ?? '')?.[0] ?? '');
        return { de: block.de ?? verse?.de.luther, cop: block.cop ?? verse?.cop, ar: block.ar ?? verse?.ar };
      });
    const shares = TEXT_LANGS.map((lang) => share(rows, (row) => row[lang]));
    return [bookId, rows.length, ...shares, leftOut.filter((id) => id.startsWith(bookId)).length];
  });

  const refs = [...katameros.values()].flat().flatMap(({ ref }) => scripture.passages.get(ref) ?? []);
  const verses = [...new Set(refs)].flatMap((ref) => scripture.verses.get(ref) ?? []);
  const lectionary = [
    verses.length,
    ...BIBLE_IDS.map((bible) => share(verses, ({ de }) => de[bible] ?? de.menge)),
    ...(['cop', 'ar'] as const).map((lang) => share(verses, (verse) => verse[lang])),
  ];

  const german = germanCoverage(ledger)
    .filter(({ rows }) => rows > 0)
    .map(({ name, rows, translated }) => [name, rows, percent(translated, rows)]);

  return [
    table(['Book', 'Rows', 'German', 'Coptic', 'Arabic', 'Sections left out'], books),
    table(['Lectionary verses', 'Luther', 'Menge', 'Elberfelder', 'Coptic', 'Arabic'], [lectionary]),
    german.length > 0 && table(['Source texts', 'Rows', 'With German'], german),
    `${hymns.length} hymns in the index.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function share<T>(items: T[], has: (item: T) => unknown): string {
  return percent(items.filter(has).length, items.length);
}

/** Rounded down, so that 100% means all. */
function percent(part: number, whole: number): string {
  return whole === 0 ? '–' : `${(Math.floor((part / whole) * 1000) / 10).toFixed(1)}%`;
}

function table(head: string[], body: (string | number)[][]): string {
  const widths = head.map((_, i) => Math.max(...[head, ...body].map((row) => String(row[i]).length)));
  return [head, widths.map((width) => '-'.repeat(width)), ...body]
    .map((row) => `| ${row.map((cell, i) => String(cell).padEnd(widths[i] ?? 0)).join(' | ')} |`)
    .join('\n');
}
