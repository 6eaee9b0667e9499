import { type DayInYear, SUNDAY } from '@/liturgy/calendar/church-year';
import { MONTH } from '@/liturgy/calendar/coptic-date';
import { observes } from '@/liturgy/calendar/observances';
import type { Observance } from '@/types/calendar';

/** The observances that have readings of their own, under the key `feast:<id>`. */
export const FEASTS_WITH_READINGS = [
  'nativity',
  'theophany',
  'annunciation',
  'nativity-paramoun',
  'theophany-paramoun',
  'nayrouz',
  'cross',
  'nativity-second-day',
  'circumcision',
  'theophany-second-day',
  'cana',
  'presentation',
  'entry-egypt',
  'transfiguration',
] as const;

export const SUNDAY_BEFORE_LENT = -56;
const SUNDAY_BEFORE_JONAH = -70;

/** The key under which the Katameros has the day's readings. docs/calendar.md lists the steps. */
export function katamerosKey(day: DayInYear, observances: Observance[]): string {
  const { coptic, weekday } = day;
  const offset = day.dayNumber - day.landmarks.Easter;
  const isBetween = (first: number, last: number): boolean => first <= offset && offset <= last;

  if (isBetween(-9, 1) || observes({ observances }, 'ascension', 'pentecost')) {
    return `easter:${offset}`;
  }
  const feast = FEASTS_WITH_READINGS.find((id) => observes({ observances }, id));
  // The Cross is kept for three days in Thout, but only the first has its readings.
  const isAfterfeast = feast === 'cross' && coptic.month === MONTH.thout && coptic.day > 17;
  if (feast && !isAfterfeast) return `feast:${feast}`;
  if (isBetween(-69, -66) || isBetween(-57, 49)) return `easter:${offset}`;
  if (weekday === SUNDAY) return sundayKey(day, offset);
  return `fixed:${twoDigits(coptic.month)}-${twoDigits(coptic.day)}`;
}

function sundayKey({ dayNumber, coptic, landmarks }: DayInYear, easterOffset: number): string {
  const { month, day } = coptic;
  const firstOfKiahk = landmarks['first Sunday of Kiahk'];
  if (dayNumber >= firstOfKiahk && dayNumber < landmarks['Nativity paramoun']) {
    return nthSunday(MONTH.kiahk, (dayNumber - firstOfKiahk) / 7 + 1);
  }
  // When Nayrouz was a Sunday, Thout's four Sundays all follow it.
  if (month === MONTH.thout && day % 7 === 1) return nthSunday(month, (day - 1) / 7);
  if (day <= 28) return nthSunday(month, Math.ceil(day / 7));

  if (month === MONTH.tobe && easterOffset === SUNDAY_BEFORE_JONAH) {
    return `easter:${SUNDAY_BEFORE_LENT}`;
  }
  if (day === 29 && month !== MONTH.tobe && month !== MONTH.amshir) return 'feast:annunciation';
  return month <= MONTH.amshir ? 'sunday:fifth-a' : 'sunday:fifth-b';
}

function nthSunday(month: number, n: number): string {
  return `sunday:${twoDigits(month)}-${n}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
