import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { type Now, useDaySummary } from '@/hooks/use-day';
import { useStore } from '@/hooks/use-store';
import { formatCivilDate } from '@/i18n/format-date';
import { agpeyaHourAt } from '@/liturgy/agpeya-hour';
import { addDaysTo } from '@/liturgy/calendar/civil-date';
import { dayReadingsId } from '@/liturgy/section-ids';
import { placeStore } from '@/stores/place-store';

const NOON = 12;

export function ContinueCard(): ReactElement | null {
  const { t } = useTranslation('home');
  const { lang } = useAppearance();
  const { openText } = useAppNavigation();
  const place = useStore(placeStore);
  return (
    place && (
      <Card
        isMinor
        title={t('continue')}
        subtitle={place.path.map((titles) => titles[lang]).join(' · ')}
        onPress={() => openText(place, place.date)}
      />
    )
  );
}

/** Services do not keep to the eve hour, so the day on its other side is one tap away. */
export function NowCards({ now: { civilDate, isEve, hour } }: { now: Now }): ReactElement {
  const { t } = useTranslation('home');
  const { lang } = useAppearance();
  const { openText, openDay } = useAppNavigation();
  const tomorrow = addDaysTo(civilDate, 1);
  const tonight = useDaySummary(tomorrow)?.readings.find(
    ({ office }) => office === 'vespers' || office === 'eve-1',
  )?.office;
  const due = agpeyaHourAt(hour);
  return (
    <>
      {isEve && (
        <Card
          isMinor
          title={t('civilDay', { day: formatCivilDate(civilDate, lang, 'weekday') })}
          onPress={() => openDay(civilDate)}
        />
      )}
      {!isEve && hour >= NOON && tonight && (
        <Card
          isMinor
          title={t(tonight === 'vespers' ? 'tonight' : 'tonightPascha')}
          subtitle={t('tonightHint', { day: formatCivilDate(tomorrow, lang, 'weekday') })}
          onPress={() => openText({ sectionId: dayReadingsId(tonight) }, tomorrow)}
        />
      )}
      <Card
        isMinor
        title={t(`hour.${due}`)}
        subtitle={t('hourDue')}
        onPress={() => openText({ sectionId: `agpeya/${due}` })}
      />
    </>
  );
}
