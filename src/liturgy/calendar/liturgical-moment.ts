import { addDaysTo, toIsoDate } from '@/liturgy/calendar/civil-date';
import type { IsoDate } from '@/types/calendar';

export type LiturgicalMoment = { date: IsoDate; civilDate: IsoDate; isEve: boolean };

/** At or after the eve hour, local time, the Church has begun the next day. */
export function liturgicalMoment(now: Date, eveHour: number): LiturgicalMoment {
  const civilDate = toIsoDate(now);
  const isEve = now.getHours() >= eveHour;
  return { date: isEve ? addDaysTo(civilDate, 1) : civilDate, civilDate, isEve };
}
