import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { copticMonthNames } from '@/liturgy/calendar/names';
import { synaxariumDayId, twoDigits } from '@/liturgy/section-ids';
import type { Titles } from '@/types/language';

import { contentPath } from '../content-path';
import { type Draft, folderDraft, includeOf, textDraft } from '../draft';
import { listFiles, parseFile } from '../source-files';
import { parseShape } from '../sources/parse-shape';
import type { readSynaxarium } from '../synaxarium/read-synaxarium';
import { COPTIC_YEAR, dayTitles } from './coptic-year';

type Lives = ReturnType<typeof readSynaxarium>;
export type Commemoration = { month: number; day: number; titles: Titles; draft: Draft | null };

const SYNAXARIUM = { de: 'Synaxarium', ar: 'السنكسار', en: 'Synaxarium' };
const titlesSchema = z.record(
  z.string().regex(/^\d\d-\d\d-\d+$/),
  z.strictObject({ de: z.string(), en: z.string() }),
);

/** Joins our German and English titles, keyed `MM-DD-position`, with the Arabic lives. */
export function commemorations(lives: Lives): Commemoration[] {
  const folder = contentPath('synaxarium');
  const ours = new Map(
    listFiles(folder, '.yaml').flatMap((name) =>
      Object.entries(parseFile(path.join(folder, name), (t) => parseShape(titlesSchema, parse(t)))),
    ),
  );
  const theirs = new Map(
    lives.map((life) => [`${twoDigits(life.month)}-${twoDigits(life.day)}-${life.index}`, life]),
  );
  return [...new Set([...ours.keys(), ...theirs.keys()])].sort().map((key) => {
    const [month = 0, day = 0, index] = key.split('-').map(Number);
    const life = theirs.get(key);
    const ar = life?.title ?? ours.get(key)?.en ?? '';
    const titles = { de: ar, en: ar, ...ours.get(key), ar };
    const paragraphs = life?.paragraphs ?? [];
    const blocks = paragraphs.map((text) => ({ kind: 'text' as const, key: 'text', ar: text }));
    const id = `${synaxariumDayId({ month, day })}/${index}`;
    return { month, day, titles, draft: blocks.length > 0 ? textDraft(id, titles, blocks) : null };
  });
}

/** One text for each day. A commemoration whose life we lack is named, so that it can be announced. */
export function synaxariumDrafts(entries: Commemoration[]): Draft[] {
  const months = COPTIC_YEAR.flatMap(({ month, days }) => {
    const texts = days.flatMap((day) => {
      const ofDay = entries.filter((entry) => entry.month === month && entry.day === day);
      const blocks = ofDay.map(({ draft, titles: { de, en, ar } }) =>
        draft
          ? includeOf(draft.id)
          : { kind: 'rubric' as const, key: 'title', de, rubricEn: en, rubricAr: ar, machineTranslated: false },
      );
      const date = dayTitles(month, day);
      const titles = {
        de: `${SYNAXARIUM.de}: ${date.de}`,
        ar: `${SYNAXARIUM.ar}: ${date.ar}`,
        en: `${SYNAXARIUM.en}: ${date.en}`,
      };
      return blocks.length > 0 ? textDraft(synaxariumDayId({ month, day }), titles, blocks) : [];
    });
    const id = `katameros/synaxarium/${twoDigits(month)}`;
    return [folderDraft(id, copticMonthNames(month), texts), ...texts];
  });
  const monthFolders = months.filter(({ folder }) => folder);
  return [
    folderDraft('katameros/synaxarium', SYNAXARIUM, monthFolders),
    ...months,
    ...entries.flatMap(({ draft }) => draft ?? []),
  ];
}
