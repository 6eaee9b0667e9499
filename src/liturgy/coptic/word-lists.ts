// Stems are matched anywhere in a lower-case word without marks, because prefixes attach to them.
// `$` is the end of the word.

function stems(list: string): RegExp {
  return new RegExp(list.trim().split(/\s+/).join('|'), 'g');
}

/** Egyptian words, in which ⲭ is k. ⲭⲛⲁ and ⲭⲟⲩⲱϣ begin with the prefix "you". */
const NATIVE_CHI = stems(`
  ⲭⲱ ⲭⲁ ⲭⲏ ⲭⲣⲱⲙ ⲭⲗⲟⲙ ⲭⲣⲟϥ ⲭⲣⲟ$ ⲭⲟⲩⲁⲃ ⲭⲟⲩⲱϣ ⲃⲉⲭⲉ ⲭⲛⲁ ⲭⲟϩ ⲭⲟⲡ ⲭⲣⲉⲙ ⲭⲃⲁ ⲭⲃⲟⲃ ⲭⲙⲉⲩⲓ
  ⲭⲉⲧ$ ⲭⲉϯ ⲭⲗⲁⲗ ⲭⲣⲟⲃⲓ
`);

/** Greek words and names that would pass for one of the above. */
const GREEK_CHI = stems(`
  ⲁⲣⲭ ⲉⲩⲭⲏ ⲯⲩⲭ ⲭⲏⲣⲁ ⲭⲱⲣ[ⲁⲉⲏⲓⲟ] ⲭⲁⲣⲓ ⲭⲁⲣⲁ ⲡⲣⲟⲥⲭⲱⲙⲉⲛ ⲡⲁⲥⲭⲁ ⲥⲭⲏⲙⲁ ⲙⲟⲛⲁⲭ ⲭⲁⲗ[ⲇⲕⲓ]
  ⲙⲓⲭⲁⲏⲗ ⲙⲁⲗⲁⲭ ⲣⲁⲭⲏⲗ ⲓⲉⲣⲓⲭⲱ ⲭⲁⲛⲁ[ⲁⲛ] ⲁⲭⲁ[ⲃⲍ]$ ⲁⲭⲁⲓⲁ ⲡⲁⲭⲱⲙ ⲇⲓⲇⲁⲭⲏ ⲉⲝⲟⲭⲏ
`);

/** Proper names, in which ⲇ is d. */
const NAMES_WITH_D = stems(`
  ⲇⲁⲩⲓⲇ ⲁⲇⲁⲙ ⲇⲁⲛⲓⲏⲗ ⲓⲟⲩⲇ[ⲁⲉⲓ] ⲓⲟⲣⲇⲁⲛ ⲑⲉⲟⲇ[ⲱⲟ][ⲣⲥ] ⲇⲓⲟⲥⲕⲟⲣ ⲇⲟⲙⲉⲧⲓ ϣⲉⲛⲟⲩⲇⲁ ⲁⲛⲇⲣ
  ⲙⲁⲅⲇⲁⲗ ⲥⲉⲇⲣⲁⲕ ⲁⲃⲇ[ⲉⲓ] ⲏⲣⲱⲇ ⲥⲁⲇⲇⲟⲩⲕ ⲥⲓⲇⲱⲛ ⲇⲁⲙⲁⲥⲕ ⲍⲉⲃⲉⲇⲉ ⲙⲁⲕⲉⲇⲟⲛ ⲥⲟⲇⲟⲙ ⲥⲉⲇⲉⲕ ⲗⲁⲟⲇⲓⲕ
  ⲁⲙⲓⲛⲁⲇⲁⲃ ⲑⲁⲇⲇⲉ ⲓⲥⲓⲇⲱⲣ ⲇⲁⲙⲓⲁⲛ ⲇⲏⲙⲏⲧⲣ ⲇⲓⲟⲛⲩⲥ ⲅⲉⲇⲉⲱⲛ ⲭⲁⲗⲇⲉ ⲉⲇⲱⲙ ⲉⲥⲇⲣⲁ ⲕⲗⲁⲩⲇⲓ ⲙⲁⲇⲓⲁⲙ
`);

export function isNativeChi(word: string, index: number): boolean {
  return covers(NATIVE_CHI, word, index) && !covers(GREEK_CHI, word, index);
}

export function isInName(word: string, index: number): boolean {
  return covers(NAMES_WITH_D, word, index);
}

function covers(list: RegExp, word: string, index: number): boolean {
  return Array.from(word.matchAll(list)).some(
    (match) => match.index <= index && index < match.index + match[0].length,
  );
}
