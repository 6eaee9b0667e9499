import { type Landmark, LANDMARKS } from '@/liturgy/calendar/church-year';
import { MONTH } from '@/liturgy/calendar/coptic-date';
import { COPTIC_MONTHS, WEEKDAYS } from '@/liturgy/calendar/names';
import { memoize } from '@/liturgy/memoize';

export type RuleDay = { month: number; day: number } | { landmark: Landmark; offset: number };

export type RuleTerm =
  | { kind: 'span'; from: RuleDay; to: RuleDay }
  | { kind: 'weekly'; weekday: number }
  | { kind: 'monthly'; day: number }
  | { kind: 'daily' }
  | { kind: 'observance'; id: string };

export type Rule = { on: RuleTerm[]; except: RuleTerm[] };

/** Reads a rule such as "29 Baramhat except Easter - 9 to Easter + 1". See docs/calendar.md. */
export const parseRule = memoize((rule): Rule => {
  const [on = '', except, ...rest] = rule.trim().replace(/\s+/g, ' ').split(' except ');
  if (rest.length > 0) throw new Error(`The rule "${rule}" says "except" more than once`);
  return { on: parseTerms(on), except: except === undefined ? [] : parseTerms(except) };
});

function parseTerms(list: string): RuleTerm[] {
  return list.split(',').map((term) => parseTerm(term.trim()));
}

function parseTerm(term: string): RuleTerm {
  if (term === 'every day') return { kind: 'daily' };
  if (/^[a-z][a-z0-9-]*$/.test(term)) return { kind: 'observance', id: term };

  const weekday = WEEKDAYS.findIndex(({ en }) => term === `every ${en}`);
  if (weekday >= 0) return { kind: 'weekly', weekday };

  const monthly = /^day ([1-9]|[12]\d|30) of every month$/.exec(term);
  if (monthly) return { kind: 'monthly', day: Number(monthly[1]) };

  const [, from = term, to = from] = /^(.+?) to (.+)$/.exec(term) ?? [];
  return { kind: 'span', from: parseDay(from), to: parseDay(to) };
}

function parseDay(text: string): RuleDay {
  const [, day, monthName] = /^([1-9]\d?) (\w+)$/.exec(text) ?? [];
  const month = COPTIC_MONTHS.findIndex(({ en }) => en === monthName) + 1;
  if (month > 0 && Number(day) <= (month === MONTH.nasie ? 6 : 30)) {
    return { month, day: Number(day) };
  }

  const [, name = text, sign = '+', days = '0'] = /^(.+?) ?([+-]) ?(\d+)$/.exec(text) ?? [];
  const landmark = LANDMARKS.find((candidate) => candidate === name);
  if (landmark) return { landmark, offset: Number(sign + days) };

  throw new Error(`"${text}" is not a day. Write it like "17 Thout" or "Easter - 55"`);
}
