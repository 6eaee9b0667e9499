import type { Observance } from '@/types/calendar';
import type { Reading } from '@/types/scripture';

import type { Draft } from '../draft';
import type { SourceDocuments } from '../services/source-document';
import { compileSection } from './compile-section';
import type { Faults } from './faults';
import { type ConditionParser, conditionParser } from './parse-condition';
import { readBooks, type WrittenBooks } from './read-books';
import { SourceLedger } from './source-ledger';

export type CalendarTables = { observances: Observance[]; katameros: Map<string, Reading[]> };

export type CompiledBooks = { written: WrittenBooks; drafts: Draft[]; ledger: SourceLedger; parseCondition: ConditionParser };

/** Joins the books that we wrote, below `folder`, with the rows of the sources. */
export function compileBooks(
  folder: string,
  documents: SourceDocuments,
  { observances, katameros }: CalendarTables,
  faults: Faults,
): CompiledBooks {
  const written = readBooks(folder, faults);
  const ledger = new SourceLedger(documents, written.unused);
  const observanceIds = observances.map(({ id }) => id);
  const parseCondition = conditionParser(written, observanceIds, katameros);
  for (const { where, value } of written.conditions.values()) {
    faults.at(where, () => parseCondition(value));
  }
  const drafts = [...written.sections.values()].map((section) =>
    compileSection(section, { ledger, parseCondition, faults }),
  );
  ledger.audit(faults);
  return { written, drafts, ledger, parseCondition };
}
