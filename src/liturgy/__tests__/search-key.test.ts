import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ARABIC_LETTERS, arabicIndexLetter, findMatch, searchKey } from '@/liturgy/search-key';
import { transliterate } from '@/liturgy/transliterate';

function finds(query: string, text: string): boolean {
  return searchKey(query) !== '' && searchKey(text).includes(searchKey(query));
}

function wordOf(letters: string): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 8 });
}

const german = wordOf('abcdeefghijklmnoopqrstuuvwxyzäöüß');
const arabic = wordOf(`${ARABIC_LETTERS.join('')}أإآةىؤئ`);
const coptic = wordOf('ⲁⲃⲅⲇⲉⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯ');
const words = fc.array(fc.oneof(german, arabic, coptic), { minLength: 1, maxLength: 8 });

describe('searchKey', () => {
  it.each([
    ['كتب', 'كَتَبَ'],
    ['اكل', 'أكل'],
    ['اكل', 'آكل'],
    ['محبه', 'محبة'],
    ['ربى', 'ربي'],
    ['يسـوع', 'يسوع'],
    ['الله', 'ٱللهُ'],
    ['يارب', 'يا رب'],
    ['والارض', 'و الأرض'],
    ['السلام', 'السﻻم'],
    ['50', 'مزمور ٥٠'],
    ['koenig', 'König'],
    ['konig', 'König'],
    ['GRÜSSE', 'grüße'],
    ['herr erbarme', 'Herr, erbarme dich!'],
    ['ⲛⲧⲉ ⲫⲛⲟⲩϯ', 'ⲛ̀ⲧⲉ Ⲫ̀ⲛⲟⲩϯ'],
    ['ⲓⲏⲥⲟⲩⲥ', 'Ⲓⲏ̅ⲥ̅'],
    ['ⲫ̀ⲛⲟⲩϯ', 'ⲘⲪϮ'],
  ])('%s finds %s', (query, text) => {
    expect(finds(query, text)).toBe(true);
  });

  it.each([
    ['shiri', 'ϣⲏⲣⲓ'],
    ['Ephnouti', 'Ⲫ̀ⲛⲟⲩϯ'],
    ['owoh', 'ⲟⲩⲟϩ'],
    ['ethwab', 'ⲉ̅ⲑ̅ⲩ̅'],
    ['emon', 'ⲙ̀ⲙⲟⲛ'],
    ['nieneh', 'ⲛⲓⲉ̀ⲛⲉϩ'],
    ['ten-ou-osht', 'ⲧⲉⲛⲟⲩⲱϣⲧ'],
    ['Tai shori', 'Ⲧⲁⲓ ϣⲟⲩⲣⲏ'],
    ['Kyrie eleison', 'Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ'],
    ['Alleluia', 'ⲁ̅ⲗ̅'],
  ])('%s finds the transliteration of %s', (query, text) => {
    expect(finds(query, transliterate(text))).toBe(true);
  });

  it.each([
    ['Meer', 'mir'],
    ['Herr', 'Herz'],
    ['Liebe', 'Leben'],
    ['Wort', 'dort'],
    ['Gott', 'gut'],
    ['11', '1'],
  ])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

  it('gives single bytes, and no wildcard, for any text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      words.map((list) => list.join(' ')),
    );
    fc.assert(
      fc.property(
        text,
        (any) => /^[ -~]*$/.test(searchKey(any)) && !/[%_\\|]/.test(searchKey(any)),
      ),
      { seed: 3, numRuns: 1000 },
    );
  });

  it('keeps the three scripts apart', () => {
    fc.assert(
      fc.property(german, arabic, coptic, (...samples) => {
        const bytes = samples.flatMap((sample) => [...new Set(searchKey(sample))]);
        return new Set(bytes).size === bytes.length;
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  it('ignores case and punctuation', () => {
    fc.assert(
      fc.property(
        words,
        (list) => searchKey(list.join(' ')) === searchKey(`„${list.join(', ').toUpperCase()}؟`),
      ),
      { seed: 5, numRuns: 1000 },
    );
  });
});

describe('findMatch', () => {
  it.each([
    ['Du bist der König der Könige.', 'koenig der', 'König der'],
    ['Herr, erbarme dich', 'erbarme herr', 'erbarme'],
    ['ثُمَّ كَتَبَ لَهُمْ', 'كتب', 'كَتَبَ'],
    ['ارحمنا يا رب.', 'يارب', 'يا رب'],
    ['Ϧⲉⲛ Ⲡⲭ̅ⲥ̅ Ⲓⲏ̅ⲥ̅: ⲁ̀ⲙⲏⲛ', 'ⲓⲏⲥⲟⲩⲥ', 'Ⲓⲏ̅ⲥ̅'],
  ])('in %s finds %s', (text, query, found) => {
    const span = findMatch(text, query);
    expect(span && text.slice(span.start, span.end)).toBe(found);
  });

  it.each(['', ' !? ', 'Engel'])('has no match for "%s"', (query) => {
    expect(findMatch('Herr, erbarme dich', query)).toBeNull();
  });

  it('finds any run of a text’s own words', () => {
    fc.assert(
      fc.property(words, words, words, (before, query, after) => {
        const text = [...before, ...query, ...after].join(' ');
        const span = findMatch(text, query.join(' '));
        return span !== null && finds(query.join(' '), text.slice(span.start, span.end));
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});

it.each([
  ['أبانا', 'ا'],
  ['إليك', 'ا'],
  ['آمين', 'ا'],
  ['الله محبة', 'ا'],
  ['(١) "يَسوع"', 'ي'],
  ['ڤيكتور', 'ف'],
  ['Amazing', 'ا'],
])('lists %s under %s', (title, letter) => expect(arabicIndexLetter(title)).toBe(letter));
