import { truncateSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { scratchFolder } from '../../sources/__tests__/scratch-folder';
import { readHymns } from '../read-hymns';
import { readTasbe7na } from '../read-tasbe7na';
import { page, RIVER, RIVER_RETYPED, STREET } from './samples';

const entry = { title: 'عنوان', verses: [['أول\nثان', 'ثالث'], ['رابع']], chorus: ['لازمة'] };

let lines: string[];

function log(line: string): void {
  lines.push(line);
}

function save(content: unknown[] | string | Uint8Array): string {
  const bytes = Array.isArray(content) ? JSON.stringify(content) : content;
  return path.join(scratchFolder({ 'export.json': bytes }), 'export.json');
}

beforeEach(() => {
  lines = [];
});

describe('readTasbe7na', () => {
  it.each([
    [false, ['أول\nثان\nثالث', 'لازمة', 'رابع', 'لازمة']],
    [true, ['لازمة', 'أول\nثان\nثالث', 'لازمة', 'رابع', 'لازمة']],
  ])('puts the stanzas in singing order when chorusFirst is %s', (chorusFirst, texts) => {
    const [hymn] = readTasbe7na(save([{ ...entry, chorusFirst }]), log);
    expect(hymn?.stanzas.map(({ text }) => text)).toEqual(texts);
  });

  it('reads a file from Windows like any other', () => {
    const json = JSON.stringify([entry], null, 2).replaceAll('\n', '\r\n').replace('\\n', '\\r\\n');
    expect(readTasbe7na(save(`\ufeff${json}`), log)).toEqual(readTasbe7na(save([entry]), log));
  });

  it('reports bad entries by number and keeps the rest', () => {
    const entries = [null, entry, { ...entry, verses: 'نص' }, { title: 'فارغ', verses: [[' ']] }];
    expect(readTasbe7na(save(entries), log)).toHaveLength(1);
    expect(lines).toEqual([
      expect.stringContaining('entry 1 is left out'),
      expect.stringContaining('entry 3 is left out (verses: '),
      expect.stringContaining('entry 4 is left out (it has no words)'),
    ]);
  });

  it.each([
    ['UTF-16', Buffer.from(`\ufeff${JSON.stringify([entry])}`, 'utf16le'), /saved as UTF-8/],
    ['an older code page', Buffer.from('[{"title":"\xda\xe4"}]', 'latin1'), /saved as UTF-8/],
    ['a file cut short', JSON.stringify([entry]).slice(0, -9), /JSON/],
    ['something other than a list', '{}', /list of hymns/],
    ['an empty list', '[]', /no usable hymn/],
  ])('refuses %s, naming the file and the cause', (_, content, cause) => {
    const file = save(content);
    expect(() => readTasbe7na(file, log)).toThrow(file);
    expect(() => readTasbe7na(file, log)).toThrow(cause);
  });

  it('refuses a file over 200 MB by its size', () => {
    const file = save('');
    truncateSync(file, 201e6);
    expect(() => readTasbe7na(file, log)).toThrow('has 201 MB, and at most 200 MB');
  });
});

describe('readHymns', () => {
  it('adds the exported hymns that Traneem lacks, once each', () => {
    const traneem = scratchFolder({ 'PreHtml-Taraneem/a.html': page('النهر', `<p>${RIVER}</p>`) });
    const file = save([
      { title: 'نسخة', verses: [[RIVER_RETYPED]] },
      { title: 'الشارع', verses: [[STREET]] },
      { title: 'الشجرة', verses: [[`${STREET}.`]] },
    ]);
    const hymns = readHymns(new Map([['traneem', traneem]]), file, log);
    expect(hymns.map(({ title }) => title)).toEqual(['النهر', 'الشارع']);
  });

  it('has nothing without a source', () => {
    expect(readHymns(new Map(), undefined, log)).toEqual([]);
  });
});
