import type { Hymn } from './imported-hymn';
import { lettersOf } from './letters-of';

const RUN_LENGTH = 10;
/** Only every few runs are looked up, which is enough to estimate the share. */
const STRIDE = 4;
/** The share of the longer hymn's runs that makes two hymns one. A typing error spoils ten. */
const SAME_HYMN = 0.5;

type Known = { length: number };

/** Recognises a retyped copy of a hymn by the runs of letters that it shares with the original. */
export class CopyFinder {
  /** One owner for each run, so that a search costs the same however many hymns are known. */
  private readonly owners = new Map<string, Known>();

  add(hymn: Hymn): void {
    const letters = lettersOf(hymn);
    const known = { length: letters.length };
    for (let start = 0; start + RUN_LENGTH <= letters.length; start++) {
      this.owners.set(letters.slice(start, start + RUN_LENGTH), known);
    }
  }

  knows(hymn: Hymn): boolean {
    const letters = lettersOf(hymn);
    const shared = new Map<Known, number>();
    for (let start = 0; start + RUN_LENGTH <= letters.length; start += STRIDE) {
      const owner = this.owners.get(letters.slice(start, start + RUN_LENGTH));
      if (owner) shared.set(owner, (shared.get(owner) ?? 0) + STRIDE);
    }
    return [...shared].some(
      ([known, runs]) => runs >= SAME_HYMN * (Math.max(known.length, letters.length) - RUN_LENGTH),
    );
  }
}
