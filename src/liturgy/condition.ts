import type { LiturgicalDay } from '@/types/calendar';
import type { Condition } from '@/types/content';

export const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

export type Circumstances = {
  day: LiturgicalDay;
  /** The offices that have readings on that day. */
  offices: string[];
  bishops: number;
  extraPatriarchs: boolean;
  /** What the enclosing sections set. */
  within: string[];
};

export function holds(condition: Condition | undefined, given: Circumstances): boolean {
  if (condition === undefined) return true;
  if (typeof condition === 'string') return termHolds(condition, given);
  if ('not' in condition) return !holds(condition.not, given);
  if ('all' in condition) return condition.all.every((part) => holds(part, given));
  return condition.any.some((part) => holds(part, given));
}

const TERMS: Record<string, (value: string, given: Circumstances) => boolean> = {
  never: () => false,
  bishop: (_, { bishops }) => bishops > 0,
  'several-bishops': (_, { bishops }) => bishops > 1,
  patriarchs: (_, { extraPatriarchs }) => extraPatriarchs,
  tune: (value, { day }) => day.tune === value,
  nature: (value, { day }) => day.nature === value,
  word: (value, { day }) => day.savingWord === value,
  key: (value, { day }) => day.key === value,
  office: (value, { offices }) => offices.includes(value),
  in: (value, { within }) => within.includes(value),
  day: (value, { day }) => isInRange(day.coptic.day, value),
  easter: (value, { day }) => isInRange(day.easterOffset, value),
  date: (value, { day }) =>
    isInRange(day.coptic.month * 100 + day.coptic.day, value.replace(/-/g, '')),
};

function termHolds(term: string, given: Circumstances): boolean {
  const [name = '', ...value] = term.split(':');
  return (
    TERMS[name]?.(value.join(':'), given) ??
    (WEEKDAYS[given.day.weekday] === term || given.day.observances.some(({ id }) => id === term))
  );
}

/** A range whose end lies before its start runs across the new year. */
function isInRange(value: number, range: string): boolean {
  const [first = 0, last = first] = range.split('..').map(Number);
  return first <= last ? value >= first && value <= last : value >= first || value <= last;
}
