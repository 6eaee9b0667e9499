import { describe, expect, it } from 'vitest';

import { lacksReference, referenceRows } from '@/liturgy/__tests__/reference-material';
import { addDaysTo } from '@/liturgy/calendar/civil-date';
import { parseReference, verseId } from '@/liturgy/reference';

import { idsOn, readingsOn } from './tables';

const FEASTS = 'lectionary/published-feasts.tsv';
const READINGS = 'lectionary/published-readings.tsv';

describe.skipIf(lacksReference(FEASTS))('the dates that dioceses published', () => {
  it('all hold', () => {
    const rows = referenceRows(FEASTS);
    const wrong = rows.filter(([date = '', feast = '']) => {
      const [id = '', claim] = feast.split(':');
      const isKept = (days: number): boolean => idsOn(addDaysTo(date, days)).includes(id);
      if (claim === 'not-kept') return isKept(0);
      return !isKept(0) || (claim === 'start' && isKept(-1)) || (claim === 'end' && isKept(1));
    });
    expect(rows).not.toHaveLength(0);
    expect(wrong).toEqual([]);
  });
});

describe.skipIf(lacksReference(READINGS))('the readings published for a year', () => {
  it('all hold', () => {
    const rows = referenceRows(READINGS);
    const wrong = rows.filter(([date = '', office, slot, ref = '']) => {
      const ours = readingsOn(date)
        .filter((reading) => reading.office === office && reading.slot === slot)
        .map((reading) => reading.ref);
      return ours.length === 0 || ![...ours, ours.join()].map(versesOf).includes(versesOf(ref));
    });
    expect(rows).not.toHaveLength(0);
    expect(wrong).toEqual([]);
  });
});

/** The same verses can be written in several ways. A range across chapters is known by its ends. */
function versesOf(ref: string): string {
  const verses = parseReference(ref).flatMap(({ from, to }) =>
    from.chapter === to.chapter
      ? Array.from({ length: to.verse - from.verse + 1 }, (_, index) =>
          verseId({ ...from, verse: from.verse + index }),
        )
      : `${verseId(from)}-${verseId(to)}`,
  );
  return [...new Set(verses)].sort().join();
}
