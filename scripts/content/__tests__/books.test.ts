import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { checkStructure } from '../books/check-structure';
import { compileBooks } from '../books/compile-books';
import { Faults, type Finding } from '../books/faults';
import { germanFlags } from '../books/german-flags';
import { SERVICE_SOURCES } from '../services/read-services';
import { sourceRows } from '../services/source-document';
import { scratchFolder } from '../sources/__tests__/scratch-folder';

const DOCUMENT = `${SERVICE_SOURCES[0]}:sample`;
const TITLE = 'title: { de: Probe, ar: تجربة, en: Sample }';
/** Sentences about nothing: no test text is a prayer. */
const ARABIC = ['ذهب الولد إلى السوق ليشتري خبزا طازجا', 'تطير العصافير فوق حديقة منزلنا كل صباح'];
const GERMAN = [
  'Der Junge ging auf den Markt, um frisches Brot zu kaufen.',
  'Die Vögel fliegen jeden Morgen über unseren Garten.',
];

/** Compiles one book whose rows start on line 5, against a source file of two rows. */
function compile(rows: string[], after: string[] = []) {
  const head = ['agpeya:', `  ${TITLE}`, `  source: "${DOCUMENT}"`, '  rows:'];
  const yaml = [...head, ...rows.map((row) => `    - ${row}`), ...after].join('\n');
  const folder = scratchFolder({ 'book.yaml': yaml });
  const documents = new Map([[DOCUMENT, sourceRows(ARABIC.map((ar) => ({ ar })))]]);
  const faults = new Faults();
  const calendar = { observances: [], katameros: new Map() };
  const { drafts, written } = compileBooks(folder, documents, calendar, faults);
  checkStructure(new Map(drafts.map((draft) => [draft.id, draft])), written, faults);
  const blocks = drafts[0]?.blocks ?? [];
  return { blocks, faults: faults.list.map(brief), flags: germanFlags(drafts).map(brief) };
}

function brief({ where, message }: Finding): string {
  return `${path.basename(where)}: ${message}`;
}

const SOUND = GERMAN.map((de, index) => `{ from: ${index + 1}, de: "${de}" }`);

describe('compiling a book', () => {
  it('joins our German with the rows of the source', () => {
    const { blocks, faults, flags } = compile(SOUND);
    expect([...faults, ...flags]).toEqual([]);
    expect(blocks).toMatchObject(GERMAN.map((de, index) => ({ de, ar: ARABIC[index] })));
  });

  it.each([
    ['{ include: nowhere }', 'there is no section "nowhere"'],
    ['{ link: nowhere }', 'there is no section "nowhere"'],
    ['{ de: Wort, when: blue-moon }', 'unknown condition "blue-moon"'],
    ['{ from: 3 }', `"${DOCUMENT}" has no row 3, only 2`],
    ['{ from: "b:1" }', '"b:1" points at a source that the section does not name'],
    ['{ de: "{nobody}" }', 'the de cell has a leftover marker'],
  ])('fails on %s with file and line', (row, message) => {
    expect(compile([...SOUND, row]).faults).toEqual([`book.yaml:7: ${message}`]);
  });

  it('fails on a source row that is neither used nor skipped', () => {
    expect(compile(['{ from: 1 }']).faults).toEqual([
      `book.yaml:5: rows 2 of "${DOCUMENT}" are neither used nor skipped`,
    ]);
    expect(compile(['{ from: 1 }'], ['  skip: { rubric: 2 }']).faults).toEqual([]);
  });

  it('gives an option of a choice its own key', () => {
    const { blocks, faults } = compile(
      ['{ choose: [{ include: hymn, key: festal, when: bishop }, { include: hymn }] }'],
      ['hymn:', `  ${TITLE}`, '  rows: [{ de: Wort }]'],
    );
    expect(faults).toEqual([]);
    expect(blocks.map(({ key }) => key)).toEqual(['festal', 'hymn']);
  });
});

describe('flags on the German', () => {
  const first = SOUND[0] ?? '';

  it.each([
    ['is far too short', '{ from: 2, de: Ja. }'],
    ['is far too long', `{ from: 2, de: "${GERMAN.join(' ').repeat(2)}" }`],
    ['has the German of a different row', `{ from: 2, de: "${GERMAN[0]}" }`],
    ['has different German from the same row', `{ from: 1, de: "${GERMAN[1]}" }`],
  ])('fire on a row that %s', (message, row) => {
    expect(compile([first, row]).flags).toEqual([expect.stringContaining(`book.yaml:6: ${message}`)]);
  });

  it('are silenced by a note', () => {
    expect(compile([first, '{ from: 2, de: Ja., note: short on purpose }']).flags).toEqual([]);
  });
});
