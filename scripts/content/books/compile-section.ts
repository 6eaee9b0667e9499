import { parseReference } from '@/liturgy/reference';
import { uniqueKeys } from '@/liturgy/row-id';
import type { Block, Condition, IncludeBlock, Speaker } from '@/types/content';

import type { Draft } from '../draft';
import { folderBlocks, includeOf, rubricOf } from '../draft';
import type { IncludeRow, TextRow, WrittenRow } from './book-schema';
import { compileText } from './compile-text';
import type { Faults } from './faults';
import type { ConditionParser } from './parse-condition';
import { parsePointer } from './pointer';
import type { WrittenSection } from './read-books';
import type { SourceLedger } from './source-ledger';

type Tools = { ledger: SourceLedger; parseCondition: ConditionParser; faults: Faults };

/** Turns a section as written into blocks. `origins` keeps each block's file and line. */
export function compileSection(section: WrittenSection, tools: Tools): Draft {
  const { ledger, parseCondition, faults } = tools;
  const draft: Draft = {
    id: section.id,
    titles: section.title ?? null,
    folder: Boolean(section.folder),
    unreviewed: false,
    nextId: section.next ?? null,
    sets: section.sets ?? null,
    easterOffset: section.day ?? null,
    hymn: section.hymn,
    blocks: folderBlocks(section.folder ?? []),
    origins: new Map(),
  };
  const uniqueKey = uniqueKeys();
  let speaker: Speaker | undefined;

  function conditionOf(...rows: { when?: string }[]): Condition | undefined {
    const all = rows.flatMap(({ when }) => (when ? [parseCondition(when)] : []));
    return all.length > 1 ? { all } : all[0];
  }

  function include(row: IncludeRow): IncludeBlock {
    const open = row.open ? parseCondition(row.open) : undefined;
    return { ...includeOf(row.include), inline: row.inline, open };
  }

  function text(row: TextRow, where: string): Block {
    const { block, hasOwnWords } = compileText(row, { section, ledger, where });
    draft.unreviewed ||= hasOwnWords && !section.reviewedBy;
    return { ...block, speaker, key: keyOfText(row) };
  }

  function blocksOf(row: WrittenRow, where: string): Block[] {
    if ('include' in row) return [include(row)];
    if ('link' in row) return [{ kind: 'link', key: 'link', linkTarget: row.link }];
    if ('rubric' in row) return [rubricOf(row.rubric)];
    if ('lacking' in row) {
      const { de, en, ar } = row.lacking;
      return [
        rubricOf({
          de: `In dieser Ausgabe fehlt: ${de}`,
          en: `Missing from this edition: ${en}`,
          ar: `غير متوفر في هذه الطبعة: ${ar}`,
        }),
      ];
    }
    if ('choose' in row) {
      const choice = uniqueKey('other');
      return row.choose.map((option) => {
        const block = include(option);
        const key = option.key ?? row.key ?? block.key;
        return { ...block, key, choice, when: conditionOf(option), choiceWhen: conditionOf(row) };
      });
    }
    speaker = row.speaker ?? speaker;
    if ('reading' in row) {
      parseReference(row.reading);
      return [{ kind: 'reading', key: row.as ?? 'reading', ref: row.reading, slot: row.as }];
    }
    if ('slot' in row) {
      if (row.slot === 'synaxarium') return [{ kind: 'synaxarium', key: row.slot }];
      if (!row.office) throw new Error('a slot needs its office');
      parseCondition(`office:${row.office}`);
      const slots = [row.slot].flat();
      return [{ kind: 'reading', key: slots.join('-'), office: row.office, slots }];
    }
    if (!('each' in row)) return [text(row, where)];
    const alias = /^\w+:/.exec(row.each)?.[0] ?? '';
    return (parsePointer(row.each, section)[0] ?? []).map((span) => {
      const source = ledger.take(span, 'original-only', where);
      const present = (script: 'cop' | 'ar'): Record<string, string> =>
        Object.fromEntries(
          Object.entries(row.fix?.[script] ?? {}).filter(([w]) => source?.[script].includes(w)),
        );
      const fix = { cop: present('cop'), ar: present('ar') };
      return text({ from: `${alias}${span.row}`, silent: row.silent, fix }, where);
    });
  }

  for (const { where, value: row } of section.rows) {
    faults.at(where, () => {
      for (const block of blocksOf(row, where)) {
        const when = 'choose' in row ? block.when : conditionOf(row);
        const key = uniqueKey('choose' in row ? block.key : (row.key ?? block.key));
        draft.blocks.push({ ...block, when, key });
        draft.origins?.set(key, { where, note: 'note' in row ? row.note : undefined });
      }
    });
  }
  faults.at(section.where, () => {
    for (const pointer of Object.values(section.skip).flat()) {
      for (const span of parsePointer(pointer, section).flat()) {
        ledger.take(span, 'skipped', section.where);
      }
    }
  });
  return draft;
}

/** The first source row that it points at, so the key outlasts any change to the wording. */
function keyOfText(row: TextRow): string {
  const pointer = row.from ?? row.copFrom ?? row.arFrom ?? '';
  const start = /^(\w+:)?\d+(@\d+)?/.exec(pointer.trim())?.[0];
  return row.verse?.split(/[-,]/)[0] ?? (start ? `r${start.replace(/[:@]/g, '.')}` : 'text');
}
