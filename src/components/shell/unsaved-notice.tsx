import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { useStore } from '@/hooks/use-store';
import { unsavedStores } from '@/stores/persisted-store';

export function UnsavedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unsaved = useStore(unsavedStores);
  if (unsaved.length === 0) return null;
  return (
    <Card
      isMinor
      title={t('notSaved')}
      subtitle={t('retry')}
      onPress={() => unsaved.forEach((store) => void store.save())}
    />
  );
}
