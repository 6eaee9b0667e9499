import { BAR, type Letter, lettersOf, spelling } from '@/liturgy/coptic/script';

/** Found anywhere in a word, if one of their letters has a bar. The first that fits wins. */
const BARRED: readonly (readonly [short: string, full: string])[] = [
  ['ⲓⲗⲏⲙ', 'ⲓⲉⲣⲟⲩⲥⲁⲗⲏⲙ'],
  ['ⲓⲏⲥ', 'ⲓⲏⲥⲟⲩⲥ'],
  ['ⲡⲭⲥ', 'ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ'],
  ['ⲭⲣⲥ', 'ⲭⲣⲓⲥⲧⲟⲥ'],
  ['ⲉⲑⲩ', 'ⲉⲑⲟⲩⲁⲃ'],
  ['ⲡⲛⲁ', 'ⲡ̀ⲛⲉⲩⲙⲁ'],
  ['ⲥⲱⲣ', 'ⲥⲱⲧⲏⲣ'],
  ['ⲓⲥⲗ', 'ⲓⲥⲣⲁⲏⲗ'],
  ['ⲓⲏⲗ', 'ⲓⲥⲣⲁⲏⲗ'],
  ['ⲓⲱⲁ', 'ⲓⲱⲁⲛⲛⲏⲥ'],
  ['ⲇⲁⲇ', 'ⲇⲁⲩⲓⲇ'],
  ['ⲡⲟⲥ', 'ⲡ̀ϭⲟⲓⲥ'],
  ['ⲡϭⲥ', 'ⲡ̀ϭⲟⲓⲥ'],
  ['ⲟⲥ', 'ϭⲟⲓⲥ'],
  ['ϭⲥ', 'ϭⲟⲓⲥ'],
  ['ⲭⲥ', 'ⲭⲣⲓⲥⲧⲟⲥ'],
  ['ⲓⲥ', 'ⲓⲏⲥⲟⲩⲥ'],
  ['ⲉⲑ', 'ⲉⲑⲟⲩⲁⲃ'],
  ['ⲭⲉ', 'ⲭⲉⲣⲉ'],
  ['ⲁⲗ', 'ⲁⲗⲗⲏⲗⲟⲩⲓⲁ'],
  ['ⲕⲉ', 'ⲕⲩⲣⲓⲉ'],
  ['ⲕⲥ', 'ⲕⲩⲣⲓⲟⲥ'],
  ['ⲑⲥ', 'ⲑⲉⲟⲥ'],
  ['ⲩⲥ', 'ⲩⲓⲟⲥ'],
];

/**
 * Abbreviations that need no bar, since no full word looks like them. The open New Testament has
 * no bars at all. The first group is whatever stands before the abbreviation.
 */
const UNBARRED: readonly RegExp[] = [
  /^(.*)(ⲡⲭⲥ|ⲡϭⲥ|ⲓⲗⲏⲙ)$/,
  /^(|ⲛ|ⲉ|ⲁ|ⲛⲧⲉ|ⲛϫⲉ|ϧⲉⲛ)(ⲓⲏⲥ)$/,
  /^(.*ⲡ(?:ⲁ|ⲉⲛ|ⲉⲕ|ⲉϥ|ⲟⲩ))(ϭⲥ)$/,
  /^(.*ⲡ)(ⲓⲥⲗ)$/,
  /^(.*)(ⲡⲛⲁ)ⲧⲓⲕ/,
  /^(.*ⲡⲓ)(ⲡⲛⲁ)$/,
];

/** Always written without a bar. */
const SIGNS: readonly (readonly [short: string, full: string])[] = [
  ['ⲫϯ', 'ⲫ̀ⲛⲟⲩϯ'],
  ['ⲡ⳪', 'ⲡ̀ϭⲟⲓⲥ'],
  ['⳪', 'ϭⲟⲓⲥ'],
  ['⳥', 'ⲙⲁⲣⲧⲩⲣⲟⲥ'],
  ['⳧', 'ⲥⲧⲁⲩⲣⲟⲥ'],
  ['⳨', 'ⲥⲧⲁⲩⲣⲟⲥ'],
  ['⳩', 'ⲭⲣⲓⲥⲧⲟⲥ'],
];

export function isAbbreviation(letters: Letter[]): boolean {
  const word = spelling(letters);
  return BARRED.some(([short]) => short === word);
}

/** Writes out an abbreviation within a word, keeping the prefixes and endings attached to it. */
export function expandAbbreviation(letters: Letter[]): Letter[] {
  const word = spelling(letters);
  const replace = (start: number, short: string, full: string): Letter[] => [
    // A bar sometimes slips onto the letter before.
    ...letters.slice(0, start).map(withoutBar),
    ...lettersOf(full),
    ...letters.slice(start + short.length),
  ];

  for (const [short, full] of SIGNS) {
    if (word.endsWith(short)) return replace(word.length - short.length, short, full);
  }
  const barred = barredPositions(letters, word);
  for (const [short, full] of BARRED) {
    for (const position of barred) {
      const start = word.lastIndexOf(short, position);
      if (start >= 0 && position < start + short.length) return replace(start, short, full);
    }
  }
  return letters;
}

function withoutBar({ char, marks }: Letter): Letter {
  return { char, marks: marks.replace(BAR, '') };
}

function barredPositions(letters: Letter[], word: string): number[] {
  const positions = letters.flatMap(({ marks }, index) => (marks.includes(BAR) ? [index] : []));
  if (positions.length > 0) return positions;
  return UNBARRED.flatMap((pattern) => {
    const prefix = pattern.exec(word)?.[1];
    return prefix === undefined ? [] : [prefix.length];
  });
}
