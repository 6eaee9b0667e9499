import { type DayInYear, SUNDAY } from '@/liturgy/calendar/church-year';
import { isOnOrBefore, MONTH } from '@/liturgy/calendar/coptic-date';
import { observes } from '@/liturgy/calendar/observances';
import type { Observance, SavingWord } from '@/types/calendar';

/** The first row with one of the day's observances wins. */
export const SAVING_WORD_ORDER: readonly (readonly [SavingWord, string[]])[] = [
  ['born', ['nativity-paramoun', 'nativity-season']],
  ['baptised', ['theophany-paramoun', 'theophany', 'theophany-second-day']],
  ['crucified', ['cross', 'holy-week']],
  ['risen', ['holy-fifty', 'monthly-29th']],
];

export function savingWordOf(day: DayInYear, observances: Observance[]): SavingWord {
  const row = SAVING_WORD_ORDER.find(([, ids]) => observes({ observances }, ...ids));
  return row?.[0] ?? (isSundayOfResurrection(day) ? 'risen' : 'come');
}

/** The Sundays from Easter, across the new year, to the fourth Sunday of Hatur. */
function isSundayOfResurrection({ dayNumber, weekday, coptic, landmarks }: DayInYear): boolean {
  return (
    weekday === SUNDAY && (dayNumber >= landmarks.Easter || isOnOrBefore(coptic, 28, MONTH.hatur))
  );
}
