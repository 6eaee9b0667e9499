import { describe, expect, it } from 'vitest';

import { locateRealSources, mirrors } from '../../sources/__tests__/real-sources';
import { scratchFolder } from '../../sources/__tests__/scratch-folder';
import type { ImportedHymn } from '../imported-hymn';
import { readTraneem } from '../read-traneem';
import { page, RIVER, RIVER_RETYPED, STREET } from './samples';

function read(...pages: string[]): ImportedHymn[] {
  const files = pages.map((html, index) => [`PreHtml-Taraneem/${index}.html`, html]);
  return readTraneem(scratchFolder(Object.fromEntries(files)));
}

describe('readTraneem', () => {
  it('reads title, credits and stanzas in singing order, even with broken nesting', () => {
    const body = `<div class="c1"><p>ق. سطر يتكرر</p>
      <div class="v1"><p>1- (سطر أول) <sup>2</sup>\n<br/>سطر ثان</p><p>شريحة أخرى</p>
      <p>ق. سطر يتكرر</p></div></div></div><div class="v2"><p>2.قمر طالع</div>`;
    const head = `<meta name="Composer" content="ملحن"><meta name="comment" content="private">
      <meta name="author" content="كاتب"><meta name="author" content="كاتبة">`;
    const chorus = { kind: 'chorus', number: null, text: 'سطر يتكرر' };
    expect(read(page(' عنوان', body, head))).toEqual([
      {
        slug: expect.stringMatching(/^[0-9a-f]{12}$/),
        title: 'عنوان',
        credits: 'كلمات: كاتب، كاتبة - ألحان: ملحن',
        stanzas: [
          chorus,
          { kind: 'verse', number: 1, text: '(سطر أول) ×2\nسطر ثان\nشريحة أخرى' },
          chorus,
          { kind: 'verse', number: 2, text: 'قمر طالع' },
        ],
      },
    ]);
  });

  it('keeps one of several retyped copies, the one with credits', () => {
    const hymns = read(
      page('نسخة', `<p>${RIVER_RETYPED}</p>`),
      page('النهر', `<p>${RIVER}</p>`, '<meta name="author" content="كاتب">'),
      page('النهر', `<p>${STREET}</p>`),
    );
    expect(hymns.map(({ stanzas }) => stanzas[0]?.text)).toEqual([RIVER, STREET]);
  });

  it('gives a hymn the same slug whatever else there is', () => {
    const [alone] = read(page('النهر', `<p>${RIVER}</p>`));
    const [, among] = read(page('الشارع', `<p>${STREET}</p>`), page('نهر', `<p>${RIVER}</p>`));
    expect(among?.slug).toBe(alone?.slug);
  });

  it('names a file that holds no hymn', () => {
    expect(() => read('<html></html>')).toThrow(/0\.html: a hymn needs/);
  });
});

describe.skipIf(mirrors === 'none')('the real collection', () => {
  it('has about 3,060 hymns without labels or markup in their words', async () => {
    const hymns = readTraneem((await locateRealSources()).get('traneem')!);
    expect(Math.abs(hymns.length - 3060)).toBeLessThan(60);
    const stanzas = hymns.flatMap((hymn) => hymn.stanzas);
    expect(stanzas.filter(({ text }) => /^ق\.|<|&\w+;|^\s|\s$/.test(text))).toEqual([]);
  });
});
