import { statSync } from 'node:fs';

import { z } from 'zod';

import { ContentError } from '../content-error';
import { namingFile, parseFile } from '../source-files';
import type { Log } from '../sources/log';
import { parseShape } from '../sources/parse-shape';
import type { Hymn, ImportedHymn, Stanza } from './imported-hymn';
import { tidyLines } from './tidy-lines';
import { withSlugs } from './with-slugs';

const LARGEST_MB = 200;
const MOST_REPORTS = 50;

const slides = z.array(z.string());

const entryShape = z.object({
  title: z.string(),
  verses: z.array(slides),
  chorus: slides.nullish(),
  chorusFirst: z.boolean().nullish(),
});

/** The export of tasbe7na.com. A bad entry is reported by its number, from 1, and left out. */
export function readTasbe7na(file: string, log: Log): ImportedHymn[] {
  const hymns: Hymn[] = [];
  const faults: string[] = [];
  for (const [position, entry] of readEntries(file).entries()) {
    try {
      hymns.push(hymnOf(parseShape(entryShape, entry)));
    } catch (cause) {
      faults.push(`entry ${position + 1} is left out (${(cause as Error).message})`);
    }
  }
  for (const fault of faults.slice(0, MOST_REPORTS)) log(`${file}: ${fault}`);
  if (faults.length > MOST_REPORTS) {
    log(`${file}: ${faults.length - MOST_REPORTS} more entries are left out`);
  }
  if (hymns.length === 0) throw new ContentError(`${file}: there is no usable hymn in it`);
  return withSlugs(hymns);
}

function readEntries(file: string): unknown[] {
  const megabytes = namingFile(file, () => statSync(file).size) / 1e6;
  if (megabytes > LARGEST_MB) {
    throw new ContentError(
      `${file}: the file has ${Math.ceil(megabytes)} MB, and at most ${LARGEST_MB} MB can be imported`,
    );
  }
  try {
    return parseFile(file, (json) => parseShape(z.array(z.unknown()), JSON.parse(json)));
  } catch (cause) {
    throw new ContentError(
      `${(cause as Error).message}. The export must be a JSON list of hymns, saved as UTF-8.`,
      { cause },
    );
  }
}

function hymnOf(entry: z.infer<typeof entryShape>): Hymn {
  const title = tidyLines(entry.title).replaceAll('\n', ' ');
  const verses = entry.verses.map(joinSlides).filter(Boolean);
  const refrain = joinSlides(entry.chorus ?? []);
  const chorus: Stanza[] = refrain ? [{ kind: 'chorus', number: null, text: refrain }] : [];
  const stanzas = [
    ...(entry.chorusFirst || verses.length === 0 ? chorus : []),
    ...verses.flatMap((text, index): Stanza[] => [
      { kind: 'verse', number: index + 1, text },
      ...chorus,
    ]),
  ];
  if (!title) throw new Error('it has no title');
  if (stanzas.length === 0) throw new Error('it has no words');
  return { title, credits: null, stanzas };
}

function joinSlides(texts: string[]): string {
  return tidyLines(texts.join('\n'));
}
