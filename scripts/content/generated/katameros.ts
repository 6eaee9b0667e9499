import { officesOf } from '@/liturgy/calendar/day-readings';
import { titleOfKey, titleOfOffice } from '@/liturgy/calendar/key-titles';
import { copticMonthNames } from '@/liturgy/calendar/names';
import { twoDigits } from '@/liturgy/section-ids';
import type { Block } from '@/types/content';
import type { Titles } from '@/types/language';

import type { CalendarTables } from '../books/compile-books';
import { type Draft, folderDraft, includeOf, textDraft } from '../draft';
import { COPTIC_YEAR } from './coptic-year';

type Part = { id: string; titles: Titles; holds: (key: string) => boolean };

const fromEaster = (first: number, last: number): Part['holds'] => (key) => {
  const [kind, offset] = key.split(':');
  return kind === 'easter' && Number(offset) >= first && Number(offset) <= last;
};

const DAYS = { de: 'Die Tage des Jahres', ar: 'قطمارس الأيام', en: 'The days of the year' };
const MONTHS: Part[] = COPTIC_YEAR.map(({ month }) => ({
  id: `katameros/days/${twoDigits(month)}`,
  titles: copticMonthNames(month),
  holds: (key) => key.startsWith(`fixed:${twoDigits(month)}`),
}));
const PARTS: Part[] = [
  ...MONTHS,
  {
    id: 'katameros/sundays',
    titles: { de: 'Sonntage', ar: 'قطمارس الآحاد', en: 'Sundays' },
    holds: (key) => key.startsWith('sunday:'),
  },
  {
    id: 'katameros/jonah',
    titles: { de: 'Jonafasten', ar: 'صوم يونان', en: 'Fast of Jonah' },
    holds: fromEaster(-69, -66),
  },
  {
    id: 'katameros/lent',
    titles: { de: 'Große Fastenzeit', ar: 'الصوم الكبير', en: 'Great Lent' },
    holds: fromEaster(-57, -8),
  },
  {
    id: 'katameros/holy-week',
    titles: { de: 'Karwoche', ar: 'أسبوع الآلام', en: 'Holy Week' },
    holds: fromEaster(-7, -1),
  },
  {
    id: 'katameros/holy-fifty',
    titles: { de: 'Heilige Fünfzig Tage', ar: 'الخماسين المقدسة', en: 'The Holy Fifty' },
    holds: fromEaster(0, 49),
  },
  {
    id: 'katameros/feasts',
    titles: { de: 'Feste', ar: 'الأعياد', en: 'Feasts' },
    holds: (key) => key.startsWith('feast:'),
  },
];

/** The whole year to browse. Days with the same readings share the sections of their offices. */
export function katamerosDrafts({ katameros, observances }: CalendarTables): Draft[] {
  const offices = new Map<string, Draft>();

  function dayDraft(part: Part, key: string): Draft {
    const readings = katameros.get(key) ?? [];
    const id = `${part.id}/${slugOf(key)}`;
    const includes = officesOf(readings).map((office) => {
      const blocks = readings
        .filter((reading) => reading.office === office)
        .map(({ slot, ref }): Block => ({ kind: 'reading', key: slot, slot, ref }));
      const identity = office + JSON.stringify(blocks);
      const draft = offices.get(identity) ?? textDraft(`${id}/${office}`, titleOfOffice(office), blocks);
      offices.set(identity, draft);
      return includeOf(draft.id);
    });
    return textDraft(id, titleOfKey(key, observances), includes);
  }

  const drafts = PARTS.flatMap((part) => {
    const days = [...katameros.keys()].filter(part.holds).map((key) => dayDraft(part, key));
    return [folderDraft(part.id, part.titles, days), ...days];
  });
  return [folderDraft('katameros/days', DAYS, MONTHS), ...drafts, ...offices.values()];
}

function slugOf(key: string): string {
  return key
    .replace(/^fixed:\d+-|^sunday:|^feast:/, '')
    .replace('easter:-', 'before-easter-')
    .replace('easter:', 'after-easter-');
}
