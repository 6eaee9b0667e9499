import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { parseFile } from '../source-files';
import { parseShape } from '../sources/parse-shape';
import { tidySpaces } from '../sources/tidy-spaces';
import { splitParagraph } from './paragraphs';

export type SynaxariumEntry = {
  month: number;
  day: number;
  /** From 1, in the source's list for the day. Entries that are left out leave a gap. */
  index: number;
  title: string;
  /** Empty where only the title is known. */
  paragraphs: string[];
};

const MONTHS =
  'Tout Baba Hator Kiahk Toba Amshir Baramhat Baramouda Bashans Paona Epep Mesra Nasie'.split(' ');

/** The almanac's notes on storms and seasons, which are no commemorations. */
const WEATHER_NOTE = /^(باقى )?نوة |^اول فصل /;

/** Entries that carry another day's text: the martyrs of Akhmim. */
const WRONG_TEXTS = new Set(['29 Kiahk 4']);

const yearShape = z.record(z.string(), z.array(z.object({ name: z.string(), text: z.string() })));

const coptishShape = z.object({
  commemorations: z.array(z.object({ title: z.object({ arabic: z.string() }) })),
});

/** The Arabic Synaxarium in the order of the year, given the sources' folders by id. */
export function readSynaxarium(folders: Map<string, string>): SynaxariumEntry[] {
  const copticIo = folders.get('copticio');
  const coptish = folders.get('coptish');
  return [
    ...(copticIo ? readYear(copticIo) : []),
    ...(coptish ? readThirteenthOfPaope(coptish) : []),
  ].sort((a, b) => a.month - b.month || a.day - b.day);
}

function readYear(folder: string): SynaxariumEntry[] {
  const file = path.join(folder, 'packages/data/src/ar/synaxarium/canonical.json');
  return parseFile(file, (json) =>
    Object.entries(parseShape(yearShape, JSON.parse(json))).flatMap(([date, entries]) =>
      entries.map(({ name, text }, position) => ({
        ...parseDate(date),
        index: position + 1,
        title: clean(name).replace(/\.$/, ''),
        paragraphs: WRONG_TEXTS.has(`${date} ${position + 1}`) ? [] : paragraphsOf(text),
      })),
    ),
  ).filter(({ title }) => !WEATHER_NOTE.test(title));
}

/** The one day that coptic.io lacks. Coptish has its title, but no Arabic text. */
function readThirteenthOfPaope(folder: string): SynaxariumEntry[] {
  const file = path.join(folder, 'data/readings/synaxarium/baba-13.yml');
  return parseFile(file, (yaml) => parseShape(coptishShape, parse(yaml))).commemorations.map(
    ({ title }, position) => ({
      ...parseDate('13 Baba'),
      index: position + 1,
      title: clean(title.arabic).replace(/^\d+\. ?/, ''),
      paragraphs: [],
    }),
  );
}

function parseDate(date: string): { month: number; day: number } {
  const [, day, name = ''] = /^(\d+) (\w+)$/.exec(date) ?? [];
  if (!MONTHS.includes(name)) throw new Error(`"${date}" is not a day such as "1 Tout"`);
  return { month: MONTHS.indexOf(name) + 1, day: Number(day) };
}

function paragraphsOf(text: string): string[] {
  return text
    .split('\n')
    .map(clean)
    .filter(Boolean)
    .flatMap((paragraph) => splitParagraph(paragraph));
}

function clean(text: string): string {
  return (
    tidySpaces(text.replaceAll('&quot;', '"').replaceAll('\u200d', '').replaceAll(',', '،'))
      // A spaced-out stop or bracket would wrap to a line of its own.
      .replace(/ (?=[.،؛:؟!)])|(?<=\() /g, '')
      .replace(/(?<=\p{L}{2}[.،])(?=\p{L})/gu, ' ')
  );
}
