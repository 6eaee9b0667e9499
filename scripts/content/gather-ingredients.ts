import type { Ingredients } from './assemble';
import { locateSources } from './sources/locate-sources';
import type { Log } from './sources/log';
import { readSourceList } from './sources/source-list';

/** Every source that can be had, and the hymn export that `TASBE7NA_FILE` names. */
export async function gatherIngredients(log: Log): Promise<Ingredients> {
  const sources = readSourceList();
  const folders = await locateSources(sources, log);
  return { sources, folders, hymnsFile: process.env.TASBE7NA_FILE || undefined, log };
}
