import { searchKey } from '@/liturgy/search-key';

/** More words than this narrow nothing down, and SQLite limits a query's depth. */
const MOST_WORDS = 12;

export type WordMatch = { phrase: string; words: string[]; allIn: (column: string) => string };

/**
 * Matches a column that has every word of the query, with `words` as its parameters. Null for a
 * query without letters. `instr` rather than LIKE, so that `%` and `_` mean nothing.
 */
export function wordMatch(query: string): WordMatch | null {
  const phrase = searchKey(query);
  if (!phrase) return null;
  // The longest word is the rarest, and rules most rows out at once.
  const words = [...new Set(query.split(/\s+/).map(searchKey).filter(Boolean))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS);
  return { phrase, words, allIn: (column) => words.map(() => `instr(${column}, ?)`).join(' AND ') };
}
