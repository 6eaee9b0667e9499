import { weekdayOf } from '@/liturgy/calendar/civil-date';
import { copticDateOfDay, dayOfCopticDate, MONTH } from '@/liturgy/calendar/coptic-date';
import { easterDayNumber } from '@/liturgy/calendar/easter';
import type { CopticDate } from '@/types/calendar';

export const SUNDAY = 0;
const MONDAY = 1;

/** A Coptic year's spring lies in the Gregorian year that is this much higher. */
const YEARS_TO_GREGORIAN = 284;

/** The days of a Coptic year that move, under the names that rules use for them. */
export const LANDMARKS = [
  'Easter',
  'Nativity',
  'Nativity paramoun',
  'Theophany paramoun',
  'first Sunday of Kiahk',
] as const;
export type Landmark = (typeof LANDMARKS)[number];

/** A day, and the day numbers of the landmarks of its Coptic year. */
export type DayInYear = {
  dayNumber: number;
  weekday: number;
  coptic: CopticDate;
  landmarks: Record<Landmark, number>;
};

export function placeInYear(dayNumber: number): DayInYear {
  const coptic = copticDateOfDay(dayNumber);
  return { dayNumber, weekday: weekdayOf(dayNumber), coptic, landmarks: landmarksOf(coptic.year) };
}

function landmarksOf(year: number): Record<Landmark, number> {
  // After a leap year the feast starts a day early, and 29 Kiahk is kept as well.
  const nativity = dayOfCopticDate({ year, month: MONTH.kiahk, day: year % 4 === 0 ? 28 : 29 });
  const nativityParamoun = paramounStart(nativity);
  return {
    Easter: easterDayNumber(year + YEARS_TO_GREGORIAN),
    Nativity: nativity,
    'Nativity paramoun': nativityParamoun,
    'Theophany paramoun': paramounStart(dayOfCopticDate({ year, month: MONTH.tobe, day: 11 })),
    'first Sunday of Kiahk': firstKiahkSunday(year, nativityParamoun),
  };
}

/** A paramoun reaches back to Friday, because there is no abstinence on Saturday or Sunday. */
function paramounStart(feast: number): number {
  const weekday = weekdayOf(feast);
  if (weekday === MONDAY) return feast - 3;
  return feast - (weekday === SUNDAY ? 2 : 1);
}

/** Kiahk needs four Sundays before the paramoun. When it has three, it takes Hatur's last. */
function firstKiahkSunday(year: number, paramoun: number): number {
  const firstOfKiahk = dayOfCopticDate({ year, month: MONTH.kiahk, day: 1 });
  const sunday = firstOfKiahk + ((7 - weekdayOf(firstOfKiahk)) % 7);
  return sunday + 21 < paramoun ? sunday : sunday - 7;
}
