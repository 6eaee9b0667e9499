import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { lacksReference, referenceRows } from '@/liturgy/__tests__/reference-material';

import { readKatameros, readObservances } from '../calendar-tables';
import { ContentError } from '../content-error';

const folder = mkdtempSync(path.join(tmpdir(), 'calendar-tables-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(text: string): string {
  const file = path.join(folder, 'table');
  writeFileSync(file, text);
  return file;
}

describe('readKatameros', () => {
  const GOOD_LINE = 'fixed:01-02\tmatins\tpsalm\tPs.1.1';
  const FULL_TABLE = 'lectionary/katameros.tsv';

  it('gives a borrowing day the lender’s readings', () => {
    const table = readKatameros(fileWith(`fixed:01-01\tsame-as\tfixed:01-02\r\n${GOOD_LINE}\r\n`));
    expect(table.get('fixed:01-01')).toEqual([{ office: 'matins', slot: 'psalm', ref: 'Ps.1.1' }]);
  });

  it.each([
    ['fixed:1-3\tmatins\tpsalm\tPs.1.1', 'not a Katameros key'],
    ['fixed:01-03\tmatins\tpsalm', 'separated by tabs'],
    ['fixed:01-03\tlauds\tpsalm\tPs.1.1', 'Unknown office'],
    ['fixed:01-03\tmatins\thymn\tPs.1.1', 'Unknown slot'],
    ['fixed:01-03\tmatins\tpsalm\tPs.1', 'Invalid reference'],
    ['fixed:01-03\tsame-as\tfixed:01-04', 'no readings of its own'],
    ['fixed:01-02\tsame-as\tfixed:01-04', 'no other line'],
  ])('names the file and the line of "%s"', (line, reason) => {
    const file = fileWith(`${GOOD_LINE}\n${line}\n`);
    expect(() => readKatameros(file)).toThrow(ContentError);
    expect(() => readKatameros(file)).toThrow(`${file}: line 2: `);
    expect(() => readKatameros(file)).toThrow(reason);
  });

  it.skipIf(lacksReference(FULL_TABLE))('expands to the table that repeats borrowed days', () => {
    const rows = [...readKatameros()].flatMap(([key, readings]) =>
      readings.map(({ office, slot, ref }) => [key, office, slot, ref]),
    );
    expect(rows).toEqual(referenceRows(FULL_TABLE).map((row) => row.slice(0, 4)));
  });
});

describe('readObservances', () => {
  const table = readObservances();
  const read = (entries: unknown[]): unknown => readObservances(fileWith(JSON.stringify(entries)));

  it.each([
    ['31 Tobe', '"31 Tobe" is not a day'],
    ['Eastr + 1', '"Eastr + 1" is not a day'],
    ['5 Tobe to 1 Tobe', 'No day fits'],
    ['every day except lent', 'There is no observance "lent"'],
    ['every day except patron', 'The rule of "patron" depends on itself'],
  ])('refuses the rule "%s"', (rule, reason) => {
    expect(() => read([...table, { ...table[0], id: 'patron', rule }])).toThrow(`patron: ${reason}`);
  });

  it('refuses a repeated id, a missing name, and the loss of a feast with readings', () => {
    expect(() => read([...table, table[0]])).toThrow('Listed twice');
    expect(() => read([...table, { ...table[0], id: 'patron', names: { de: 'Patron' } }])).toThrow('names.ar');
    expect(() => read(table.filter(({ id }) => id !== 'cana'))).toThrow('no observance "cana"');
  });
});
