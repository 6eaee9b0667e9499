import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { locateRealSources, mirrors } from '../../sources/__tests__/real-sources';
import { readBibles } from '../read-bibles';
import { readChristos } from '../read-christos';
import type { Bibles, Verses } from '../verses';
import { versesOf } from '../verses-of';
import { fontCharacters } from './font-characters';

const EDITIONS = ['luther', 'menge', 'elberfelder', 'ar', 'cop'] as const;

function readTable(name: string): string[][] {
  const lines = readFileSync(path.join(mirrors, name), 'utf8').trim().split('\n');
  return lines.slice(1).map((line) => line.split('\t'));
}

function charactersOf(verses: Verses): string[] {
  return [...new Set([...verses.values()].join(''))];
}

function letterCount(text: string): number {
  return text.replace(/\P{L}/gu, '').length;
}

describe.skipIf(mirrors === 'none')('the real Bibles', () => {
  let bibles: Bibles;
  let christos: Verses;
  let cited: Set<string>;

  beforeAll(async () => {
    const folders = await locateRealSources();
    bibles = readBibles(folders);
    christos = readChristos(folders.get('christos')!);
    const readings = readTable('../lectionary/katameros.tsv');
    cited = new Set(readings.flatMap(([, , , ref]) => versesOf(ref!, bibles)));
  });

  it.each([
    ['luther', 0.995],
    ['menge', 0.995],
    ['elberfelder', 0.995],
    ['ar', 0.95],
    ['cop', 0.93],
  ] as const)('cover the lectionary in %s', (edition, share) => {
    const german = edition !== 'ar' && edition !== 'cop';
    const covered = [...cited].filter(
      (id) => bibles[edition].has(id) || (german && bibles.menge.has(id)),
    );
    expect(covered.length / cited.size).toBeGreaterThanOrEqual(share);
  });

  it.each(EDITIONS)('have no verse outside English numbering in %s', (edition) => {
    const strays = [...bibles[edition].keys()].filter(
      (id) => !bibles.ar.has(id) && bibles.ar.has(id.replace(/\d+\.\d+$/, '1.1')),
    );
    expect(strays.filter((id) => !id.startsWith('Ps.151.'))).toEqual([]);
  });

  it.each(EDITIONS)('have no markup, markers or stray spaces in %s', (edition) => {
    const stray = /[<>{}*_]|&#|\(\d+:\d+\)|\s\s|^\s|\s$/;
    expect([...bibles[edition]].filter(([, text]) => stray.test(text))).toEqual([]);
  });

  it('start no psalm with its title', () => {
    const title = /Psalm|Vorsänger|Musikmeister|Korah|مزمور|المغنين|لداود|ⲡⲓⲯⲁⲗⲙⲟⲥ/;
    const titled = EDITIONS.flatMap((edition) =>
      [...bibles[edition]].filter(
        ([id, text]) =>
          /^Ps\.\d+\.1$/.test(id) && title.test(text.replace(/\p{Mn}/gu, '').slice(0, 30)),
      ),
    );
    expect(titled).toEqual([]);
  });

  it('use only characters of the bundled fonts', () => {
    const coptic = fontCharacters('noto-sans-coptic');
    const arabic = fontCharacters('noto-naskh-arabic');
    const copticUsed = [...charactersOf(bibles.cop), ...charactersOf(christos)];
    expect(copticUsed.filter((character) => !coptic.has(character))).toEqual([]);
    expect(charactersOf(bibles.ar).filter((character) => !arabic.has(character))).toEqual([]);
  });

  // In a chapter that has slipped by a verse, the lengths fit Van Dyck's neighbours better.
  it.each(['luther', 'menge', 'elberfelder', 'cop'] as const)(
    'keep step with Van Dyck in every cited chapter and psalm of %s',
    (edition) => {
      const chapterOf = (id: string): string => id.replace(/\.\d+$/, '');
      const chapters = new Set([...cited].map(chapterOf));
      for (let psalm = 1; psalm <= 150; psalm++) chapters.add(`Ps.${psalm}`);

      function misfit(chapter: string, shift: number): number {
        const ratios = Array.from({ length: 176 }, (_, verse) => {
          const own = bibles[edition].get(`${chapter}.${verse + 1}`);
          const arabic = bibles.ar.get(`${chapter}.${verse + 1 + shift}`);
          return own && arabic ? [Math.log(letterCount(own) / letterCount(arabic))] : [];
        }).flat();
        if (ratios.length < 14) return NaN; // Too few to tell from chance.
        const median = [...ratios].sort((a, b) => a - b)[ratios.length >> 1]!;
        return ratios.reduce((sum, ratio) => sum + Math.abs(ratio - median), 0) / ratios.length;
      }

      const slipped = [...chapters].filter((chapter) =>
        [-1, 1].some((shift) => misfit(chapter, shift) < 0.8 * misfit(chapter, 0)),
      );
      expect(slipped).toEqual([]);
    },
  );
});
