import { localDigits } from '@/liturgy/digits';
import type { CopticDate } from '@/types/calendar';
import type { Titles, UiLang } from '@/types/language';

/** Thout first. */
export const COPTIC_MONTHS: readonly Required<Titles>[] = [
  { de: 'Thout', ar: 'توت', en: 'Thout', cop: 'Ⲑⲱⲟⲩⲧ' },
  { de: 'Paope', ar: 'بابه', en: 'Paope', cop: 'Ⲡⲁⲟⲡⲓ' },
  { de: 'Hatur', ar: 'هاتور', en: 'Hatur', cop: 'Ⲁ̀ⲑⲱⲣ' },
  { de: 'Kiahk', ar: 'كيهك', en: 'Kiahk', cop: 'Ⲭⲟⲓⲁⲕ' },
  { de: 'Tobe', ar: 'طوبه', en: 'Tobe', cop: 'Ⲧⲱⲃⲓ' },
  { de: 'Amschir', ar: 'أمشير', en: 'Amshir', cop: 'Ⲙⲉϣⲓⲣ' },
  { de: 'Baramhat', ar: 'برمهات', en: 'Baramhat', cop: 'Ⲫⲁⲙⲉⲛⲱⲑ' },
  { de: 'Baramuda', ar: 'برموده', en: 'Baramouda', cop: 'Ⲫⲁⲣⲙⲟⲩⲑⲓ' },
  { de: 'Baschans', ar: 'بشنس', en: 'Bashans', cop: 'Ⲡⲁϣⲟⲛⲥ' },
  { de: 'Paone', ar: 'بؤونه', en: 'Paone', cop: 'Ⲡⲁⲱⲛⲓ' },
  { de: 'Epep', ar: 'أبيب', en: 'Epep', cop: 'Ⲉ̀ⲡⲏⲡ' },
  { de: 'Mesra', ar: 'مسرى', en: 'Mesra', cop: 'Ⲙⲉⲥⲱⲣⲏ' },
  { de: 'Nasie', ar: 'النسيء', en: 'Nasie', cop: 'Ⲡⲓⲕⲟⲩϫⲓ ⲛ̀ⲁ̀ⲃⲟⲧ' },
];

/** Sunday first. */
export const WEEKDAYS: readonly Titles[] = [
  { de: 'Sonntag', ar: 'الأحد', en: 'Sunday' },
  { de: 'Montag', ar: 'الاثنين', en: 'Monday' },
  { de: 'Dienstag', ar: 'الثلاثاء', en: 'Tuesday' },
  { de: 'Mittwoch', ar: 'الأربعاء', en: 'Wednesday' },
  { de: 'Donnerstag', ar: 'الخميس', en: 'Thursday' },
  { de: 'Freitag', ar: 'الجمعة', en: 'Friday' },
  { de: 'Samstag', ar: 'السبت', en: 'Saturday' },
];

export function copticMonthNames(month: number): Required<Titles> {
  const names = COPTIC_MONTHS[month - 1];
  if (!names) throw new RangeError(`There is no Coptic month ${month}`);
  return names;
}

/** "1 Thout 1742", "1. Thout 1742", "١ توت ١٧٤٢". */
export function formatCopticDate(date: CopticDate, lang: UiLang): string {
  return `${formatCopticDay(date, lang)} ${localDigits(date.year, lang)}`;
}

/** The date without its year. */
export function formatCopticDay({ month, day }: Omit<CopticDate, 'year'>, lang: UiLang): string {
  return `${localDigits(day, lang)}${lang === 'de' ? '.' : ''} ${copticMonthNames(month)[lang]}`;
}
