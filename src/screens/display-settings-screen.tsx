import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnOrder } from '@/components/settings/column-order';
import { TextSettings } from '@/components/settings/text-settings';
import { Options } from '@/components/ui/options';
import { Page } from '@/components/ui/page';
import { useBible, useCatalog } from '@/hooks/use-library';
import { changeSettings } from '@/stores/settings-store';

export function DisplaySettingsScreen(): ReactElement {
  const { t } = useTranslation('display');
  const { translations } = useCatalog();
  const bible = useBible();
  return (
    <Page lead="back" title={t('title')}>
      <TextSettings />
      <ColumnOrder />
      <Options
        title={t('bible')}
        values={translations.map(({ id }) => id)}
        chosen={bible}
        labelOf={(value) => translations.find(({ id }) => id === value)?.name ?? value}
        onPick={(bibleTranslationId) => changeSettings({ bibleTranslationId })}
      />
    </Page>
  );
}
