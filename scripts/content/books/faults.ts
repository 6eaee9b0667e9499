import { z } from 'zod';

import { ContentError } from '../content-error';

/** `where` is `file:line`. */
export type Finding = { where: string; message: string };

/** Collects every fault of the books, so that one run shows them all. */
export class Faults {
  readonly list: Finding[] = [];

  add(where: string, message: string): void {
    this.list.push({ where, message });
  }

  /** Runs a step, recording bad input as a fault at `where`. */
  at<T>(where: string, step: () => T): T | undefined {
    try {
      return step();
    } catch (error) {
      if (error instanceof z.ZodError) {
        for (const { path, message } of error.issues) {
          this.add(where, [path.join('.'), message].filter(Boolean).join(': '));
        }
      } else if (error instanceof Error) this.add(where, error.message);
      return undefined;
    }
  }

  throwIfAny(): void {
    if (this.list.length > 0) throw new ContentError(formatFindings(this.list));
  }
}

export function formatFindings(findings: Finding[]): string {
  return findings.map(({ where, message }) => `${where}: ${message}`).join('\n');
}
