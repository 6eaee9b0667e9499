import type { RouteProp } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DayControls } from '@/components/home/day-controls';
import { DayHeader } from '@/components/home/day-header';
import { OfficeCards } from '@/components/home/office-cards';
import { ContinueCard, NowCards } from '@/components/home/shortcuts';
import { SynaxariumCard } from '@/components/home/synaxarium-card';
import { DeadEnd } from '@/components/shell/dead-end';
import { AppText } from '@/components/ui/app-text';
import { Page } from '@/components/ui/page';
import { useAppearance } from '@/hooks/use-appearance';
import { useDaySummary, useNow } from '@/hooks/use-day';
import { useCatalog } from '@/hooks/use-library';
import { isSupportedDate } from '@/liturgy/calendar/civil-date';
import { pickedDayStore } from '@/stores/shell-stores';
import type { TabParams } from '@/types/routes';

export function TodayScreen({
  route,
}: {
  route: RouteProp<TabParams, 'Today'>;
}): ReactElement | null {
  const { t } = useTranslation('home');
  const { lang } = useAppearance();
  const now = useNow();
  const picked = route.params?.date;
  const date = picked ?? now.date;
  const summary = useDaySummary(date);
  const lacking = useCatalog()
    .sources.filter(({ included }) => !included)
    .map(({ gives }) => gives[lang]);
  useEffect(() => pickedDayStore.set(picked && isSupportedDate(picked) ? picked : null), [picked]);

  if (!isSupportedDate(date)) return <DeadEnd cause="badDate" />;
  if (!summary) return null;
  return (
    <Page lead="menu" actions={<DayControls date={date} />}>
      <DayHeader day={summary.day} isEve={!picked && now.isEve} />
      <ContinueCard />
      <OfficeCards summary={summary} />
      <SynaxariumCard entries={summary.synaxarium} />
      {!picked && <NowCards now={now} />}
      {lacking.length > 0 && (
        <AppText variant="caption" ink="secondary">
          {t('lacking', { texts: lacking.join(' · ') })}
        </AppText>
      )}
    </Page>
  );
}
