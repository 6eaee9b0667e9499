import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Other people's published data, which lies beside the repository when it is at hand. */
export function referencePath(name: string): string {
  return path.resolve(import.meta.dirname, '../../../../shared', name);
}

export function lacksReference(name: string): boolean {
  return !existsSync(referencePath(name));
}

/** The rows below the header of a tab-separated file. */
export function referenceRows(name: string): string[][] {
  const lines = readFileSync(referencePath(name), 'utf8').split('\n').slice(1);
  return lines.filter(Boolean).map((line) => line.split('\t'));
}
