import { parseReference } from '@/liturgy/reference';
import { transliterate } from '@/liturgy/transliterate';
import type { TextBlock } from '@/types/content';
import { TEXT_LANGS } from '@/types/language';

import type { TextRow } from './book-schema';
import { faultOfCell } from './check-cell';
import { parsePointer, type Span } from './pointer';
import type { WrittenSection } from './read-books';
import type { SourceLedger } from './source-ledger';

type Script = 'cop' | 'ar';
export type RowOrigin = { section: WrittenSection; ledger: SourceLedger; where: string };

/** A row of text with its cells filled from the first source that has them. */
export function compileText(
  row: TextRow,
  origin: RowOrigin,
): { block: Omit<TextBlock, 'key'>; hasOwnWords: boolean } {
  if (row.verse) parseReference(row.verse);
  const sourced = { cop: sourceCell('cop', row, origin), ar: sourceCell('ar', row, origin) };
  const cells = {
    de: row.de ?? null,
    cop: sourced.cop ?? row.cop ?? null,
    ar: sourced.ar ?? row.ar ?? null,
  };
  for (const lang of TEXT_LANGS) {
    const fault = faultOfCell(lang, cells[lang] ?? '');
    if (fault) throw new Error(`the ${lang} cell ${fault}`);
  }

  const namesBishops = /\{(partners|fathers)/.test(Object.values(cells).join());
  const namesPatriarchs = /\{(antioch|eritrea)/.test(Object.values(cells).join());
  const placeholderKey = namesBishops ? 'bishops' : namesPatriarchs ? 'extraPatriarchs' : undefined;
  return {
    block: {
      ...cells,
      kind: placeholderKey ? 'placeholder' : 'text',
      placeholderKey,
      copTranslit: cells.cop && transliterate(cells.cop),
      ref: row.verse,
      silent: row.silent,
    },
    hasOwnWords: Boolean(row.de || (row.cop && !sourced.cop) || (row.ar && !sourced.ar)),
  };
}

function sourceCell(script: Script, row: TextRow, origin: RowOrigin): string | null {
  const pointer = row[`${script}From`] ?? row.from;
  if (!pointer) return null;
  const fate = row.de || row.verse ? 'translated' : 'original-only';
  const alternatives = parsePointer(pointer, origin.section).map((spans) => {
    const parts = spans.map((span) => {
      const source = origin.ledger.take(span, fate, origin.where);
      return source && cutWords(source[script], span);
    });
    return parts.includes(null) ? null : parts.filter(Boolean).join(' ');
  });

  const corrections = Object.entries(row.fix?.[script] ?? {});
  for (const [wrong] of alternatives.includes(null) ? [] : corrections) {
    if (!alternatives.some((text) => text?.includes(wrong))) {
      throw new Error(`the ${script} cell does not contain "${wrong}", which is to be fixed`);
    }
  }
  const cell = corrections.reduce(
    (text, [wrong, right]) => text.replaceAll(wrong, () => right),
    alternatives.find(Boolean) ?? '',
  );
  return cell.replace(/ +/g, ' ').trim() || null;
}

function cutWords(text: string, { document, row, firstWord, lastWord }: Span): string {
  if (!firstWord || !text) return text;
  const words = text.split(' ');
  if ((lastWord ?? firstWord) > words.length || (lastWord ?? firstWord) < firstWord) {
    throw new Error(`row ${row} of "${document}" has ${words.length} words`);
  }
  return words.slice(firstWord - 1, lastWord).join(' ');
}
