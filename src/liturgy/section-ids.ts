import type { CopticDate } from '@/types/calendar';
import type { ReadingSlot } from '@/types/scripture';

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function synaxariumDayId({ month, day }: Omit<CopticDate, 'year'>): string {
  return `katameros/synaxarium/${twoDigits(month)}/${twoDigits(day)}`;
}

/** The selected day's readings for one office. */
export function dayReadingsId(office: string): string {
  return `katameros/day/${office}`;
}

export function formulasId(slot: ReadingSlot, ref: string): string {
  return `formulas/${slot}/${ref.split('.', 1)[0]}`;
}
