import { SUNDAY_BEFORE_LENT } from '@/liturgy/calendar/katameros-key';
import type { LiturgicalDay } from '@/types/calendar';
import type { Reading } from '@/types/scripture';

/** A fifth Sunday of Tobe may borrow the Sunday before Lent, but not its evening prayer. */
export function readingsOfDay(
  day: Pick<LiturgicalDay, 'key' | 'easterOffset'>,
  readingsOfKey: Reading[],
): Reading[] {
  const isBorrowed =
    day.key === `easter:${SUNDAY_BEFORE_LENT}` && day.easterOffset !== SUNDAY_BEFORE_LENT;
  return isBorrowed ? readingsOfKey.filter(({ office }) => office !== 'evening') : readingsOfKey;
}

/**
 * The offices in the order of worship, which is the order of the Katameros. No fixed list would do:
 * the ninth hour follows the Liturgy on Palm Sunday, and precedes it on Covenant Thursday.
 */
export function officesOf(readings: Reading[]): string[] {
  return Array.from(new Set(readings.map(({ office }) => office)));
}
