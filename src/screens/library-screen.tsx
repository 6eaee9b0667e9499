import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchHits } from '@/components/library/search-hits';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useCatalog } from '@/hooks/use-library';
import { useTextSearch } from '@/hooks/use-text-search';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { lang } = useAppearance();
  const { open } = useAppNavigation();
  const { books } = useCatalog();
  const [query, setQuery] = useState('');
  const search = useTextSearch(query);
  return (
    <Page lead="menu" title={t('common:library')}>
      <SearchField label={t('searchTexts')} value={query} onChange={setQuery} />
      {search ? (
        <SearchHits search={search} />
      ) : (
        books.map(({ id, titles }) => (
          <Card
            key={id}
            title={titles[lang]}
            subtitle={t(`about.${id}`)}
            onPress={() => open('Contents', { bookId: id })}
          />
        ))
      )}
    </Page>
  );
}
