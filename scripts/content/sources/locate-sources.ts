import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { ContentError } from '../content-error';
import { downloadSource, type DownloadOptions } from './download-source';
import type { Log } from './log';
import { packageFolder } from './package-folder';
import { PROJECT_ROOT } from './project-root';
import type { RepositorySource, Source } from './source-list';

export type LocateOptions = DownloadOptions & {
  /** A folder of mirrors, `none`, or undefined to download. */
  mirrors: string | undefined;
};

/** The mirrors that `TEXT_SOURCES` names, or else those beside the project, if any. */
export function chosenMirrors(): string | undefined {
  const beside = path.resolve(PROJECT_ROOT, '../shared/texts');
  return process.env.TEXT_SOURCES || (existsSync(beside) ? beside : undefined);
}

/** The folder of each source by its id. A source that cannot be had is logged and left out. */
export async function locateSources(
  sources: Source[],
  log: Log,
  options: LocateOptions = {
    mirrors: chosenMirrors(),
    cache: path.join(PROJECT_ROOT, '.cache/sources'),
    patienceSeconds: 8,
  },
): Promise<Map<string, string>> {
  const { mirrors } = options;
  if (mirrors && mirrors !== 'none' && !isFolder(mirrors)) {
    throw new ContentError(
      `TEXT_SOURCES names ${path.resolve(mirrors)}, which is not a folder. ` +
        'Name a folder of mirrors, or "none", or leave it unset.',
    );
  }

  async function locate(source: Source): Promise<[string, string][]> {
    if ('package' in source) return [[source.id, packageFolder(source.package)]];
    if (mirrors === 'none') return [];
    try {
      const folder = mirrors
        ? mirrorOf(source, mirrors)
        : await downloadSource(source, log, options);
      return [[source.id, folder]];
    } catch (cause) {
      const reason = (cause as Error).message;
      log(`${source.name} is left out (${reason}). The next build tries again.`);
      return [];
    }
  }

  // Side by side, so that being offline costs one wait and not one for each source.
  return new Map((await Promise.all(sources.map(locate))).flat());
}

/** Mirrors are named `<owner>+<name>`. */
function mirrorOf(source: RepositorySource, mirrors: string): string {
  const folder = path.resolve(mirrors, source.repository.split('/').slice(-2).join('+'));
  if (!isFolder(folder)) throw new Error(`there is no folder ${folder}`);
  return folder;
}

function isFolder(name: string): boolean {
  return existsSync(name) && statSync(name).isDirectory();
}
