/** The grave accent that makes a letter a syllable of its own. */
export const JINKIM = '\u0300';

/** The overline of abbreviations and numerals. */
export const BAR = '\u0305';

/** The double overline of thousands. */
export const DOUBLE_BAR = '\u033f';

/** Ranges for a regular expression's character class. */
export const COPTIC_LETTERS = '\u03e2-\u03ef\u2c80-\u2cee';
export const COMBINING_MARKS = '\u0300-\u036f\u1dc0-\u1dff\u2cef-\u2cf1\ufe20-\ufe2f';

export const VOWELS = 'ⲁⲉⲏⲓⲟⲩⲱ';
export const FRONT_VOWELS = 'ⲉⲏⲓⲩ';

export type Letter = { char: string; marks: string };

const MARKED_LETTER = new RegExp(`[^${COMBINING_MARKS}][${COMBINING_MARKS}]*`, 'g');
const OTHER_BARS = /[\u0304\ufe24-\ufe26]/g;

/** The lower-case letters of a word, each with its marks. Every kind of overline becomes BAR. */
export function lettersOf(word: string): Letter[] {
  const marked = word.toLowerCase().replace(OTHER_BARS, BAR).match(MARKED_LETTER) ?? [];
  return marked.map((letter) => ({ char: letter.charAt(0), marks: letter.slice(1) }));
}

/** The letters without their marks, so that an index into the result is an index into the list. */
export function spelling(letters: Letter[]): string {
  return letters.map(({ char }) => char).join('');
}
