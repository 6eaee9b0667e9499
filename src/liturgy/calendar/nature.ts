import { isOnOrBefore, MONTH } from '@/liturgy/calendar/coptic-date';
import type { CopticDate, NatureSeason } from '@/types/calendar';

/** Which litany of nature is prayed: the Nile's flood, the sowing, or the harvest. */
export function natureOf(date: CopticDate): NatureSeason {
  if (isOnOrBefore(date, 9, MONTH.paope)) return 'waters';
  if (isOnOrBefore(date, 10, MONTH.tobe)) return 'plants';
  return isOnOrBefore(date, 11, MONTH.paone) ? 'air' : 'waters';
}
