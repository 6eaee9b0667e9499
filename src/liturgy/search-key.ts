import { COMBINING_MARKS, COPTIC_LETTERS } from '@/liturgy/coptic/script';
import { wordKey } from '@/liturgy/search/word-key';

export { ARABIC_LETTERS, arabicIndexLetter } from '@/liturgy/arabic-letters';

export type TextSpan = { start: number; end: number };

type KeyedWord = TextSpan & { keyEnd: number };

const LATIN = 'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u1e00-\u1eff';
const ARABIC =
  '\u0610-\u061a\u0620-\u065f\u066e-\u06d3\u06d6-\u06ed\ufb50-\ufd3d\ufd40-\ufdfb\ufe70-\ufefc';
const WORD = new RegExp(
  [
    `[${LATIN}][${LATIN}${COMBINING_MARKS}]*(?:-[${LATIN}][${LATIN}${COMBINING_MARKS}]*)*`,
    `[${ARABIC}][${ARABIC}\u200c\u200d]*`,
    `[${COPTIC_LETTERS}][${COPTIC_LETTERS}${COMBINING_MARKS}]*`,
    '[0-9٠-٩۰-۹]+',
  ].join('|'),
  'g',
);

/** Written both apart from the next word and joined to it: يا رب and يارب. */
const ARABIC_PARTICLES = ['يا', 'و'].map(wordKey);

/**
 * Folds a text or a query, so that a match is `instr(searchKey(text), searchKey(query))`.
 * The key is ASCII with one space between words. It is case-sensitive, so LIKE will not do.
 */
export function searchKey(text: string): string {
  return foldWords(text).key;
}

/**
 * Where the query stands in the original text, or else its longest word that does.
 * The span is of whole words, since Arabic letters must stay joined.
 */
export function findMatch(text: string, query: string): TextSpan | null {
  const { key, words } = foldWords(text);
  const phrase = searchKey(query);
  const longestFirst = phrase.split(' ').sort((a, b) => b.length - a.length);
  const wanted = [phrase, ...longestFirst].find((part) => part && key.includes(part));
  if (!wanted) return null;
  const from = key.indexOf(wanted);
  const first = words.find(({ keyEnd }) => keyEnd > from);
  const last = words.find(({ keyEnd }) => keyEnd >= from + wanted.length);
  return first && last ? { start: first.start, end: last.end } : null;
}

function foldWords(text: string): { key: string; words: KeyedWord[] } {
  const words: KeyedWord[] = [];
  let key = '';
  let separator = '';
  for (const match of text.matchAll(WORD)) {
    const word = wordKey(match[0]);
    if (!word) continue;
    key += separator + word;
    separator = ARABIC_PARTICLES.includes(word) ? '' : ' ';
    words.push({ start: match.index, end: match.index + match[0].length, keyEnd: key.length });
  }
  return { key, words };
}
