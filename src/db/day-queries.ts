import { readingsOfDay } from '@/liturgy/calendar/day-readings';
import { describeDay } from '@/liturgy/calendar/describe-day';
import type { IsoDate } from '@/types/calendar';
import type { DaySummary, SynaxariumEntry } from '@/types/listing';

import { selectItems } from './database';
import type { Library } from './library';
import { selectReadings } from './text-queries';

export async function selectDay({ db, catalog }: Library, date: IsoDate): Promise<DaySummary> {
  const day = describeDay(date, catalog.observances);
  const [readings, synaxarium] = await Promise.all([
    selectReadings(db, [day.key]),
    selectItems<SynaxariumEntry>(
      db,
      `SELECT json_object('titles', json(titles), 'sectionId', sectionId) AS item
       FROM synaxariumEntry WHERE copticMonth = ? AND copticDay = ? ORDER BY "order"`,
      [day.coptic.month, day.coptic.day],
    ),
  ]);
  return { day, readings: readingsOfDay(day, readings.get(day.key) ?? []), synaxarium };
}
