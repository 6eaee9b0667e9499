import { formatCivilDate } from '@/i18n/format-date';
import { describeDay } from '@/liturgy/calendar/describe-day';
import { formatCopticDate } from '@/liturgy/calendar/names';
import { dateOfText } from '@/liturgy/compose/compose';
import type { IsoDate } from '@/types/calendar';
import type { Section } from '@/types/content';

import { useAppearance } from './use-appearance';
import { useCatalog } from './use-library';

/** The day that a service is assembled for. Other texts name none. */
export function useDayName(section: Section, date: IsoDate): string | undefined {
  const { lang } = useAppearance();
  const { observances } = useCatalog();
  if (section.sets === null && section.easterOffset === null) return undefined;
  const day = describeDay(dateOfText(section, date), observances);
  return [
    formatCivilDate(day.date, lang),
    formatCopticDate(day.coptic, lang),
    day.observances[0]?.names[lang],
  ]
    .filter(Boolean)
    .join(' · ');
}
