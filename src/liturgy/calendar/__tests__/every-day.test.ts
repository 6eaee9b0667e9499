import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addDaysTo,
  FIRST_DATE,
  fromDayNumber,
  LAST_DATE,
  toDayNumber,
} from '@/liturgy/calendar/civil-date';
import { copticDateOfDay, dayOfCopticDate } from '@/liturgy/calendar/coptic-date';
import { easterOf } from '@/liturgy/calendar/easter';
import { observes, seasonOf } from '@/liturgy/calendar/observances';
import type { LiturgicalDay } from '@/types/calendar';

import { dayOf, KATAMEROS } from './tables';

const first = toDayNumber(FIRST_DATE);
const DAYS = Array.from({ length: toDayNumber(LAST_DATE) - first + 1 }, (_, index) =>
  dayOf(fromDayNumber(first + index)),
);

function datesWhere(test: (day: LiturgicalDay) => boolean): string[] {
  return DAYS.filter(test).map(({ date }) => date);
}

describe('every day from 1900 to 2100', () => {
  it('agrees with Intl’s Coptic calendar', () => {
    const intl = new Intl.DateTimeFormat('en-u-ca-coptic', {
      timeZone: 'UTC',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
    expect(DAYS).toHaveLength(73_414);
    expect(
      datesWhere(
        ({ date, coptic: { year, month, day } }) =>
          !intl.format(new Date(date)).startsWith(`${month}/${day}/${year}`),
      ),
    ).toEqual([]);
  });

  it('has a gospel', () => {
    expect(
      datesWhere(({ key }) => !KATAMEROS.get(key)?.some(({ slot }) => slot === 'gospel')),
    ).toEqual([]);
  });

  it('has one season', () => {
    expect(
      datesWhere(
        (day) =>
          !seasonOf(day) || day.observances.filter(({ type }) => type === 'season').length > 1,
      ),
    ).toEqual([]);
  });

  it('takes a Sunday’s readings only on a Sunday, and a fixed day’s never', () => {
    expect(
      datesWhere(({ key, weekday }) => key.startsWith(weekday === 0 ? 'fixed' : 'sunday')),
    ).toEqual([]);
  });

  it('has no fast in the Holy Fifty or on the Nativity or Theophany', () => {
    expect(
      datesWhere(
        (day) =>
          observes(day, 'holy-fifty', 'nativity', 'theophany') &&
          day.observances.some(({ type }) => type === 'fast'),
      ),
    ).toEqual([]);
  });

  it('drops the Annunciation in 65 years', () => {
    expect(datesWhere((day) => observes(day, 'annunciation'))).toHaveLength(201 - 65);
  });

  it('reads each of Kiahk’s four Sundays once a year, in order', () => {
    const sundays = DAYS.filter(
      ({ key, coptic }) => key.startsWith('sunday:04') && coptic.year > 1616 && coptic.year < 1817,
    );
    expect(sundays.map(({ key }) => key.slice(-1)).join('')).toBe('1234'.repeat(200));
  });
});

describe('for any year', () => {
  it('a Coptic date leads back to its day', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -600_000, max: 600_000 }),
        (day) => dayOfCopticDate(copticDateOfDay(day)) === day,
      ),
      { seed: 8, numRuns: 1000 },
    );
  });

  it('Easter is a Sunday from 26 Baramhat to 30 Baramouda, and its offsets hold', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1900, max: 2100 }),
        fc.integer({ min: -69, max: 49 }),
        (year, offset) => {
          const { weekday, coptic } = dayOf(easterOf(year));
          expect(weekday).toBe(0);
          expect(coptic.month * 100 + coptic.day).toSatisfy(
            (day: number) => day >= 726 && day <= 830,
          );
          expect(dayOf(addDaysTo(easterOf(year), offset)).easterOffset).toBe(offset);
        },
      ),
      { seed: 9, numRuns: 500 },
    );
  });
});
