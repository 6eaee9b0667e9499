import { chosenMirrors, locateSources } from '../locate-sources';
import { readSourceList } from '../source-list';

/** The mirrors on this machine, if any. Tests never download them. */
export const mirrors: string = chosenMirrors() ?? 'none';

export function locateRealSources(): Promise<Map<string, string>> {
  return locateSources(readSourceList(), () => {}, { mirrors, cache: '', patienceSeconds: 0 });
}
