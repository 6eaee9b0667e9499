import { describe, expect, it } from 'vitest';

import { calendarMarks } from '@/liturgy/calendar/calendar-marks';
import { toCopticDate } from '@/liturgy/calendar/coptic-date';
import { officesOf } from '@/liturgy/calendar/day-readings';
import { easterOf } from '@/liturgy/calendar/easter';
import { formatCopticDate } from '@/liturgy/calendar/names';
import { seasonOf } from '@/liturgy/calendar/observances';

import { dayOf, idsOn, OBSERVANCES, readingsOn } from './tables';

describe('dates', () => {
  it.each([
    ['2022-09-11', 'en', '1 Thout 1739'],
    ['2023-09-11', 'en', '6 Nasie 1739'],
    ['2023-09-12', 'en', '1 Thout 1740'],
    ['1900-01-01', 'en', '23 Kiahk 1616'],
    ['2100-12-31', 'en', '21 Kiahk 1817'],
    ['2025-09-11', 'de', '1. Thout 1742'],
    ['2025-09-11', 'ar', '١ توت ١٧٤٢'],
  ] as const)('%s in %s is %s', (date, lang, written) => {
    expect(formatCopticDate(toCopticDate(date), lang)).toBe(written);
  });

  it('finds Easter at both ends of the range', () => {
    expect([easterOf(1900), easterOf(2100)]).toEqual(['1900-04-22', '2100-05-02']);
  });

  it.each(['1899-12-31', '2101-01-01', '2025-02-30', 'today'])('refuses %s', (date) => {
    expect(() => dayOf(date)).toThrow(RangeError);
    expect(() => dayOf(date)).toThrow('1900-01-01 to 2100-12-31');
  });
});

describe('the Katameros key', () => {
  it.each([
    ['the first day of the Nativity after a leap year', '2024-01-07', 'feast:nativity'],
    ['its second', '2024-01-08', 'feast:nativity'],
    ['Holy Tuesday over the Annunciation', '2026-04-07', 'easter:-5'],
    ['the last Friday of Lent over the Annunciation', '2028-04-07', 'easter:-9'],
    ['the Annunciation over Lent', '2027-04-07', 'feast:annunciation'],
    ['the Cross over Lent', '2026-03-19', 'feast:cross'],
    ['Theophany over a Sunday', '2025-01-19', 'feast:theophany'],
    ['Pentecost over the entry into Egypt', '2031-06-01', 'easter:49'],
    ['the Friday of a three-day paramoun', '2030-01-04', 'feast:nativity-paramoun'],
    ['30 Kiahk on a Sunday', '2028-01-09', 'feast:nativity-second-day'],
    ['a Sunday over 19 Thout', '2030-09-29', 'sunday:01-3'],
    ['a Sunday over the Apostles', '2026-07-12', 'sunday:11-1'],
    ['29 Hatur as Kiahk’s first Sunday', '2035-12-09', 'sunday:04-1'],
    ['30 Hatur as Kiahk’s first Sunday', '2029-12-09', 'sunday:04-1'],
    ['21 Kiahk as its fourth', '2029-12-30', 'sunday:04-4'],
    ['8 Thout after a Sunday Nayrouz', '2022-09-18', 'sunday:01-1'],
    ['29 Thout after a Sunday Nayrouz', '2022-10-09', 'sunday:01-4'],
    ['a Sunday the 29th', '2024-12-08', 'feast:annunciation'],
    ['a fifth Sunday', '2026-06-07', 'sunday:fifth-b'],
    ['a weekday 29th', '2026-09-04', 'fixed:12-29'],
    ['the leap day', '2023-09-11', 'fixed:13-06'],
  ])('for %s', (_, date, key) => {
    expect(dayOf(date).key).toBe(key);
  });
});

