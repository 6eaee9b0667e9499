import { parse } from 'yaml';
import { z } from 'zod';

import { placeInYear } from '@/liturgy/calendar/church-year';
import { FEASTS_WITH_READINGS } from '@/liturgy/calendar/katameros-key';
import { parseRule } from '@/liturgy/calendar/observance-rule';
import { findObservance, isKept } from '@/liturgy/calendar/observances';
import { SAVING_WORD_ORDER } from '@/liturgy/calendar/saving-word';
import { TUNE_ORDER } from '@/liturgy/calendar/tune';
import type { Observance } from '@/types/calendar';

import { locating } from './fault-location';

const name = z.string().min(1);

const TABLE = z.array(
  z.strictObject({
    id: z.string().regex(/^[a-z][a-z0-9-]*$/),
    type: z.enum(['feast', 'fast', 'season']),
    rank: z.int().positive(),
    rule: z.string(),
    names: z.strictObject({ de: name, ar: name, en: name, cop: name }),
  }),
);

/** Without one of these, the readings or the tune of some day would silently be wrong. */
const REQUIRED_IDS = [
  ...FEASTS_WITH_READINGS,
  ...[...TUNE_ORDER, ...SAVING_WORD_ORDER].flatMap(([, ids]) => ids),
  'ascension',
  'pentecost',
];

/** Four years, so that a rule for the leap day is tried too. */
const TRIAL_DAYS = Array.from({ length: 1461 }, (_, dayNumber) => placeInYear(dayNumber));

export function parseObservances(text: string): Observance[] {
  const table = TABLE.safeParse(parse(text));
  if (!table.success) throw new Error(z.prettifyError(table.error));
  const all = table.data;

  REQUIRED_IDS.forEach((id) => findObservance(id, all));
  // Wording first, so that a fault is laid at its own entry and not at one that refers to it.
  all.forEach(({ id, rule }) => locating(id, () => parseRule(rule)));
  all.forEach((observance) => locating(observance.id, () => checkEntry(observance, all)));
  return all;
}

function checkEntry(observance: Observance, all: Observance[]): void {
  if (findObservance(observance.id, all) !== observance) throw new Error('Listed twice');
  if (TRIAL_DAYS.filter((day) => isKept(observance, day, all)).length === 0) {
    throw new Error(`No day fits the rule "${observance.rule}"`);
  }
}
