import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { formatCivilDate } from '@/i18n/format-date';
import { formatCopticDate } from '@/liturgy/calendar/names';
import { seasonOf } from '@/liturgy/calendar/observances';
import type { LiturgicalDay } from '@/types/calendar';

import { DatePicker } from './date-picker';

export function DayHeader({ day, isEve }: { day: LiturgicalDay; isEve: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const { lang } = useAppearance();
  const { openDay } = useAppNavigation();
  const [isPicking, setPicking] = useState(false);
  const season = seasonOf(day);
  return (
    <View>
      {isEve && (
        <AppText variant="strong" ink="accent">
          {t('eveOf', { day: formatCivilDate(day.date, lang, 'weekday') })}
        </AppText>
      )}
      <Tappable accessibilityHint={t('chooseDay')} testID="date" onPress={() => setPicking(true)}>
        <View style={{ flexShrink: 1 }}>
          <AppText variant="screenTitle">{formatCopticDate(day.coptic, lang)}</AppText>
          <AppText>{formatCivilDate(day.date, lang)}</AppText>
        </View>
        <Icon name="expand-more" ink="accent" />
      </Tappable>
      {day.observances
        .filter((observance) => observance !== season)
        .map(({ id, names }) => (
          <AppText key={id} variant="strong" ink="accent">
            {names[lang]}
          </AppText>
        ))}
      <AppText variant="small" ink="secondary">
        {[season?.names[lang], t(`tune.${day.tune}`)].filter(Boolean).join(' · ')}
      </AppText>
      {isPicking && (
        <DatePicker
          date={day.date}
          onClose={() => setPicking(false)}
          onPick={(date) => {
            setPicking(false);
            openDay(date);
          }}
        />
      )}
    </View>
  );
}
