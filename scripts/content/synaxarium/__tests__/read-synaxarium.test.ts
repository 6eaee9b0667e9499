import { describe, expect, it } from 'vitest';

import { locateRealSources, mirrors } from '../../sources/__tests__/real-sources';
import { scratchFolder } from '../../sources/__tests__/scratch-folder';
import { splitParagraph } from '../paragraphs';
import { readSynaxarium, type SynaxariumEntry } from '../read-synaxarium';

function read(year: unknown): SynaxariumEntry[] {
  const folder = scratchFolder({
    'packages/data/src/ar/synaxarium/canonical.json': JSON.stringify(year),
    'data/readings/synaxarium/baba-13.yml': 'commemorations: [{ title: { arabic: 1. عنوان } }]',
  });
  return readSynaxarium(new Map(['copticio', 'coptish'].map((id) => [id, folder])));
}

describe('readSynaxarium', () => {
  it('cleans entries, leaves out the weather and keeps the numbers of the source', () => {
    const entries = [
      { name: 'نوة التجربة', text: 'رياح' },
      { name: 'عنوان \r\n&quot;طويل&quot;', text: 'جملة ( أولى ) .\n\nجملة , ثانية.ثالثة' },
    ];
    expect(read({ '6 Nasie': entries })).toEqual([
      { month: 2, day: 13, index: 1, title: 'عنوان', paragraphs: [] },
      {
        month: 13,
        day: 6,
        index: 2,
        title: 'عنوان "طويل"',
        paragraphs: ['جملة (أولى).', 'جملة، ثانية. ثالثة'],
      },
    ]);
  });

  it('names the file of an unknown day', () => {
    expect(() => read({ '1 May': [{ name: 'عنوان', text: '' }] })).toThrow(
      /canonical\.json: "1 May"/,
    );
  });

  it('has nothing without a source', () => {
    expect(readSynaxarium(new Map())).toEqual([]);
  });
});

describe('splitParagraph', () => {
  it.each([
    ['sentences', 'جملة قصيرة، لها نصفان.', /\.$/],
    ['clauses', 'عبارة بلا نقطة،', /،$/],
    ['words', 'كلمة', /كلمة$/],
  ])('breaks between %s and loses nothing', (_, unit, ending) => {
    const text = Array(200).fill(unit).join(' ');
    const paragraphs = splitParagraph(text);
    expect(paragraphs.join(' ')).toBe(text);
    expect(paragraphs.filter((part) => part.length > 600 || !ending.test(part))).toEqual([]);
  });
});

describe.skipIf(mirrors === 'none')('the real Synaxarium', () => {
  it('covers all 366 days with clean, short paragraphs', async () => {
    const entries = readSynaxarium(await locateRealSources());
    expect(new Set(entries.map(({ month, day }) => `${month}-${day}`)).size).toBe(366);
    const texts = entries.flatMap(({ title, paragraphs }) => [title, ...paragraphs]);
    expect(texts.filter((text) => text.length > 600 || /&|\s\s|^نوة/.test(text))).toEqual([]);
    expect(
      entries.filter(({ paragraphs }) => !paragraphs.length).map(({ month, day }) => [month, day]),
    ).toEqual([
      [2, 13],
      [4, 29],
    ]);
  });
});
