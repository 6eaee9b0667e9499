import { placeInYear } from '@/liturgy/calendar/church-year';
import { assertSupportedDate, toDayNumber } from '@/liturgy/calendar/civil-date';
import { easterDayNumber } from '@/liturgy/calendar/easter';
import { katamerosKey } from '@/liturgy/calendar/katameros-key';
import { natureOf } from '@/liturgy/calendar/nature';
import { observancesOn } from '@/liturgy/calendar/observances';
import { savingWordOf } from '@/liturgy/calendar/saving-word';
import { tuneOf } from '@/liturgy/calendar/tune';
import type { IsoDate, LiturgicalDay, Observance } from '@/types/calendar';

/** Everything that a service needs to know about a day. Throws a RangeError outside 1900–2100. */
export function describeDay(date: IsoDate, allObservances: Observance[]): LiturgicalDay {
  assertSupportedDate(date);
  const day = placeInYear(toDayNumber(date));
  const observances = observancesOn(day, allObservances);
  return {
    date,
    weekday: day.weekday,
    coptic: day.coptic,
    easterOffset: day.dayNumber - easterDayNumber(Number(date.slice(0, 4))),
    key: katamerosKey(day, observances),
    observances,
    tune: tuneOf(observances),
    nature: natureOf(day.coptic),
    savingWord: savingWordOf(day, observances),
  };
}
