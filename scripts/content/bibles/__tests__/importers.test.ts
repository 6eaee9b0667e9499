import { describe, expect, it } from 'vitest';

import { scratchFolder } from '../../sources/__tests__/scratch-folder';
import { readChristos } from '../read-christos';
import { readCopticLingo } from '../read-copticlingo';
import { readElberfelder } from '../read-elberfelder';
import { readMenge } from '../read-menge';
import { readVanDyck } from '../read-van-dyck';
import { renumber } from '../renumber';
import { COPTIC_BOOKS } from '../tables/copticlingo-books';

function midvash(edition: string, book: string, chapter: number, texts: object): string {
  const verses = Object.entries(texts).map(([number, text]) => ({ number: Number(number), text }));
  const json = JSON.stringify({ book, chapters: [{ chapter, verses }] });
  return scratchFolder({ [`versions/${edition}/books/${book}.json`]: json });
}

/** Sections of rows `[label, Coptic, English]` for one book; the others are empty. */
function copticLingo(book: string, sections: Record<string, string[][]>): string {
  const content = Object.entries(sections).map(([sectionNameEnglish, rows]) => ({
    sectionNameEnglish,
    data: rows.map(([verseNumber, Bohairic, English = '']) => ({ verseNumber, Bohairic, English })),
  }));
  const files = Object.entries(COPTIC_BOOKS).map(([id, name]) => [
    `language_resources/third_run_resources/bible/${name}.json`,
    JSON.stringify(id === book ? content : []),
  ]);
  return scratchFolder(Object.fromEntries(files));
}

describe('renumber', () => {
  it('shifts ranges, cuts, joins and leaves out', () => {
    const source = ['a', 'b', 'c d e', 'f', 'g'].map((text, index) => ({
      book: 'Gen',
      chapter: 1,
      verse: index + 1,
      text,
    }));
    const verses = renumber(source, {
      Gen: { '1:1-2': '2:5', '1:3': ['2:6', 2, '1:4'], '1:5': null },
    });
    expect(Object.fromEntries(verses)).toEqual({
      'Gen.2.5': 'a',
      'Gen.2.6': 'b c d',
      'Gen.1.4': 'e f',
    });
  });
});

describe('Menge', () => {
  it('drops titles, headings, notes, letters and doubled lines', () => {
    const folder = scratchFolder({
      'Bibel/Altes Testament/19 - Psalmen.md': `# BUCH\n__3__\n<sup>1</sup><em>Titel.</em>
<sup>2</sup>Eins<sup title="<em>Notiz</em>">&#x2732;</sup>\n<blockquote>\nzwei.<span class="fussnote">A</span>
</blockquote>\n### Überschrift\n__23__\n<sup>1</sup><em>Titel.</em>\nDrei.\n<sup>2</sup>\n`,
      'Bibel/Apokryphen/10 - Zusätze Daniel.md':
        '__2__\n<sup>1</sup>Vier (h).\n__2__\n<sup>1</sup>Vier (h).\n',
      'Bibel/Neues Testament/01 - Matthäus.md': '__1__\n<sup>1</sup>a Fünf\nb sechs.',
    });
    expect(Object.fromEntries(readMenge(folder))).toEqual({
      'Ps.3.1': 'Eins zwei.',
      'Ps.23.1': 'Drei.',
      'Bel.1.1': 'Vier.',
      'Matt.1.1': 'Fünf sechs.',
    });
  });
});

describe('Elberfelder and Van Dyck', () => {
  it('drop a glued title and printed verse numbers', () => {
    const german = { 1: 'Dem Vorsänger. Von David. Eins. Zwei.', 2: '(011:3) Drei.' };
    expect([...readElberfelder(midvash('de/elb1905', 'Ps', 11, german)).values()]).toEqual([
      'Eins. Zwei.',
      'Drei.',
    ]);
    const arabic = { 1: 'مَزْمُورٌ. عَلَى «لَحْنٍ مَا» عَلَى ٱلطَّرِيقِ' };
    expect(readVanDyck(midvash('ar/svd', 'Ps', 11, arabic)).get('Ps.11.1')).toBe('عَلَى ٱلطَّرِيقِ');
  });

  it('name a malformed file and the place in it', () => {
    expect(() => readVanDyck(midvash('ar/svd', 'Gen', 1, { 1: 7 }))).toThrow(
      /Gen\.json: chapters\[0\]\.verses\[0\]\.text/,
    );
  });
});

describe('christos-c', () => {
  const xml = '<text><seg id="b.MAR.1.1">\n\tⲀ- ⲂⲄ ]-\n</seg><seg id="b.MAR.1.2">]</seg></text>';

  it('is in lower case, without leftovers of its old font', () => {
    const folder = scratchFolder({ 'bibles/Coptic-NT.xml': xml });
    expect([...readChristos(folder)]).toEqual([['Mark.1.1', 'ⲁ ⲃⲅ ϯ']]);
  });

  it('names a file that is cut short', () => {
    const folder = scratchFolder({ 'bibles/Coptic-NT.xml': xml.slice(0, -7) });
    expect(() => readChristos(folder)).toThrow(/Coptic-NT\.xml: the file ends inside <text>/);
  });
});

describe('CopticLingo', () => {
  it('follows the markers of the English in the Psalms', () => {
    const folder = copticLingo('Ps', {
      50: [
        ['Psalm 50', 'ⲧ'],
        ['Psalm 50:1', '(ⲁ\ufe26) ⲁ', '(1) one'],
        ['Psalm 50:2', '(ⲃ\ufe26) \u200b(1) ⲃ', 'still one'],
        ['Psalm 50:3', 'ⲛ`{ⲁ}<ⲉ>ⲥ\u0304', '(2) two'],
      ],
      147: [['Psalm 147:1', 'ⲇ', '(1) twelve']],
    });
    expect(Object.fromEntries(readCopticLingo(folder))).toEqual({
      'Ps.51.1': 'ⲁ ⲃ',
      'Ps.51.2': 'ⲛ\u0300ⲉⲥ\u0305',
      'Ps.147.12': 'ⲇ',
    });
  });

  it('takes the chapter from the section, and mends a repeated last number', () => {
    const folder = copticLingo('1Thess', {
      2: [
        ['1 Thessalonians 1:1', 'ⲁ', '(9) ignored'],
        ['1 Thessalonians 1:1', 'ⲃ'],
      ],
    });
    expect([...readCopticLingo(folder).keys()]).toEqual(['1Thess.2.1', '1Thess.2.2']);
  });
});
