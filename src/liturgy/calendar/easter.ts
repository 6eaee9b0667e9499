import { fromDayNumber, toDayNumber } from '@/liturgy/calendar/civil-date';
import type { IsoDate } from '@/types/calendar';

/** The Gregorian date of Easter by the Alexandrian computus. */
export function easterOf(year: number): IsoDate {
  return fromDayNumber(easterDayNumber(year));
}

export function easterDayNumber(year: number): number {
  const toFullMoon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) - toFullMoon + 34) % 7;
  const julianLag = Math.floor(year / 100) - Math.floor(year / 400) - 2;
  return toDayNumber(`${year}-03-22`) + toFullMoon + toSunday + julianLag;
}
