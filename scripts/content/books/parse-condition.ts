import { WEEKDAYS } from '@/liturgy/condition';
import { NATURE_SEASONS, SAVING_WORDS, TUNES } from '@/types/calendar';
import type { Condition } from '@/types/content';
import type { Reading } from '@/types/scripture';

import type { WrittenBooks } from './read-books';

export type ConditionParser = (text: string) => Condition;

const COPTIC_DATE = '(0[1-9]|1[0-3])-(0[1-9]|[12]\\d|30)';
const RANGE_TERM = new RegExp(
  `^((day|easter):-?\\d+(\\.\\.-?\\d+)?|date:${COPTIC_DATE}(\\.\\.${COPTIC_DATE})?)$`,
);

/** Named conditions are written out in full, so the app knows only the closed vocabulary. */
export function conditionParser(
  books: WrittenBooks,
  observanceIds: string[],
  katameros: Map<string, Reading[]>,
): ConditionParser {
  const terms = new Set([
    ...['never', 'bishop', 'several-bishops', 'patriarchs', ...WEEKDAYS, ...observanceIds],
    ...TUNES.map((tune) => `tune:${tune}`),
    ...NATURE_SEASONS.map((season) => `nature:${season}`),
    ...SAVING_WORDS.map((word) => `word:${word}`),
    ...[...katameros.keys()].map((key) => `key:${key}`),
    ...[...katameros.values()].flat().map(({ office }) => `office:${office}`),
    ...[...books.sections.values()].flatMap(({ sets }) => (sets ? `in:${sets}` : [])),
  ]);

  function parse(text: string, defining: string[]): Condition {
    const any = text.split(/\s+or\s+/).map((clause): Condition => {
      const all = clause.split(/\s+and\s+/).map((term) => parseTerm(term, defining));
      return all.length > 1 ? { all } : (all[0] as Condition);
    });
    return any.length > 1 ? { any } : (any[0] as Condition);
  }

  function parseTerm(term: string, defining: string[]): Condition {
    if (term.startsWith('not ')) return { not: parseTerm(term.slice(4).trim(), defining) };
    if (terms.has(term) || RANGE_TERM.test(term)) return term;
    const named = books.conditions.get(term);
    if (!named) throw new Error(`unknown condition "${term}"`);
    if (defining.includes(term)) throw new Error(`the condition "${term}" is defined by itself`);
    return parse(named.value, [...defining, term]);
  }

  return (text) => parse(text, []);
}
