import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '@/types/calendar';

export const FIRST_DATE: IsoDate = '1900-01-01';
export const LAST_DATE: IsoDate = '2100-12-31';

const DAY_MS = 86_400_000;

export function isSupportedDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    text >= FIRST_DATE &&
    text <= LAST_DATE &&
    isValid(toLocalDate(text))
  );
}

export function assertSupportedDate(text: string): void {
  if (isSupportedDate(text)) return;
  throw new RangeError(`"${text}" is not a date from ${FIRST_DATE} to ${LAST_DATE} (YYYY-MM-DD)`);
}

/** The day that a moment falls on in the device's time zone. */
export function toIsoDate(moment: Date): IsoDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Noon of that day, since daylight saving can skip midnight. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addDaysTo(date: IsoDate, days: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), days));
}

/** Days since 1 January 1970: what the calendar rules count in, free of time zones. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(dayNumber: number): number {
  return new Date(dayNumber * DAY_MS).getUTCDay();
}
