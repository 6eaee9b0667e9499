import { COMBINING_MARKS, COPTIC_LETTERS } from '@/liturgy/coptic/script';
import { countsOnce, wordKey } from '@/liturgy/search/word-key';

export { ARABIC_LETTERS, arabicIndexLetter } from '@/liturgy/arabic-letters';

export type TextSpan = { start: number; end: number };

type KeyedWord = TextSpan & { keyStart: number; keyEnd: number };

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
const ARABIC_PARTICLES = ['يا', 'و'].map((particle) => wordKey(particle).key);

/**
 * Folds a text or a query, so that a match is `instr(searchKey(text), searchKey(query))`.
 * The key is ASCII and case-sensitive, so LIKE will not do. Only Arabic keeps its spaces:
 * no two editions divide Coptic words alike, in either script.
 */
export function searchKey(text: string): string {
  return foldWords(text).key;
}

/** The first match in the original text, as whole words, since Arabic letters must stay joined. */
export function findMatch(text: string, query: string): TextSpan | null {
  const wanted = searchKey(query);
  const { key, words } = foldWords(text);
  const from = wanted ? key.indexOf(wanted) : -1;
  if (from < 0) return null;
  const first = words.filter(({ keyStart }) => keyStart <= from).length - 1;
  const rest = words.slice(first);
  const last = rest.find(({ keyEnd }) => keyEnd >= from + wanted.length);
  return rest[0] && last ? { start: rest[0].start, end: last.end } : null;
}

function foldWords(text: string): { key: string; words: KeyedWord[] } {
  const words: KeyedWord[] = [];
  let key = '';
  let previous = { key: '', isArabic: false };
  for (const match of text.matchAll(WORD)) {
    const word = wordKey(match[0]);
    if (!word.key) continue;
    if (previous.isArabic && word.isArabic && !ARABIC_PARTICLES.includes(previous.key)) key += ' ';
    const initial = word.key.charAt(0);
    const overlap = !word.isArabic && previous.key.endsWith(initial) && countsOnce(initial) ? 1 : 0;
    const keyStart = key.length - overlap;
    key += word.key.slice(overlap);
    words.push({
      start: match.index,
      end: match.index + match[0].length,
      keyStart,
      keyEnd: key.length,
    });
    previous = word;
  }
  return { key, words };
}
