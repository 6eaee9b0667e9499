import type { Log } from '../sources/log';
import { CopyFinder } from './copy-finder';
import type { ImportedHymn } from './imported-hymn';
import { readTasbe7na } from './read-tasbe7na';
import { readTraneem } from './read-traneem';

/** Where both have a hymn, Traneem's copy is kept, so that its slug and credits stay. */
export function readHymns(
  folders: Map<string, string>,
  exportFile: string | undefined,
  log: Log,
): ImportedHymn[] {
  const folder = folders.get('traneem');
  const traneem = folder ? readTraneem(folder) : [];
  if (!exportFile) return traneem;

  const copies = new CopyFinder();
  for (const hymn of traneem) copies.add(hymn);
  const slugs = new Set(traneem.map(({ slug }) => slug));
  return traneem.concat(
    readTasbe7na(exportFile, log).filter((hymn) => !slugs.has(hymn.slug) && !copies.knows(hymn)),
  );
}
