import { readingsOfDay } from '@/liturgy/calendar/day-readings';
import { describeDay } from '@/liturgy/calendar/describe-day';
import type { LiturgicalDay } from '@/types/calendar';
import type { Reading } from '@/types/scripture';

import { readKatameros, readObservances } from '../../../../scripts/content/calendar-tables';

export const OBSERVANCES = readObservances();
export const KATAMEROS = readKatameros();

export function dayOf(date: string): LiturgicalDay {
  return describeDay(date, OBSERVANCES);
}

export function idsOn(date: string): string[] {
  return dayOf(date).observances.map(({ id }) => id);
}

export function readingsOn(date: string): Reading[] {
  const day = dayOf(date);
  return readingsOfDay(day, KATAMEROS.get(day.key) ?? []);
}