describe('readings', () => {
  it('has prophecies at Matins and no Vespers on the first Monday of Lent', () => {
    expect(officesOf(readingsOn('2027-03-08'))).toEqual(['matins', 'liturgy']);
    expect(readingsOn('2027-03-08')[0]).toMatchObject({ office: 'matins', slot: 'prophecy' });
  });

  it('reads Acts 24 on a fifth Sunday', () => {
    expect(readingsOn('2026-06-07').find(({ slot }) => slot === 'acts')?.ref).toBe(
      'Acts.24.1-Acts.24.9',
    );
  });

  it('lends the Sunday before Lent to Tobe without its evening prayer', () => {
    expect([dayOf('2039-02-06').key, dayOf('2039-02-20').key]).toEqual([
      'easter:-56',
      'easter:-56',
    ]);
    expect(officesOf(readingsOn('2039-02-06'))).not.toContain('evening');
    expect(officesOf(readingsOn('2039-02-20'))).toContain('evening');
  });

  it('puts the hours of Holy Week around the Liturgy', () => {
    expect(officesOf(readingsOn('2026-04-05')).slice(-3)).toEqual(['liturgy', 'day-9', 'day-11']);
    expect(officesOf(readingsOn('2026-04-09')).slice(-4)).toEqual([
      'day-9',
      'laqqan',
      'liturgy',
      'day-11',
    ]);
  });
});

describe('observances', () => {
  it.each([
    ['2025-12-15', 'nativity-fast kiahk-season'],
    ['2026-01-06', 'nativity-paramoun nativity-fast'],
    ['2026-01-07', 'nativity nativity-season monthly-29th'],
    ['2024-01-07', 'nativity nativity-season'],
    ['2026-04-05', 'palm-sunday pascha-fast'],
    ['2026-04-07', 'holy-tuesday pascha-fast holy-week'],
    ['2026-04-15', 'holy-fifty'],
    ['2026-09-04', 'annual-season wednesday-friday-fast monthly-29th'],
  ])('of %s are %s', (date, ids) => {
    expect(idsOn(date).join(' ')).toBe(ids);
  });

  it.each([
    ['2025-12-15', 'kiahk-season'],
    ['2026-01-06', 'nativity-fast'],
    ['2026-04-10', 'holy-week'],
    ['2026-06-10', 'apostles-fast'],
  ])('name the season of %s %s', (date, id) => {
    expect(seasonOf(dayOf(date))?.id).toBe(id);
  });
});

it.each([
  ['2027-10-17', 'annual', 'waters', 'risen'],
  ['2027-11-03', 'annual', 'plants', 'come'],
  ['2027-03-08', 'lenten', 'air', 'come'],
  ['2027-05-16', 'joyful', 'air', 'risen'],
  ['2027-01-07', 'joyful', 'plants', 'born'],
  ['2025-12-14', 'kiahk', 'plants', 'come'],
  ['2026-01-06', 'annual', 'plants', 'born'],
  ['2026-01-18', 'annual', 'plants', 'baptised'],
  ['2026-01-19', 'joyful', 'air', 'baptised'],
  ['2026-01-21', 'joyful', 'air', 'come'],
  ['2026-02-05', 'annual', 'air', 'come'],
  ['2026-04-04', 'annual', 'air', 'come'],
  ['2026-04-05', 'palm', 'air', 'come'],
  ['2026-04-07', 'paschal', 'air', 'crucified'],
  ['2028-04-07', 'lenten', 'air', 'come'],
  ['2026-06-19', 'annual', 'waters', 'come'],
  ['2026-09-04', 'joyful', 'waters', 'risen'],
  ['2026-09-27', 'palm', 'waters', 'crucified'],
])('%s has the %s tune, the litany of the %s, and "%s"', (date, tune, nature, savingWord) => {
  expect(dayOf(date)).toMatchObject({ tune, nature, savingWord });
});

it.each([
  ['Nayrouz', '2025-09-11', true, false, true],
  ['St Michael’s monthly day', '2025-09-22', false, false, false],
  ['the start of Lent', '2026-02-16', false, true, true],
  ['the paramoun, which starts no season', '2026-01-06', false, true, false],
  ['a day just outside the range', '1899-12-31', false, true, false],
])('marks %s', (_, date, feast, fast, seasonStart) => {
  expect(calendarMarks(date, OBSERVANCES)).toEqual({ feast, fast, seasonStart });
});
