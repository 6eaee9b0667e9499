import { toDayNumber } from '@/liturgy/calendar/civil-date';
import type { CopticDate, IsoDate } from '@/types/calendar';

export const MONTH = {
  thout: 1,
  paope: 2,
  hatur: 3,
  kiahk: 4,
  tobe: 5,
  amshir: 6,
  baramhat: 7,
  baramouda: 8,
  bashans: 9,
  paone: 10,
  epep: 11,
  mesra: 12,
  nasie: 13,
} as const;

/** The day number of 1 Thout of year 1, which is 29 August 284 (Julian). */
const EPOCH = -615_558;

export function toCopticDate(date: IsoDate): CopticDate {
  return copticDateOfDay(toDayNumber(date));
}

export function copticDateOfDay(dayNumber: number): CopticDate {
  const year = Math.floor((4 * (dayNumber - EPOCH) + 1463) / 1461);
  const daysIntoYear = dayNumber - dayOfCopticDate({ year, month: 1, day: 1 });
  return { year, month: Math.floor(daysIntoYear / 30) + 1, day: (daysIntoYear % 30) + 1 };
}

export function dayOfCopticDate({ year, month, day }: CopticDate): number {
  const leapDays = Math.floor(year / 4);
  return EPOCH + 365 * (year - 1) + leapDays + 30 * (month - 1) + day - 1;
}

/** Whether a date is on or before the given day of its own year. */
export function isOnOrBefore(date: CopticDate, day: number, month: number): boolean {
  return date.month < month || (date.month === month && date.day <= day);
}
