import { describe, expect, it } from 'vitest';

import { selectDay } from '@/db/day-queries';
import type { IsoDate } from '@/types/calendar';
import { isTextRow } from '@/types/row';

import { builtLibrary } from '../../../../scripts/content/__tests__/built-library';

const { library, rowsOf } = await builtLibrary();

/** A service as it opens: the ids of its open headings, its links and its German. */
async function service(sectionId: string, date: IsoDate) {
  const rows = await rowsOf(sectionId, { date });
  const open = rows.filter((row) => row.kind === 'heading' && !row.collapsed);
  const links = rows.flatMap((row) => (row.kind === 'link' ? row.place.sectionId : []));
  return {
    parts: open.map(({ id }) => id).join('\n'),
    hours: links.filter((id) => id.startsWith('agpeya')),
    german: rows
      .filter(isTextRow)
      .map(({ de }) => de)
      .join('\n'),
  };
}

describe('what a service takes', () => {
  it('on an ordinary Sunday', async () => {
    const date = '2027-10-17';
    const praise = await service('psalmody/vespers', date);
    expect(praise.parts).toMatch(/theotokia.*>saturday$/m);
    expect(praise.parts).not.toMatch(/theotokia.*>sunday$/m);
    const midnight = await service('psalmody/midnight', date);
    expect(midnight.parts).toMatch(/theotokia.*>sunday$/m);
    expect(midnight.parts).toContain('>tennav');
    const { parts, german, hours } = await service('euchologion/basil', date);
    for (const part of ['>tai-shori', '>hitens', '>synaxarium', '>litany-of-the-waters']) {
      expect(parts).toContain(part);
    }
    expect(hours).toEqual(['agpeya/terce', 'agpeya/sext']);
    expect(german).toContain('bist auferstanden');
  });

  it('on a fasting Wednesday', async () => {
    const date = '2027-11-03';
    const midnight = await service('psalmody/midnight', date);
    expect(midnight.parts).toContain('>watos-conclusion');
    expect(midnight.parts).not.toContain('>tennav');
    expect((await service('euchologion/matins', date)).parts).toContain(
      '>litany-of-the-travellers',
    );
    const { parts, german } = await service('euchologion/basil', date);
    expect(parts).toContain('>ti-shori');
    expect(parts).toContain('>litany-of-the-plants');
    expect(german).toContain('bist gekommen');
  });

  it('on the first Monday of Lent', async () => {
    const date = '2027-03-08';
    const offices = (await selectDay(library, date)).readings.map(({ office }) => office);
    expect(offices).toContain('matins');
    expect(offices).not.toContain('vespers');
    expect((await service('euchologion/matins', date)).parts).toContain('>prophec');
    const { parts } = await service('euchologion/basil', date);
    expect(parts).toContain('>entho-te-ti-shori');
    expect(parts).not.toContain('>hitens');
    expect(parts).toMatch(/>fraction>.*lent/);
    expect(parts).toContain('>litany-of-the-air');
  });

  it('in the Holy Fifty', async () => {
    const { parts, german } = await service('euchologion/basil', '2027-05-16');
    expect(parts).not.toContain('>synaxarium');
    expect(parts).toMatch(/>fraction>.*resurrection/);
    expect(german).toContain('bist auferstanden');
  });

  it('on the Nativity', async () => {
    const { parts, german, hours } = await service('euchologion/basil', '2027-01-07');
    expect(hours).toEqual([]);
    expect(parts).toMatch(/>fraction>.*nativity/);
    expect(german).toContain('wurdest geboren');
  });
});
