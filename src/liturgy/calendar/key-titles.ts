import { SUNDAY } from '@/liturgy/calendar/church-year';
import { MONTH } from '@/liturgy/calendar/coptic-date';
import { copticMonthNames, formatCopticDay, WEEKDAYS } from '@/liturgy/calendar/names';
import { parseRule } from '@/liturgy/calendar/observance-rule';
import { findObservance } from '@/liturgy/calendar/observances';
import type { Observance } from '@/types/calendar';
import type { Titles } from '@/types/language';

export { titleOfOffice } from '@/liturgy/calendar/office-titles';

/** The German is inflected for "der … Woche". */
const ORDINALS: readonly Titles[] = [
  { de: 'ersten', ar: 'الأول', en: 'First' },
  { de: 'zweiten', ar: 'الثاني', en: 'Second' },
  { de: 'dritten', ar: 'الثالث', en: 'Third' },
  { de: 'vierten', ar: 'الرابع', en: 'Fourth' },
  { de: 'fünften', ar: 'الخامس', en: 'Fifth' },
  { de: 'sechsten', ar: 'السادس', en: 'Sixth' },
  { de: 'siebten', ar: 'السابع', en: 'Seventh' },
];

const SINGULAR_DAYS: Readonly<Record<string, Titles>> = {
  'sunday:fifth-a': {
    de: '5. Sonntag (Thout bis Amschir)',
    ar: 'الأحد الخامس (من توت إلى أمشير)',
    en: 'Fifth Sunday (Thout to Amshir)',
  },
  'sunday:fifth-b': {
    de: '5. Sonntag (Baramhat bis Mesra)',
    ar: 'الأحد الخامس (من برمهات إلى مسرى)',
    en: 'Fifth Sunday (Baramhat to Mesra)',
  },
  'easter:-69': {
    de: 'Montag des Jonafastens',
    ar: 'اثنين صوم يونان',
    en: 'Monday of Jonah’s Fast',
  },
  'easter:-68': {
    de: 'Dienstag des Jonafastens',
    ar: 'ثلاثاء صوم يونان',
    en: 'Tuesday of Jonah’s Fast',
  },
  'easter:-67': {
    de: 'Mittwoch des Jonafastens',
    ar: 'أربعاء صوم يونان',
    en: 'Wednesday of Jonah’s Fast',
  },
  'easter:-57': {
    de: 'Samstag vor der Großen Fastenzeit',
    ar: 'سبت الرفاع',
    en: 'Saturday before Great Lent',
  },
  'easter:-56': {
    de: 'Sonntag vor der Großen Fastenzeit',
    ar: 'أحد الرفاع',
    en: 'Sunday before Great Lent',
  },
  'easter:1': { de: 'Ostermontag', ar: 'اثنين القيامة (شم النسيم)', en: 'Easter Monday' },
};

/** Seasons of seven weeks, each from Monday to Sunday. `start` is the first Monday's offset. */
const WEEKLY_SEASONS = [
  {
    start: -55,
    deWeek: 'Fastenwoche',
    de: 'der Großen Fastenzeit',
    ar: 'الصوم الكبير',
    en: 'Great Lent',
  },
  {
    start: 1,
    deWeek: 'Osterwoche',
    de: 'der Heiligen Fünfzig Tage',
    ar: 'الخماسين المقدسة',
    en: 'the Holy Fifty Days',
  },
] as const;

/** What a Katameros key is called: "12. Paope", "Montag der ersten Fastenwoche". */
export function titleOfKey(key: string, observances: Observance[]): Titles {
  const titles = SINGULAR_DAYS[key] ?? patternedTitle(key, observances);
  if (!titles) throw new Error(`Unknown Katameros key "${key}"`);
  return titles;
}

function patternedTitle(key: string, observances: Observance[]): Titles | undefined {
  const feast = /^feast:(.+)$/.exec(key)?.[1];
  if (feast) return findObservance(feast, observances).names;

  const easter = /^easter:(-?\d+)$/.exec(key);
  if (easter) {
    const offset = Number(easter[1]);
    return observances.find((each) => isOnlyOn(offset, each))?.names ?? titleInWeeks(offset);
  }

  const sunday = /^sunday:(\d\d)-([1-4])$/.exec(key);
  if (sunday) return titleOfSunday(Number(sunday[1]), Number(sunday[2]));

  const fixed = /^fixed:(\d\d)-(0[1-9]|[12]\d|30)$/.exec(key);
  if (!fixed) return undefined;
  const date = { month: Number(fixed[1]), day: Number(fixed[2]) };
  return {
    de: formatCopticDay(date, 'de'),
    ar: formatCopticDay(date, 'ar'),
    en: formatCopticDay(date, 'en'),
  };
}

function isOnlyOn(easterOffset: number, { rule }: Observance): boolean {
  return parseRule(rule).on.every(
    (term) =>
      term.kind === 'span' &&
      [term.from, term.to].every(
        (day) => 'landmark' in day && day.landmark === 'Easter' && day.offset === easterOffset,
      ),
  );
}

function titleOfSunday(month: number, n: number): Titles | undefined {
  const { de, ar, en } = copticMonthNames(month);
  if (month === MONTH.nasie) {
    return { de: `Sonntag im Monat ${de}`, ar: `أحد ${ar}`, en: `Sunday of ${en}` };
  }
  return numberedSunday(n, { de: `im Monat ${de}`, ar: `شهر ${ar}`, en });
}

function titleInWeeks(easterOffset: number): Titles | undefined {
  const season = WEEKLY_SEASONS.find(
    ({ start }) => easterOffset >= start && easterOffset < start + 49,
  );
  if (!season) return undefined;
  const days = easterOffset - season.start;
  const week = Math.floor(days / 7) + 1;
  const weekday = (days + 1) % 7;
  if (weekday === SUNDAY) return numberedSunday(week, season);

  const name = WEEKDAYS[weekday];
  const nth = ORDINALS[week - 1];
  if (!name || !nth) return undefined;
  return {
    de: `${name.de} der ${nth.de} ${season.deWeek}`,
    ar: `${name.ar} من الأسبوع ${nth.ar} من ${season.ar}`,
    en: `${name.en} of the ${nth.en.toLowerCase()} week of ${season.en}`,
  };
}

function numberedSunday(n: number, period: Titles): Titles | undefined {
  const nth = ORDINALS[n - 1];
  return (
    nth && {
      de: `${n}. Sonntag ${period.de}`,
      ar: `الأحد ${nth.ar} من ${period.ar}`,
      en: `${nth.en} Sunday of ${period.en}`,
    }
  );
}
