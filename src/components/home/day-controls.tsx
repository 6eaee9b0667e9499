import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { addDaysTo, FIRST_DATE, LAST_DATE } from '@/liturgy/calendar/civil-date';
import type { IsoDate } from '@/types/calendar';

export function DayControls({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { openDay } = useAppNavigation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('previousDay')}
        disabled={date === FIRST_DATE}
        onPress={() => openDay(addDaysTo(date, -1))}
      />
      <Tappable onPress={() => openDay()}>
        <AppText variant="strong" ink="accent">
          {t('common:today')}
        </AppText>
      </Tappable>
      <IconButton
        icon="chevron-right"
        label={t('nextDay')}
        disabled={date === LAST_DATE}
        onPress={() => openDay(addDaysTo(date, 1))}
      />
    </>
  );
}
