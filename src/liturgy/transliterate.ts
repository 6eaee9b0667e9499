import { expandAbbreviation, isAbbreviation } from '@/liturgy/coptic/abbreviations';
import { isBarred, numeralValue } from '@/liturgy/coptic/numerals';
import { pronounce } from '@/liturgy/coptic/pronounce';
import {
  COMBINING_MARKS,
  COPTIC_LETTERS,
  type Letter,
  lettersOf,
  spelling,
} from '@/liturgy/coptic/script';
import { memoize } from '@/liturgy/memoize';

const WORD = new RegExp(`[${COPTIC_LETTERS}][${COPTIC_LETTERS}${COMBINING_MARKS}]*`, 'g');
const COPTIC_PUNCTUATION = /[\u2cf9-\u2cff]/g;

/** A jinkim typed before its word, where it has no letter to stand on. */
const STRAY_JINKIM = /(^|\s)\u0300/g;

/** After these words ⲕ̅ⲉ̅ is 25 rather than Ⲕⲩⲣⲓⲉ. */
const COUNTED = /(ⲯⲁⲗⲙⲟⲥ|ⲕⲉⲫⲁⲗⲉⲟⲛ)$/;

/** Coptic in Latin letters, as the Church pronounces it. Whatever is not Coptic stays as it is. */
export function transliterate(coptic: string): string {
  // In a text of capitals alone, a capital does not mark a name or a sentence.
  const keepsCapitals = (coptic.match(WORD) ?? []).some((word) => word !== word.toUpperCase());
  let previous = '';
  const tidied = coptic.replace(COPTIC_PUNCTUATION, '.').replace(STRAY_JINKIM, '$1');
  return tidied.replace(WORD, (word) => {
    const { latin, numeral, plain } = readWord(word);
    const isCounted = numeral !== null && COUNTED.test(previous);
    previous = plain;
    if (isCounted) return String(numeral);
    return keepsCapitals && startsWithCapital(word) ? capitalise(latin) : latin;
  });
}

const readWord = memoize((word): { latin: string; numeral: number | null; plain: string } => {
  const letters = lettersOf(word);
  const numeral = numeralValue(letters);
  const isNumber = numeral !== null && !isAbbreviation(letters);
  const latin = isNumber ? String(numeral) : pronounceWithNumeral(expandAbbreviation(letters));
  return { latin, numeral, plain: spelling(letters) };
});

/** Numerals take prefixes like any noun: ⲡⲓⲓ̅ⲃ̅, "the twelve", is pi-12. */
function pronounceWithNumeral(letters: Letter[]): string {
  const start = letters.findIndex(isBarred);
  const end = start + letters.filter(isBarred).length;
  const value = start < 0 ? null : numeralValue(letters.slice(start, end));
  if (value === null) return pronounce(letters);
  const parts = [pronounce(letters.slice(0, start)), String(value), pronounce(letters.slice(end))];
  return parts.filter(Boolean).join('-');
}

function startsWithCapital(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
