import { expandAbbreviation, isAbbreviation } from '@/liturgy/coptic/abbreviations';
import { numeralValue } from '@/liturgy/coptic/numerals';
import { pronounce } from '@/liturgy/coptic/pronounce';
import { COMBINING_MARKS, COPTIC_LETTERS, lettersOf, spelling } from '@/liturgy/coptic/script';
import { memoize } from '@/liturgy/memoize';

const WORD = new RegExp(`[${COPTIC_LETTERS}][${COPTIC_LETTERS}${COMBINING_MARKS}]*`, 'g');
const COPTIC_PUNCTUATION = /[\u2cf9-\u2cff]/g;

/** After these words ⲕ̅ⲉ̅ is 25 rather than Ⲕⲩⲣⲓⲉ. */
const COUNTED = /(ⲯⲁⲗⲙⲟⲥ|ⲕⲉⲫⲁⲗⲉⲟⲛ)$/;

/** Coptic in Latin letters, as the Church pronounces it. Whatever is not Coptic stays as it is. */
export function transliterate(coptic: string): string {
  // In a text of capitals alone, a capital does not mark a name or a sentence.
  const keepsCapitals = (coptic.match(WORD) ?? []).some((word) => word !== word.toUpperCase());
  let previous = '';
  return coptic.replace(COPTIC_PUNCTUATION, '.').replace(WORD, (word) => {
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
  const latin = isNumber ? String(numeral) : pronounce(expandAbbreviation(letters));
  return { latin, numeral, plain: spelling(letters) };
});

function startsWithCapital(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
