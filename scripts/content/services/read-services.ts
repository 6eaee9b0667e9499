import { readArabicAgpeya } from './arabic-agpeya';
import { readCopticIo } from './coptic-io';
import { readCoptish } from './coptish';
import { readSevenTunes } from './seven-tunes';
import type { SourceDocuments } from './source-document';

const IMPORTERS: Record<string, (folder: string) => SourceDocuments> = {
  agpeya: readArabicAgpeya,
  coptish: readCoptish,
  copticio: readCopticIo,
  '7tunes': readSevenTunes,
};

export const SERVICE_SOURCES = Object.keys(IMPORTERS);

/** The documents of every available service book, keyed `source:path`. */
export function readServices(folders: Map<string, string>): SourceDocuments {
  const documents: SourceDocuments = new Map();
  for (const [source, read] of Object.entries(IMPORTERS)) {
    const folder = folders.get(source);
    if (!folder) continue;
    for (const [name, rows] of read(folder)) {
      if (rows.length > 0) documents.set(`${source}:${name}`, rows);
    }
  }
  return documents;
}

/** In a pattern for document names, `*` matches any text. */
export function documentPattern(pattern: string): RegExp {
  return new RegExp(`^${pattern.replace(/[.+?^${}()|[\]\\]/g, '\\$&').replaceAll('*', '.*')}$`);
}
