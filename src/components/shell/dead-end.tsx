import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** For an address that names no text, or a date that the calendar does not have. */
export function DeadEnd({ cause = 'notFound' }: { cause?: 'notFound' | 'badDate' }): ReactElement {
  const { t } = useTranslation();
  const { openDay, openTab } = useAppNavigation();
  return (
    <Page lead="back" title={t(cause)}>
      <AppText>{t(`${cause}Hint`)}</AppText>
      <Card isMinor title={t('today')} onPress={() => openDay()} />
      <Card isMinor title={t('toLibrary')} onPress={() => openTab('Library')} />
    </Page>
  );
}
