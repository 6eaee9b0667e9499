import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ContentError } from './content-error';

/** Parses one text file, so that any failure names it. */
export function parseFile<T>(file: string, parse: (text: string) => T): T {
  return namingFile(file, () =>
    parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file))),
  );
}

export function namingFile<T>(file: string, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof ContentError) throw cause;
    throw new ContentError(`${file}: ${cause instanceof Error ? cause.message : cause}`, { cause });
  }
}

/** Sorted paths below a folder, relative to it and with forward slashes. */
export function listFiles(folder: string, extension: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => name.split(path.sep).join('/'))
    .sort();
}
