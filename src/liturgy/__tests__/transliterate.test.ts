import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { transliterate } from '@/liturgy/transliterate';

import { lacksReference, referencePath } from './reference-material';

const EXAMPLES: Record<string, string[]> = {
  'letters by their neighbours': [
    'ⲛⲟⲃⲓ ⲉⲑⲟⲩⲁⲃ Ⲁⲃⲃⲁ = novi ethouab Abba',
    'ⲁⲅⲅⲉⲗⲟⲥ ⲁⲅⲓⲟⲥ ⲁⲅⲁⲑⲟⲥ = angelos agios aghathos',
    'ⲁⲩⲧⲁⲥⲑⲟ Ⲑⲉⲟⲥ = avtasto Theos',
    'ⲡ̀ⲛⲉⲩⲙⲁ ⲛⲟⲩϯ Ⲕⲩⲣⲓⲉ Ⲙⲱⲩ̀ⲥⲏⲥ = epnevma nouti Kirie Mo-isees',
    'ϫⲉ ϫⲁϫⲓ = je gaji',
  ],
  'words by their origin': [
    'ⲇⲟⲝⲁ ⲛ̀Ⲇⲁⲩⲓⲇ = thoksa endavid',
    'Ⲭⲏⲙⲓ ⲉⲧⲭⲏ ⲭⲁⲣⲱⲕ = Keemi etkee karok',
    'ⲭⲉⲣⲉ ⲭⲟⲣⲟⲥ ⲯⲩⲭⲏ Ⲙⲓⲭⲁⲏⲗ = shere khoros psishee Mikhaeel',
  ],
  'the jinkim and hyphens': [
    'ⲛ̀ⲧⲉ ⲙ̀Ⲫ̀ⲓⲱⲧ = ente emefiot',
    'ϣⲁ ⲛⲓⲉ̀ⲛⲉϩ = sha ni-eneh',
    'ⲉ̀ϩⲟⲟⲩ ⲡ̀ϩⲟ = eho-ou ep-ho',
    'ⲉ̀ϧⲟⲩⲛ \u0300ⲉⲣⲟϥ = ekhoun erof',
  ],
  abbreviations: [
    'Ⲓⲏ̅ⲥ̅ Ⲡⲭ̅ⲥ̅ Ⲡⲟ̅ⲥ̅ Ⲡϭ̅ⲥ̅ Ⲫϯ Ⲩ̅ⲥ̅ = Ieesous Piekhristos Epchois Epchois Efnouti Ios',
    'ⲙ̀ⲡⲉⲛⲟ̅ⲥ̅ ⲡⲉⲛ̅ⲟ̅ⲥ̅ ⲛⲏⲉ̅ⲑ̅ⲩ̅ ⲉⲑ̅ⲩ̅ = empenchois penchois nee-ethouab ethouab',
    'ⲭ̅ⲉ̅ ⲁ̅ⲗ̅ Ⲡⲓⲥ̅ⲗ̅ ⲡⲓ⳥ = shere alleelouia Pisraeel pimartiros',
  ],
  numerals: [
    'ⲣ̅ⲙ̅ⲑ̅ ⲓ︦ⲃ︦ ⲁ̿ⲫ̅ = 149 12 1500',
    'Ⲯⲁⲗⲙⲟⲥ ⲕ̅ⲉ̅: Ⲕ̅ⲉ̅ = Psalmos 25: Kirie',
    'ⲡⲓⲓ̅ⲃ̅ ⲙ̀ⲙⲁϩⲅ̅ ⲃ̅ϯ = pi-12 emmah-3 2-ti',
  ],
  'a text without jinkim or bars': [
    'ⲚⲦⲈ ⲪⲚⲞⲨϮ ⲠϢⲎⲢⲒ ⲘⲠⲒⲤⲖ = ente efnouti epsheeri empisraeel',
    'ϧⲉⲛⲡⲭⲣⲓⲥⲧⲟⲥ ⲛⲧⲉⲫϯ ⲡⲣⲟⲫⲏⲧⲏⲥ = khenepkhristos ente-efnouti profeetees',
  ],
  'what is not Coptic': ['ⲡⲁⲡⲁ {pope} {partners:gen} Ab 12. = papa {pope} {partners:gen} Ab 12.'],
};

describe.each(Object.entries(EXAMPLES))('transliterates %s', (_, examples) => {
  it.each(examples)('%s', (example) => {
    const [coptic = '', latin] = example.split(' = ');
    expect(transliterate(coptic)).toBe(latin);
  });
});

const COPTISH = 'texts/markrofail+coptish-datastore';

describe.skipIf(lacksReference(COPTISH))(
  'against the transliteration that coptish publishes',
  () => {
    it('has a mean similarity of at least 0.96', async ({ annotate }) => {
      const folder = referencePath(COPTISH);
      const pairs = readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith('.yml'))
        .flatMap((name) => pairsIn(parse(readFileSync(path.join(folder, name), 'utf8'))));
      const scores = pairs.map(([coptic, published]) =>
        similarity(consonants(transliterate(coptic)), consonants(published)),
      );
      const mean = scores.reduce((sum, score) => sum + score) / scores.length;
      await annotate(`${mean.toFixed(4)} over ${pairs.length} pairs`);
      expect(pairs.length).toBeGreaterThan(600);
      expect(mean).toBeGreaterThanOrEqual(0.96);
    });
  },
);

function pairsIn(node: unknown): [string, string][] {
  if (typeof node !== 'object' || node === null) return [];
  const { coptic, coptic_english: published } = node as Record<string, string[] | undefined>;
  if (!Array.isArray(coptic) || !published) return Object.values(node).flatMap(pairsIn);
  return coptic.flatMap((text, row) => (text && published[row] ? [[text, published[row]]] : []));
}

/** The published spelling of vowels is irregular, so only consonants are compared. */
function consonants(latin: string): string {
  const symbols: Record<string, string> = {
    ph: 'f',
    x: 'ks',
    q: 'k',
    gh: 'g',
    ch: 'S',
    sh: 'S',
    kh: 'K',
    th: 'T',
    c: 'k',
  };
  return latin
    .toLowerCase()
    .replace(/[pgcskt]h|[xqc]/g, (spelt) => symbols[spelt] ?? spelt)
    .replace(/[^a-zSKT]|[aeiouyw]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** One minus the edit distance over the longer length. */
function similarity(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, column) => column);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++) {
      next.push(Math.min(next[j]! + 1, row[j + 1]! + 1, row[j]! + Number(a[i] !== b[j])));
    }
    row = next;
  }
  return 1 - row[b.length]! / Math.max(a.length, b.length, 1);
}
