import { expect, it } from 'vitest';

import { officesOf } from '@/liturgy/calendar/day-readings';
import { titleOfKey, titleOfOffice } from '@/liturgy/calendar/key-titles';
import { UI_LANGS } from '@/types/language';

import { KATAMEROS, OBSERVANCES } from './tables';

it.each([
  ['fixed:02-12', '12. Paope'],
  ['sunday:04-2', '2. Sonntag im Monat Kiahk'],
  ['feast:cross', 'Fest des Kreuzes'],
  ['easter:-55', 'Montag der ersten Fastenwoche'],
  ['easter:-49', '1. Sonntag der Großen Fastenzeit'],
  ['easter:-10', 'Donnerstag der siebten Fastenwoche'],
  ['easter:-2', 'Karfreitag'],
  ['easter:14', '2. Sonntag der Heiligen Fünfzig Tage'],
  ['easter:39', 'Christi Himmelfahrt'],
])('calls %s "%s"', (key, title) => {
  expect(titleOfKey(key, OBSERVANCES).de).toBe(title);
});

it.each(UI_LANGS)('gives every key and every office a title of its own in %s', (lang) => {
  const offices = officesOf([...KATAMEROS.values()].flat());
  expect(new Set([...KATAMEROS.keys()].map((key) => titleOfKey(key, OBSERVANCES)[lang])).size).toBe(
    KATAMEROS.size,
  );
  expect(new Set(offices.map((office) => titleOfOffice(office)[lang])).size).toBe(offices.length);
});

it('names the services and the hours', () => {
  expect(['vespers', 'matins', 'liturgy'].map((office) => titleOfOffice(office).en)).toEqual([
    'Vespers',
    'Matins',
    'Liturgy',
  ]);
  expect(titleOfOffice('eve-3').de).toBe('Dritte Stunde der Nacht');
});

it('refuses what it does not know', () => {
  expect(() => titleOfKey('easter:60', OBSERVANCES)).toThrow('Unknown Katameros key');
  expect(() => titleOfOffice('day-2')).toThrow('Unknown office');
});
