import { selectDay } from '@/db/day-queries';
import { isSupportedDate } from '@/liturgy/calendar/civil-date';
import { type LiturgicalMoment, liturgicalMoment } from '@/liturgy/calendar/liturgical-moment';
import { pickedDayStore } from '@/stores/shell-stores';
import type { IsoDate } from '@/types/calendar';
import type { DaySummary } from '@/types/listing';

import { useCurrentHour } from './use-clock';
import { useLibrary } from './use-library';
import { useLoaded } from './use-loaded';
import { useSetting } from './use-setting';
import { useStore } from './use-store';

export type Now = LiturgicalMoment & { hour: number };

export function useNow(): Now {
  const now = useCurrentHour();
  return { ...liturgicalMoment(now, useSetting('eveHour')), hour: now.getHours() };
}

/** The day that the user picked, or else the current liturgical day. */
export function useSelectedDate(): IsoDate {
  const { date } = useNow();
  return useStore(pickedDayStore) ?? date;
}

/** Null for a date outside the supported range. */
export function useDaySummary(date: IsoDate): DaySummary | null | undefined {
  const library = useLibrary();
  return useLoaded(date, async () => (isSupportedDate(date) ? selectDay(library, date) : null))
    .value;
}
