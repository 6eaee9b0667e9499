import { officesOf } from '@/liturgy/calendar/day-readings';
import { titleOfOffice } from '@/liturgy/calendar/key-titles';
import { dayReadingsId } from '@/liturgy/section-ids';
import type { Block, Condition } from '@/types/content';
import type { Titles } from '@/types/language';
import { READING_SLOTS, type Reading, type ReadingSlot } from '@/types/scripture';

import { type Draft, type Drafts, folderDraft, rubricOf, textDraft } from '../draft';

const READINGS_OF_THE_DAY = { de: 'Lesungen des Tages', ar: 'قراءات اليوم', en: 'Readings of the day' };
const NO_SUCH_OFFICE = {
  de: 'An diesem Tag wird dieser Gottesdienst nicht gefeiert.',
  ar: 'لا تقام هذه الصلاة في هذا اليوم.',
  en: 'This service is not held on this day.',
};
const SERVICES: Record<string, string> = {
  vespers: 'euchologion/vespers',
  matins: 'euchologion/matins',
  liturgy: 'euchologion/basil',
  evening: 'euchologion/evening',
};
const HOLY_WEEK_DAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

/** For each office, a text made of slots that the selected day fills. */
export function dayReadingsDrafts(katameros: Map<string, Reading[]>, written: Drafts): Draft[] {
  const texts = officesOf([...katameros.values()].flat()).map((office) => {
    const reading = (key: string, slots: ReadingSlot[]): Block => ({ kind: 'reading', key, office, slots });
    const readings: Block[] =
      office === 'liturgy'
        ? [
            reading('epistles', ['prophecy', 'pauline', 'catholic', 'acts']),
            { kind: 'synaxarium', key: 'synaxarium', when: { all: ['office:liturgy', { not: 'holy-fifty' }] } },
            reading('gospel', ['psalm', 'gospel']),
          ]
        : [reading('readings', [...READING_SLOTS])];
    const absence = { ...rubricOf(NO_SUCH_OFFICE), when: { not: `office:${office}` } };
    const blocks = [absence, ...serviceLinks(office, written), ...readings];
    const nextId = { vespers: 'matins', matins: 'liturgy' }[office];
    const draft = textDraft(dayReadingsId(office), readingsTitles(office), blocks);
    return { ...draft, sets: 'readings', nextId: nextId ? dayReadingsId(nextId) : null };
  });
  // The hours of Holy Week are reached from Home on their days, and from the Holy Week folder.
  const everyday = texts.filter(({ id }) => /\/(vespers|matins|liturgy)$/.test(id));
  return [folderDraft('katameros/day', READINGS_OF_THE_DAY, everyday), ...texts];
}

/** The whole service: Holy Week's own on its days, otherwise the Euchologion's. */
function serviceLinks(office: string, written: Drafts): Block[] {
  const link = (linkTarget: string, ...all: Condition[]): Block => ({
    kind: 'link',
    key: 'service',
    linkTarget,
    when: { all: [`office:${office}`, ...all] },
  });
  const ofHolyWeek = HOLY_WEEK_DAYS.map((weekday, index) => ({
    id: `feasts/holy-week/${weekday}/${office}`,
    day: `easter:${index - HOLY_WEEK_DAYS.length}`,
  })).filter(({ id }) => written.has(id));
  const usual = SERVICES[office];
  return [
    ...ofHolyWeek.map(({ id, day }) => link(id, day)),
    ...(usual ? [link(usual, { not: { any: ofHolyWeek.map(({ day }) => day) } })] : []),
  ];
}

function readingsTitles(office: string): Titles {
  const { de, ar, en } = titleOfOffice(office);
  return { de: `Lesungen: ${de}`, ar: `قراءات ${ar}`, en: `Readings: ${en}` };
}
