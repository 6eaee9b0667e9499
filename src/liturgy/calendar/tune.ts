import { observes } from '@/liturgy/calendar/observances';
import type { Observance, Tune } from '@/types/calendar';

/** The first row with one of the day's observances wins. */
export const TUNE_ORDER: readonly (readonly [Tune, string[]])[] = [
  ['paschal', ['holy-week']],
  ['palm', ['palm-sunday', 'cross']],
  ['joyful', ['nayrouz-season', 'nativity-season', 'theophany-season', 'holy-fifty']],
  ['joyful', ['annunciation', 'presentation', 'entry-egypt', 'transfiguration', 'monthly-29th']],
  ['lenten', ['jonah-fast', 'great-lent']],
  ['kiahk', ['kiahk-season']],
];

export function tuneOf(observances: Observance[]): Tune {
  return TUNE_ORDER.find(([, ids]) => observes({ observances }, ...ids))?.[0] ?? 'annual';
}
