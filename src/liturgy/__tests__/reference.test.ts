import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BIBLE_BOOKS } from '@/liturgy/bible-books';
import { formatReference } from '@/liturgy/format-reference';
import { septuagintPsalm } from '@/liturgy/psalm-numbers';
import { parseReference, verseId } from '@/liturgy/reference';
import type { VerseRange } from '@/types/scripture';

const count = fc.integer({ min: 1, max: 75 });
const ranges = fc.array(
  fc
    .tuple(fc.constantFrom(...Object.keys(BIBLE_BOOKS)), count, count, fc.nat(2), fc.nat(30))
    .map(([book, chapter, verse, chapters, verses]): VerseRange => ({
      from: { book, chapter, verse },
      to: { book, chapter: chapter + chapters, verse: verse + verses },
    })),
  { minLength: 1, maxLength: 4 },
);

function write(list: VerseRange[]): string {
  return list.map(({ from, to }) => `${verseId(from)}-${verseId(to)}`).join(',');
}

describe('parseReference', () => {
  it('keeps the order of reading, and takes a verse as a range of one', () => {
    expect(write(parseReference('Ps.73.23-Ps.73.24,Ps.9.14'))).toBe(
      'Ps.73.23-Ps.73.24,Ps.9.14-Ps.9.14',
    );
  });

  it.each([
    ['', 'Book.chapter.verse'],
    ['John.3', 'Book.chapter.verse'],
    ['John.3.0', 'Book.chapter.verse'],
    ['John.3.16-18', 'Book.chapter.verse'],
    ['John.3.16,', 'Book.chapter.verse'],
    ['Johann.3.16', 'unknown book "Johann"'],
    ['John.3.16-John.3.15', 'ends before it starts'],
    ['John.4.1-John.3.15', 'ends before it starts'],
    ['John.21.1-Acts.1.1', 'two books'],
    ['John.1.1-John.1.2-John.1.3', 'more than two ends'],
  ])('refuses "%s"', (ref, reason) => {
    expect(() => parseReference(ref)).toThrow(reason);
  });

  it('reads back whatever is written', () => {
    fc.assert(
      fc.property(ranges, (list) => void expect(parseReference(write(list))).toEqual(list)),
      { seed: 1 },
    );
  });
});

describe('formatReference', () => {
  it.each([
    ['John.3.16-John.3.18', 'de', 'Johannes 3,16–18'],
    ['John.3.16-John.3.18', 'en', 'John 3:16–18'],
    ['John.3.16-John.3.18', 'ar', 'يوحنا ٣: ١٦-١٨'],
    ['2Cor.5.11-2Cor.6.11,2Cor.6.13', 'de', '2. Korinther 5,11–6,11.13'],
    ['Ps.96.1-Ps.96.2', 'de', 'Psalm 95 (96),1–2'],
    ['Ps.73.23-Ps.73.24,Ps.73.28,Ps.9.14', 'en', 'Psalm 72 (73):23–24, 28; 9:14'],
    ['Ps.116.7,Ps.116.15', 'en', 'Psalm 114 (116):7; 115 (116):15'],
    ['Ps.147.1-Ps.147.20', 'en', 'Psalm 146–147 (147):1–20'],
    ['Isa.1.2,Joel.1.5', 'de', 'Jesaja 1,2; Joel 1,5'],
  ] as const)('writes %s in %s', (ref, lang, written) => {
    expect(formatReference(ref, lang)).toBe(written);
  });

  it('writes Arabic that runs right to left whatever surrounds it', () => {
    fc.assert(
      fc.property(ranges, (list) => {
        const written = formatReference(write(list), 'ar');
        expect(written).toMatch(/^[ء-ي][^A-Za-z0-9]+[٠-٩]$/);
        // These separators would fuse two numbers into one that runs left to right.
        expect(written).not.toMatch(/[٠-٩][:,.،/][٠-٩]/);
      }),
      { seed: 2 },
    );
  });
});

it.each([
  [8, 1, 8],
  [9, 1, 9],
  [10, 1, 9],
  [11, 1, 10],
  [51, 1, 50],
  [113, 1, 112],
  [114, 1, 113],
  [115, 1, 113],
  [116, 9, 114],
  [116, 10, 115],
  [117, 1, 116],
  [146, 1, 145],
  [147, 11, 146],
  [147, 12, 147],
  [148, 1, 148],
])('Psalm %i:%i is in the Septuagint’s %i', (psalm, verse, septuagint) => {
  expect(septuagintPsalm(psalm, verse)).toBe(septuagint);
});
