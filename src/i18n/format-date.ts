import { toLocalDate } from '@/liturgy/calendar/civil-date';
import { memoize } from '@/liturgy/memoize';
import type { IsoDate } from '@/types/calendar';
import type { UiLang } from '@/types/language';

const LOCALES: Record<UiLang, string> = { de: 'de-DE', ar: 'ar-EG', en: 'en-GB' };
const STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof STYLES;

const formatter = memoize((name): Intl.DateTimeFormat => {
  const [lang, style] = name.split(' ') as [UiLang, DateStyle];
  return new Intl.DateTimeFormat(LOCALES[lang], STYLES[style]);
});

export function formatCivilDate(date: IsoDate, lang: UiLang, style: DateStyle = 'full'): string {
  return formatter(`${lang} ${style}`).format(toLocalDate(date));
}
