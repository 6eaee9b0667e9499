/** Each hour of the Agpeya, with the time of day from which it is due. */
const HOURS = [
  ['midnight', 0],
  ['prime', 4],
  ['terce', 9],
  ['sext', 12],
  ['none', 15],
  ['vespers', 17],
  ['compline', 19],
  ['midnight', 23],
] as const;

export type AgpeyaHour = (typeof HOURS)[number][0];

export function agpeyaHourAt(hourOfDay: number): AgpeyaHour {
  return HOURS.reduce<AgpeyaHour>(
    (due, [hour, from]) => (hourOfDay >= from ? hour : due),
    'midnight',
  );
}
