import { describe, expect, it } from 'vitest';

import type { Celebrant } from '@/types/celebrant';
import { isTextRow } from '@/types/row';

import { builtLibrary } from '../../../../scripts/content/__tests__/built-library';
import type { TextRequest } from '../composition';
import { namePartners } from '../name-bishops';

const { library, rowsOf } = await builtLibrary();

function bishops(...names: string[]): Celebrant[] {
  return names.map((name, order) => ({
    id: name,
    order,
    rank: 'bishop',
    nameDe: name,
    nameCop: name,
    nameAr: name,
    addressForm: 'his grace',
    createdAt: '2027-01-01T00:00:00Z',
  }));
}

/** The German of the rows of St Basil that name bishops or further patriarchs. */
async function namingRows(request: Partial<TextRequest>): Promise<string> {
  const rows = await rowsOf('euchologion/basil', { expanded: 'all', ...request });
  const naming = rows.filter(isTextRow).filter(({ kind }) => kind === 'placeholder');
  return naming.map(({ de }) => de ?? '-').join('\n');
}

describe('bishops', () => {
  it('are not named when there is none', async () => {
    expect(await namingRows({})).toBe('');
  });

  it('are named in the singular when there is one', async () => {
    const german = await namingRows({ celebrants: bishops('Alpha') });
    expect(german).toContain('Bischof Anba Alpha');
    expect(german).not.toMatch(/Mitbrüder|[{}]/);
  });

  it('are named in the plural, in order, when there are two', async () => {
    const german = await namingRows({ celebrants: bishops('Beta', 'Alpha') });
    expect(german).toMatch(/Mitbrüder.*Bischöfe.*Anba Beta und .*Anba Alpha/);
    expect(german).not.toMatch(/Mitbruder|[{}]/);
  });

  it('take the Arabic dual for two only', () => {
    const form = library.catalog.celebrantForms.find(({ language }) => language === 'ar');
    if (!form) throw new Error('There are no Arabic forms');
    expect(namePartners(bishops('A', 'B'), form)).toMatch(/الأسقف(ين|ان)/);
    expect(namePartners(bishops('A', 'B', 'C'), form)).toContain('الأساقفة');
  });

  it('keep a name with braces as it was typed', async () => {
    const name = '{pope} {rank} $& {partners}';
    expect(await namingRows({ celebrants: bishops(name) })).toContain(`Anba ${name}`);
  });
});

describe('the further patriarchs', () => {
  it('are named only when they are turned on', async () => {
    expect(await namingRows({ extraPatriarchs: true })).toMatch(/Aphrem[^]*Basilios/);
    const rows = await rowsOf('euchologion/basil', { expanded: 'all' });
    expect(rows.filter(isTextRow).filter(({ de }) => de?.includes('Aphrem II.'))).toEqual([]);
  });
});
