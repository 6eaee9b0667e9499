import { describe, expect, it } from 'vitest';

import { searchContents, selectContents } from '@/db/contents-queries';
import { searchHymns, selectHymns } from '@/db/hymn-queries';
import { searchTexts } from '@/db/search-queries';
import { selectBlocks, selectSectionsAround, selectVerses } from '@/db/text-queries';
import { addDaysTo } from '@/liturgy/calendar/civil-date';
import { compose } from '@/liturgy/compose/compose';
import type { Shelf } from '@/liturgy/compose/shelf';
import { searchKey } from '@/liturgy/search-key';
import { BOOK_IDS } from '@/types/content';
import { TEXT_LANGS } from '@/types/language';
import { isTextRow, type Row } from '@/types/row';

import { unprintable } from '../books/check-cell';
import { builtLibrary, PLAIN_SUNDAY } from './built-library';

const { library, rowsOf } = await builtLibrary();
const { db, catalog } = library;
const isFullEdition = catalog.sources.every(({ included }) => included);

describe('the books', () => {
  it('are seven, and none is empty', async () => {
    expect(catalog.books.map(({ id }) => id)).toEqual([...BOOK_IDS]);
    expect(catalog.books).toHaveLength(7);
    for (const id of BOOK_IDS) expect(await selectContents(db, id, []), id).not.toEqual([]);
  });

  it('open at every titled section', async () => {
    const ids = (await db.all<{ id: string }>('SELECT id FROM section', [])).map(({ id }) => id);
    // Stocked in two queries, since thousands of separate loads take half a minute.
    const sections = await selectSectionsAround(db, ids);
    const shelf: Shelf = {
      sections: new Map(sections.map((section) => [section.id, section])),
      blocks: await selectBlocks(db, ids),
      passages: new Map(),
      readings: new Map(),
    };
    const titled = sections.filter(({ titles }) => titles).map(({ id }) => id);
    const closed = titled.filter((sectionId) => {
      const [first] = compose({ ...PLAIN_SUNDAY, sectionId, limit: 20 }, shelf, catalog).rows;
      return first?.kind !== 'heading' || first.id !== sectionId || !shelf.blocks.get(sectionId)?.length;
    });
    expect(titled.length).toBeGreaterThan(BOOK_IDS.length);
    expect(closed).toEqual([]);
  });
});

describe('every day of 2027', () => {
  const days = Array.from({ length: 365 }, (_, index) => addDaysTo('2027-01-01', index));
  const checkedCells = { de: new Set<string>(), cop: new Set<string>(), ar: new Set<string>() };
  const checkedLinks = new Set<string>();

  function faultOfText(row: Row): string | undefined {
    if (!isTextRow(row)) return row.titles.de || row.titles.ar ? undefined : 'has no title';
    if (!TEXT_LANGS.some((lang) => row[lang]?.trim())) return 'is empty';
    for (const lang of TEXT_LANGS) {
      const cell = row[lang];
      if (!cell || checkedCells[lang].has(cell)) continue;
      checkedCells[lang].add(cell);
      if (/[{}]|\[\*/.test(cell)) return `has a marker in ${lang}`;
      const lacking = lang !== 'de' && unprintable(lang, cell);
      if (lacking) return `has "${lacking}", which the ${lang} font lacks`;
    }
    return undefined;
  }

  async function isDeadLink(row: Row): Promise<boolean> {
    if (row.kind !== 'link') return false;
    const { sectionId, rowId = sectionId } = row.place;
    if (checkedLinks.has(rowId)) return false;
    checkedLinks.add(rowId);
    const rows = await rowsOf(sectionId, { reveal: rowId });
    return rows.length < 2 || !rows.some(({ id }) => id === rowId);
  }

  it.each(['euchologion/vespers', 'euchologion/matins', 'euchologion/basil', 'psalmody/midnight'])(
    'has a sound %s',
    async (sectionId) => {
      const faults = new Map<string, string>();
      for (const date of days) {
        const rows = await rowsOf(sectionId, { date, expanded: 'all' });
        if (rows.filter(isTextRow).length < 50) faults.set(date, 'has hardly any text');
        const ids = new Set<string>();
        for (const row of rows) {
          const fault = ids.has(row.id) ? 'is there twice' : faultOfText(row);
          ids.add(row.id);
          if (fault) faults.set(row.id, `${fault} on ${date}`);
          if (row.kind === 'link' && (await isDeadLink(row))) faults.set(row.id, 'leads nowhere');
        }
      }
      expect([...faults]).toEqual([]);
    },
  );
});

describe('Psalm 51:1', () => {
  it('has the same verse in every column, without the title', async () => {
    const [verse, ...others] = await selectVerses(db, ['Ps.51.1'], 'luther');
    expect(others).toEqual([]);
    expect(verse?.de).toMatch(/^Gott, sei mir gnädig/);
    if (!isFullEdition) return;
    expect(searchKey(verse?.ar ?? '')).toMatch(new RegExp(`^${searchKey('ارحمني')}`));
    expect(searchKey(verse?.cop ?? '')).toContain(searchKey('ⲛⲁⲓ ⲛⲏⲓ'));
  });
});

describe('search', () => {
  it.each([
    ['كتب', 'كَتَبَ'],
    ['اكل', 'أكل'],
    ['اكل', 'آكل'],
    ['محبه', 'محبة'],
    ['ربى', 'ربي'],
    ['يسـوع', 'يسوع'],
  ])('finds with %s the texts that have %s', async (typed, written) => {
    const hits = await searchTexts(db, typed, 'luther');
    expect(hits.length).toBeGreaterThan(0);
    expect(hits).toEqual(await searchTexts(db, written, 'luther'));
    expect(searchKey(hits[0]?.cells.ar ?? '')).toContain(searchKey(written));
  });

  it('leads to the row that it found', async () => {
    const hits = await searchTexts(db, 'sei mir gnädig', 'luther');
    expect(hits.length).toBeGreaterThan(0);
    for (const { place } of hits.slice(0, 10)) {
      const rows = await rowsOf(place.sectionId, { reveal: place.rowId });
      expect(rows.map(({ id }) => id)).toContain(place.rowId);
    }
  });

  it.each(['basilius', 'BASIL', 'باسيل'])('finds a title by %s', async (query) => {
    const nodes = await searchContents(db, 'euchologion', query);
    expect(nodes.map(({ place }) => place.sectionId)).toContain('euchologion/basil');
  });

  it('finds a hymn by its title, however it is spelt', async () => {
    const hymn = (await selectHymns(db)).find(({ titleAr }) => /ة.* .* /.test(titleAr));
    expect(hymn).toBeDefined();
    expect(await searchHymns(db, hymn?.titleAr.replaceAll('ة', 'ه') ?? '')).toContainEqual(hymn);
  });

  it.each(['', '  ', '%', `"'`, 'qqqxxxzzz'])('finds nothing for "%s"', async (query) => {
    expect(await searchTexts(db, query, 'luther')).toEqual([]);
    expect(await searchContents(db, 'agpeya', query)).toEqual([]);
    expect(await searchHymns(db, query)).toEqual([]);
  });
});
