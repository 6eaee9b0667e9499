import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { listFiles } from '../../source-files';
import { locateSources, type LocateOptions } from '../locate-sources';
import { readSourceList, type RepositorySource, type Source } from '../source-list';
import { scratchFolder } from './scratch-folder';

const luther = readSourceList().find(({ id }) => id === 'luther')!;

let repository: string;
let source: RepositorySource;
let cache: string;
let lines: string[];

function git(...args: string[]): string {
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.org'];
  return execFileSync('git', [...identity, ...args], { cwd: repository, encoding: 'utf8' }).trim();
}

function locate(
  sources: Source[],
  options: Partial<LocateOptions> = {},
): Promise<Map<string, string>> {
  const defaults = { mirrors: undefined, cache, patienceSeconds: 30 };
  return locateSources(sources, (line) => lines.push(line), { ...defaults, ...options });
}

/** The source, served from loopback by the given handler. */
async function served(handler: RequestListener): Promise<RepositorySource> {
  vi.stubEnv('no_proxy', '127.0.0.1');
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return { ...source, repository: `http://127.0.0.1:${(server.address() as AddressInfo).port}/` };
}

/** Git's HTTP protocol, with each pack sent in pieces, pausing between them. */
function trickle(pause: () => Promise<unknown>): RequestListener {
  return async (request, response) => {
    const advertise = request.method === 'GET';
    const answer = execFileSync(
      'git',
      ['upload-pack', '--stateless-rpc', ...(advertise ? ['--advertise-refs'] : []), repository],
      { input: await buffer(request), env: { ...process.env, GIT_PROTOCOL: 'version=2' } },
    );
    const kind = advertise ? 'advertisement' : 'result';
    response.setHeader('Content-Type', `application/x-git-upload-pack-${kind}`);
    const packStart = answer.indexOf('PACK');
    if (packStart < 0) return void response.end(answer);
    response.write(answer.subarray(0, packStart));
    const piece = Math.ceil((answer.length - packStart) / 8);
    for (let start = packStart; start < answer.length; start += piece) {
      await pause();
      response.write(answer.subarray(start, start + piece));
    }
    response.end();
  };
}

beforeEach(() => {
  lines = [];
  cache = scratchFolder();
  repository = scratchFolder({ 'texts/ترنيمة 1.txt': 'pinned', 'pictures/large.txt': 'unlisted' });
  git('init', '--quiet');
  git('config', 'uploadpack.allowFilter', 'true');
  git('config', 'uploadpack.allowAnySHA1InWant', 'true');
  git('add', '.');
  git('commit', '--quiet', '-m', 'First');
  source = {
    id: 'sample',
    name: 'Sample',
    repository: pathToFileURL(repository).href,
    commit: git('rev-parse', 'HEAD'),
    paths: ['texts'],
    credit: 'Nobody',
    licence: 'CC0-1.0',
    rights: 'open',
    gives: { de: 'Probe', ar: 'عينة', en: 'Sample' },
  };
  writeFileSync(path.join(repository, 'texts/ترنيمة 1.txt'), 'later');
  git('commit', '--quiet', '-am', 'Second');
});

describe('mirrors', () => {
  it('gives only the installed package for "none"', async () => {
    expect([...(await locate([luther, source], { mirrors: 'none' })).keys()]).toEqual(['luther']);
    expect(lines).toEqual([]);
  });

  it('finds mirrors by owner and name, and reports a missing one', async () => {
    const mirrors = scratchFolder({ 'owner+here/a.txt': '' });
    const folders = await locate(
      ['here', 'gone'].map((id) => ({ ...source, id, repository: `file:///owner/${id}` })),
      { mirrors },
    );
    expect([...folders]).toEqual([['here', path.join(mirrors, 'owner+here')]]);
    expect(lines).toEqual([expect.stringContaining('owner+gone')]);
  });

  it('refuses a folder that does not exist', async () => {
    await expect(locate([source], { mirrors: path.join(cache, 'typo') })).rejects.toThrow(
      /TEXT_SOURCES names .*typo, which is not a folder/,
    );
  });
});

describe('downloads', () => {
  it('takes only the listed paths at the pinned commit, once', async () => {
    const folder = (await locate([source])).get('sample')!;
    expect(listFiles(folder, '')).toEqual(['texts', 'texts/ترنيمة 1.txt']);
    expect(readFileSync(path.join(folder, 'texts/ترنيمة 1.txt'), 'utf8')).toBe('pinned');

    lines = [];
    expect((await locate([source])).get('sample')).toBe(folder);
    expect(lines).toEqual([]);
  });

  it('downloads again when the paths change', async () => {
    await locate([source]);
    const folders = await locate([{ ...source, paths: ['pictures'] }]);
    expect(listFiles(folders.get('sample')!, '.txt')).toEqual(['pictures/large.txt']);
  });

  it('spends one line on an unreachable source, and tries again next time', async () => {
    renameSync(repository, `${repository}-away`);
    const folders = await locate([luther, source]);
    renameSync(`${repository}-away`, repository);
    expect([...folders.keys()]).toEqual(['luther']);
    expect(lines).toEqual([expect.stringMatching(/^Sample is left out \(.+\)/)]);
    expect(readdirSync(cache)).toEqual([]);
    expect((await locate([source])).has('sample')).toBe(true);
  });

  it('keeps nothing of a download that lacks a listed path', async () => {
    expect((await locate([{ ...source, paths: ['texts', 'absent'] }])).size).toBe(0);
    expect(readdirSync(cache)).toEqual([]);
  });

  it.each<[string, RequestListener]>([
    ['never answers', () => {}],
    ['stalls in the middle', trickle(() => new Promise(() => {}))],
    ['asks for a password', (_, response) => response.writeHead(401).end()],
  ])('gives up on a server that %s', async (_, handler) => {
    expect((await locate([await served(handler)], { patienceSeconds: 1 })).size).toBe(0);
    expect(lines).toEqual([expect.stringContaining('Sample is left out')]);
    expect(readdirSync(cache)).toEqual([]);
  });

  it('waits for a slow download that keeps moving', async () => {
    const slow = await served(trickle(() => sleep(450)));
    expect((await locate([slow], { patienceSeconds: 3 })).has('sample')).toBe(true);
  });
});
