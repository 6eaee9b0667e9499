import { documentPattern, SERVICE_SOURCES } from '../services/read-services';
import type { SourceDocuments, SourceRow } from '../services/source-document';
import type { Faults } from './faults';
import type { Span } from './pointer';
import type { Located } from './read-books';

/** What became of a source row, from the least to the most complete. */
const FATES = ['skipped', 'original-only', 'translated'] as const;
export type Fate = (typeof FATES)[number];

/** Reads rows of the sources, and keeps account so that none goes missing unnoticed. */
export class SourceLedger {
  private readonly accounts = new Map<string, { where: string; fates: Map<number, Fate> }>();
  private readonly present: Set<string>;
  private readonly unusedPatterns: RegExp[];

  constructor(
    readonly documents: SourceDocuments,
    private readonly unused: Located<string>[],
  ) {
    this.present = new Set([...documents.keys()].map(sourceOf));
    this.unusedPatterns = unused.map(({ value }) => documentPattern(value));
  }

  /** The row, or null in a build that lacks its source. */
  take({ document, row }: Span, fate: Fate, where: string): SourceRow | null {
    if (!SERVICE_SOURCES.includes(sourceOf(document))) {
      throw new Error(`"${document}" must start with one of ${SERVICE_SOURCES.join(', ')}`);
    }
    if (!this.present.has(sourceOf(document))) return null;
    const rows = this.documents.get(document);
    if (!rows) throw new Error(`there is no source file "${document}"`);
    const found = rows[row - 1];
    if (!found) throw new Error(`"${document}" has no row ${row}, only ${rows.length}`);

    const account = this.accounts.get(document) ?? { where, fates: new Map<number, Fate>() };
    this.accounts.set(document, account);
    if (FATES.indexOf(fate) >= FATES.indexOf(account.fates.get(row) ?? fate)) {
      account.fates.set(row, fate);
    }
    return found;
  }

  /** Undefined for a row that nothing accounts for. */
  fateOf(document: string, row: number): Fate | undefined {
    const isLeftOut =
      this.documents.get(document)?.[row - 1]?.replaced ||
      (!this.accounts.has(document) && this.unusedPatterns.some((p) => p.test(document)));
    return this.accounts.get(document)?.fates.get(row) ?? (isLeftOut ? 'skipped' : undefined);
  }

  audit(faults: Faults): void {
    for (const [document, { where }] of this.accounts) {
      const lost = (this.documents.get(document) ?? [])
        .map((_, index) => index + 1)
        .filter((row) => !this.fateOf(document, row));
      if (lost.length > 0) {
        faults.add(where, `rows ${lost.join(',')} of "${document}" are neither used nor skipped`);
      }
    }
    const names = [...this.documents.keys()];
    this.unused.forEach(({ where, value }, index) => {
      const matches = (name: string): boolean => this.unusedPatterns[index]?.test(name) ?? false;
      if (this.present.has(sourceOf(value)) && !names.some(matches)) {
        faults.add(where, `no source file with text matches "${value}"`);
      }
    });
  }
}

function sourceOf(document: string): string {
  return document.split(':', 1)[0] ?? '';
}
