import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { locateRealSources, mirrors } from '../../sources/__tests__/real-sources';
import { readCopticRows } from '../copticlingo-rows';
import { readBibles } from '../read-bibles';
import { readLutherSource } from '../read-luther';
import { readMengeSource } from '../read-menge';
import { readMidvash } from '../read-midvash';
import { COPTIC_BOOKS } from '../tables/copticlingo-books';
import type { Bibles, SourceVerse } from '../verses';

/** The table's columns after the book, each with the address of one verse in that edition. */
const COLUMNS = ['ar', 'elberfelder', 'luther', 'menge', 'cop'] as const;
const ADDITIONS = ['Sus', 'Bel', 'PrAzar'];

describe.skipIf(mirrors === 'none')('verse-alignment.tsv', () => {
  let folders: Map<string, string>;
  let bibles: Bibles;
  let sources: Record<string, SourceVerse[]>;

  beforeAll(async () => {
    folders = await locateRealSources();
    bibles = readBibles(folders);
    sources = {
      ar: readMidvash(folders.get('midvash')!, 'ar/svd'),
      elberfelder: readMidvash(folders.get('midvash')!, 'de/elb1905'),
      luther: readLutherSource(folders.get('luther')!),
      menge: readMengeSource(folders.get('menge')!),
    };
  });

  function copticAt(book: string, address: string): string | undefined {
    const bible = path.join(folders.get('copticlingo')!, 'language_resources/third_run_resources');
    const [chapter, verse] = address.split(':');
    return readCopticRows(path.join(bible, 'bible', `${COPTIC_BOOKS[book]}.json`)).find(
      ({ section, label, text }) =>
        text &&
        label.split(/[ :]/).at(-1) === verse &&
        (/ ([A-C]):/.exec(label)?.[1] ?? (section || '1')) === chapter,
    )?.text;
  }

  function sourceAt(edition: string, book: string, address: string): string | undefined {
    if (edition === 'cop') return copticAt(book, address);
    const id = idOf(book, address);
    return sources[edition]!.find((at) => `${at.book}.${at.chapter}.${at.verse}` === id)?.text;
  }

  function idOf(book: string, address: string): string {
    const [, part, verse] = /^AddDan (\d):(\d+)/.exec(address) ?? [];
    return part
      ? `${ADDITIONS[Number(part) - 1]}.1.${verse}`
      : `${book}.${address.replace(':', '.')}`;
  }

  it('holds in every row and edition', () => {
    const rows = readFileSync(path.join(mirrors, 'verse-alignment.tsv'), 'utf8').trim().split('\n');
    const broken = rows.slice(1).flatMap((row) => {
      const [book = '', ...addresses] = row.split('\t');
      const listed = idOf(
        book,
        addresses.find((address) => address !== '-')!,
      );
      // The table lists the Prayer of Azariah by Menge's number.
      const id = listed === 'PrAzar.1.1' ? 'PrAzar.1.2' : listed;
      return COLUMNS.filter((edition, column) => {
        if (addresses[column] === '-') return false;
        const source = sourceAt(edition, book, addresses[column]!);
        const imported = bibles[edition].get(id);
        // One may hold more than the other: a title, or a neighbouring verse.
        return !(
          source &&
          imported &&
          (source.includes(imported.slice(-25)) || imported.includes(source))
        );
      }).map((edition) => `${id} in ${edition}`);
    });
    expect(broken).toEqual([]);
  });
});
