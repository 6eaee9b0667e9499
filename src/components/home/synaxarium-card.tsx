import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import type { SynaxariumEntry } from '@/types/listing';

export function SynaxariumCard({ entries }: { entries: SynaxariumEntry[] }): ReactElement | null {
  const { t } = useTranslation(['home', 'reader']);
  const { lang } = useAppearance();
  const { openText } = useAppNavigation();
  if (entries.length === 0) return null;
  return (
    <Card title={t('synaxarium')} subtitle={lang === 'ar' ? undefined : t('reader:unreviewed')}>
      {entries.map(({ titles, sectionId }, index) =>
        sectionId ? (
          <Tappable key={index} onPress={() => openText({ sectionId })}>
            <AppText ink="accent" style={{ flex: 1 }}>
              {titles[lang]}
            </AppText>
          </Tappable>
        ) : (
          <AppText key={index}>{titles[lang]}</AppText>
        ),
      )}
    </Card>
  );
}
