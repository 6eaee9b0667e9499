import { ARABIC_LETTERS, plainArabicLetters } from '@/liturgy/arabic-letters';
import { expandAbbreviation } from '@/liturgy/coptic/abbreviations';
import { COPTIC_LETTERS, lettersOf, spelling } from '@/liturgy/coptic/script';
import { memoize } from '@/liturgy/memoize';

// Each script has single bytes of its own, which halves the stored keys and keeps a query in one
// script from matching another. None of them is % _ \ or |.
const ARABIC_CODES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ@#';
const COPTIC_CODES = '!"$&\'()*+,-./:;<=>?[]^`{}';
const COPTIC_ALPHABET = 'ⲁⲃⲅⲇⲉⲍⲑⲓⲕⲗⲙⲛⲟⲡⲣⲥⲧⲩⲭϣϥϧϩϫϭ';

/** The remaining Coptic letters, by the ones that sound the same. */
// prettier-ignore
const COPTIC_VARIANTS: Readonly<Record<string, string>> = {
  ⲏ: 'ⲓ', ⲱ: 'ⲟ', ⲫ: 'ϥ', ⲝ: 'ⲕⲥ', ⲯ: 'ⲡⲥ', ϯ: 'ⲧⲓ', ⲋ: 'ⲥ', ⳉ: 'ϧ',
};

/** In order. German and transliterated Coptic share these, since a query could be either. */
const LATIN_SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/ß/g, 'ss'],
  [/[^a-z0-9-]/g, ''],
  [/y/g, 'i'],
  [/al+e+l(ou|u)ia/g, 'aleluia'],
  // ⲏ is written ee or i. But "Meer" must not find "mir", so German's ee takes the y just freed.
  [/([mb]|sp|(?:^|[^ckst])[hl])ee(?=r)|(s)ee(?=l|n?$)|(schn)ee/g, '$1$2$3y'],
  [/ee(?!e)/g, 'i'],
  [/-/g, ''],
  // ⲟⲩ is written w or ow before a vowel, and o elsewhere.
  [/o[uw](?=[aeiou])/g, 'w'],
  [/ou/g, 'o'],
  [/([aou])e/g, '$1'],
  [/ph/g, 'f'],
];

const COPTIC = new RegExp(`[${COPTIC_LETTERS}]`);

/** Doubled letters count once. Digits do not, nor does r: "Herr" must not find "Herz". */
const DOUBLED = /([^r\d])\1+/g;

export const wordKey = memoize((word): string => {
  const arabic = encode(plainArabicLetters(word), ARABIC_LETTERS, ARABIC_CODES);
  return arabic || (COPTIC.test(word) ? copticKey(word) : latinKey(word)).replace(DOUBLED, '$1');
});

function copticKey(word: string): string {
  const letters = Array.from(spelling(expandAbbreviation(lettersOf(word))));
  const folded = letters.map((char) => COPTIC_VARIANTS[char] ?? char).join('');
  return encode(Array.from(folded), COPTIC_ALPHABET, COPTIC_CODES);
}

function latinKey(word: string): string {
  const plain = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return LATIN_SPELLINGS.reduce((text, [variant, fold]) => text.replace(variant, fold), plain);
}

function encode(letters: string[], alphabet: string | readonly string[], codes: string): string {
  return letters.map((letter) => codes.charAt(alphabet.indexOf(letter))).join('');
}
