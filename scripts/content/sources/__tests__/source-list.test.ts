import { existsSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { isCleared, readSourceList, type Source } from '../source-list';
import { locateRealSources, mirrors } from './real-sources';
import { scratchFolder } from './scratch-folder';

const sources = readSourceList();
const uncleared = { ...sources.find(({ id }) => id === 'traneem'), permission: undefined };

function readList(list: unknown[]): Source[] {
  return readSourceList(path.join(scratchFolder({ 'list.yaml': stringify(list) }), 'list.yaml'));
}

describe('the list of sources', () => {
  it('clears a source without a licence only once a permission is recorded', () => {
    const permitted = { ...uncleared, id: 'b', permission: { from: 'Owner', date: '2026-01-31' } };
    expect(readList([sources[0], uncleared, permitted]).map(isCleared)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it.each([
    ['a branch in place of a commit', [{ ...uncleared, commit: 'main' }]],
    ['nobody to ask', [{ ...uncleared, ask: undefined }]],
    ['a permission without its giver', [{ ...uncleared, permission: { date: '2026-01-31' } }]],
    ['a repeated id', [uncleared, uncleared]],
  ])('refuses %s, naming the file', (_, list) => {
    expect(() => readList(list)).toThrow(/list\.yaml: /);
  });
});

describe.skipIf(mirrors === 'none')('the mirrors', () => {
  it('hold every listed path', async () => {
    const folders = await locateRealSources();
    const listed = sources.flatMap((source) =>
      'paths' in source ? source.paths.map((name) => path.join(folders.get(source.id)!, name)) : [],
    );
    expect(listed.filter((name) => !existsSync(name))).toEqual([]);
  });
});
