import type { DayInYear } from '@/liturgy/calendar/church-year';
import { dayOfCopticDate } from '@/liturgy/calendar/coptic-date';
import { parseRule, type RuleDay, type RuleTerm } from '@/liturgy/calendar/observance-rule';
import type { LiturgicalDay, Observance } from '@/types/calendar';

/** The ranks in observances.yaml that give an observance a role besides its place in the order. */
export const RANK = { fastingSeason: 7, monthly: 10 } as const;

type Observed = Pick<LiturgicalDay, 'observances'>;

/** The observances whose rule holds on a day, the most important first. */
export function observancesOn(day: DayInYear, all: Observance[]): Observance[] {
  return all.filter((observance) => isKept(observance, day, all)).sort((a, b) => a.rank - b.rank);
}

/** Whether the day has any of these observances. */
export function observes({ observances }: Observed, ...ids: string[]): boolean {
  return observances.some(({ id }) => ids.includes(id));
}

/** The season to name for a day. A long fast is a season in its own right. */
export function seasonOf({ observances }: Observed): Observance | undefined {
  return (
    observances.find(({ type }) => type === 'season') ??
    observances.find(({ rank }) => rank === RANK.fastingSeason)
  );
}

/** `askedBy` lists the observances whose rules led here, to catch one that depends on itself. */
export function isKept(
  observance: Observance,
  day: DayInYear,
  all: Observance[],
  askedBy: string[] = [],
): boolean {
  if (askedBy.includes(observance.id)) {
    throw new Error(`The rule of "${observance.id}" depends on itself`);
  }
  const holds = (term: RuleTerm): boolean => {
    switch (term.kind) {
      case 'daily':
        return true;
      case 'weekly':
        return day.weekday === term.weekday;
      case 'monthly':
        return day.coptic.day === term.day;
      case 'span':
        return resolve(term.from, day) <= day.dayNumber && day.dayNumber <= resolve(term.to, day);
      case 'observance':
        return isKept(findObservance(term.id, all), day, all, [...askedBy, observance.id]);
    }
  };
  const { on, except } = parseRule(observance.rule);
  return on.some(holds) && !except.some(holds);
}

export function findObservance(id: string, all: Observance[]): Observance {
  const observance = all.find((candidate) => candidate.id === id);
  if (!observance) throw new Error(`There is no observance "${id}"`);
  return observance;
}

function resolve(ruleDay: RuleDay, { coptic, landmarks }: DayInYear): number {
  if ('landmark' in ruleDay) return landmarks[ruleDay.landmark] + ruleDay.offset;
  return dayOfCopticDate({ year: coptic.year, month: ruleDay.month, day: ruleDay.day });
}
