import { COPTIC_MONTHS, formatCopticDay } from '@/liturgy/calendar/names';
import type { Titles } from '@/types/language';

/** Every day that a Coptic year can have. */
export const COPTIC_YEAR = COPTIC_MONTHS.map((_, index) => ({
  month: index + 1,
  days: Array.from({ length: index < 12 ? 30 : 6 }, (__, day) => day + 1),
}));

export function dayTitles(month: number, day: number): Titles {
  const date = { month, day };
  return { de: formatCopticDay(date, 'de'), ar: formatCopticDay(date, 'ar'), en: formatCopticDay(date, 'en') };
}
