import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Log } from './log';
import { runGit } from './run-git';
import type { RepositorySource } from './source-list';

export type DownloadOptions = { cache: string; patienceSeconds: number };

const PROGRESS_INTERVAL_MS = 3000;

/** The cached copy of a source's listed paths. It appears whole or not at all. */
export async function downloadSource(
  source: RepositorySource,
  log: Log,
  { cache, patienceSeconds }: DownloadOptions,
): Promise<string> {
  const version = createHash('sha256').update([source.commit, ...source.paths].join('\n'));
  const folder = path.join(cache, `${source.id}-${version.digest('hex').slice(0, 12)}`);
  if (existsSync(folder)) return folder;

  await mkdir(cache, { recursive: true });
  const cwd = await mkdtemp(`${folder}.partial-`);
  const network = { patienceSeconds, onProgress: progressReporter(source, log) };
  const fetch = ['fetch', '--progress', '--no-tags', '--filter=blob:none', 'origin'];
  try {
    await runGit(['init', '--quiet'], { cwd });
    await runGit(['remote', 'add', 'origin', source.repository], { cwd });
    await runGit([...fetch, '--depth=1', source.commit], { cwd, network });

    // Checkout would fetch the files by itself, but silently, so a stall could not be told.
    const listing = await runGit(['ls-tree', '-r', source.commit, '--', ...source.paths], { cwd });
    const input = listing.replace(/^\d+ \w+ (\w+)\t.*$/gm, '$1');
    if (!input) throw new Error('the commit has none of the listed paths');
    log(`${source.name}: downloading from ${source.repository}`);
    await runGit(['-c', 'fetch.negotiationAlgorithm=noop', ...fetch, '--stdin'], {
      cwd,
      input,
      network,
    });
    await runGit(['checkout', '--quiet', source.commit, '--', ...source.paths], { cwd });

    await rm(path.join(cwd, '.git'), { recursive: true });
    // Another build may have finished the same download meanwhile.
    if (!existsSync(folder)) await rename(cwd, folder);
    log(`${source.name}: downloaded`);
    return folder;
  } finally {
    await rm(cwd, { recursive: true, force: true, maxRetries: 3 });
  }
}

function progressReporter(source: RepositorySource, log: Log): (output: string) => void {
  let lastReport = Date.now();
  return (output) => {
    const progress = /Receiving objects: +([^\r\n]+)/.exec(output)?.[1];
    if (!progress || Date.now() - lastReport < PROGRESS_INTERVAL_MS) return;
    lastReport = Date.now();
    log(`${source.name}: ${progress.trim()}`);
  };
}
