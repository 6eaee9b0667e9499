import { placeInYear } from '@/liturgy/calendar/church-year';
import { toDayNumber } from '@/liturgy/calendar/civil-date';
import { isKept, observancesOn, RANK, seasonOf } from '@/liturgy/calendar/observances';
import type { IsoDate, Observance } from '@/types/calendar';

export type CalendarMarks = { feast: boolean; fast: boolean; seasonStart: boolean };

/**
 * The markers of a day in the month grid. Monthly commemorations get none, or they would outnumber
 * the feasts. Any date will do, since the first and last grids reach past the supported range.
 */
export function calendarMarks(date: IsoDate, allObservances: Observance[]): CalendarMarks {
  const dayNumber = toDayNumber(date);
  const observances = observancesOn(placeInYear(dayNumber), allObservances);
  const season = seasonOf({ observances });
  return {
    feast: observances.some(({ type, rank }) => type === 'feast' && rank < RANK.monthly),
    fast: observances.some(({ type }) => type === 'fast'),
    seasonStart: !!season && !isKept(season, placeInYear(dayNumber - 1), allObservances),
  };
}
