import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDaysTo,
  FIRST_DATE,
  fromDayNumber,
  isSupportedDate,
  LAST_DATE,
  toDayNumber,
  toIsoDate,
  toLocalDate,
} from '@/liturgy/calendar/civil-date';
import { liturgicalMoment } from '@/liturgy/calendar/liturgical-moment';

afterEach(() => vi.unstubAllEnvs());

describe('isSupportedDate', () => {
  it.each(['1900-01-01', '2000-02-29', '2100-12-31'])('accepts %s', (text) => {
    expect(isSupportedDate(text)).toBe(true);
  });

  it.each([
    '1899-12-31',
    '2101-01-01',
    '1900-02-29',
    '2100-02-29',
    '2025-04-31',
    '2025-13-01',
    '2025-9-11',
    '2025-09-11T00:00',
    '',
  ])('refuses "%s"', (text) => expect(isSupportedDate(text)).toBe(false));
});

describe('daylight saving', () => {
  it.each([
    ['America/New_York', '2025-03-08', '2025-03-09', '2025-03-10'],
    ['America/New_York', '2025-11-01', '2025-11-02', '2025-11-03'],
    ['Africa/Cairo', '2026-04-23', '2026-04-24', '2026-04-25'],
  ])('in %s steps from %s over %s', (zone, before, change, after) => {
    vi.stubEnv('TZ', zone);
    expect(toLocalDate(before).getTimezoneOffset()).not.toBe(
      toLocalDate(after).getTimezoneOffset(),
    );
    expect([addDaysTo(before, 1), addDaysTo(change, 1)]).toEqual([change, after]);
    expect([addDaysTo(after, -1), addDaysTo(change, -1)]).toEqual([change, before]);
    expect(liturgicalMoment(new Date(`${before}T23:30`), 18).date).toBe(change);
  });

  it.each(['Europe/Berlin', 'Africa/Cairo', 'America/Sao_Paulo', 'Pacific/Auckland'])(
    'never shifts a day in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const dayNumber = fc.integer({ min: toDayNumber(FIRST_DATE), max: toDayNumber(LAST_DATE) });
      fc.assert(
        fc.property(dayNumber, dayNumber, (from, to) => {
          const date = fromDayNumber(from);
          expect(toIsoDate(toLocalDate(date))).toBe(date);
          expect(addDaysTo(date, to - from)).toBe(fromDayNumber(to));
        }),
        { seed: 7, numRuns: 500 },
      );
    },
  );
});

describe('liturgicalMoment', () => {
  it.each([
    ['2025-09-13T17:59', 18, '2025-09-13', false],
    ['2025-09-13T18:00', 18, '2025-09-14', true],
    ['2025-09-14T00:00', 18, '2025-09-14', false],
    ['2025-12-31T23:00', 23, '2026-01-01', true],
    ['2025-09-13T00:00', 0, '2025-09-14', true],
  ])('at %s with eve hour %i is %s', (now, eveHour, date, isEve) => {
    expect(liturgicalMoment(new Date(now), eveHour)).toEqual({
      date,
      isEve,
      civilDate: now.slice(0, 10),
    });
  });
});
