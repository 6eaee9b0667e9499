import { LegendList } from '@legendapp/list/react-native';
import type { RouteProp } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentsRow } from '@/components/library/contents-row';
import { DeadEnd } from '@/components/shell/dead-end';
import { AppText } from '@/components/ui/app-text';
import { SearchField } from '@/components/ui/search-field';
import { Toolbar } from '@/components/ui/toolbar';
import { PAGE_WIDTH, SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useContents } from '@/hooks/use-contents';
import { useCatalog } from '@/hooks/use-library';
import type { StackParams } from '@/types/routes';

export function ContentsScreen({
  route,
}: {
  route: RouteProp<StackParams, 'Contents'>;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { lang } = useAppearance();
  const [query, setQuery] = useState('');
  const entries = useContents(route.params.bookId, query);
  const book = useCatalog().books.find(({ id }) => id === route.params.bookId);
  if (!book) return <DeadEnd />;
  return (
    <>
      <Toolbar lead="back" />
      <View style={styles.page}>
        <View style={styles.header}>
          <AppText role="heading" variant="screenTitle">
            {book.titles[lang]}
          </AppText>
          <SearchField label={t('searchTitles')} value={query} onChange={setQuery} />
          {entries?.length === 0 && <AppText ink="secondary">{t('common:nothingFound')}</AppText>}
        </View>
        <LegendList
          data={entries ?? []}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ContentsRow entry={item} />}
          estimatedItemSize={48}
          recycleItems
          keyboardShouldPersistTaps="handled"
          style={styles.list}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: { padding: SPACE.large, paddingTop: SPACE.hair, gap: SPACE.medium },
  list: { flex: 1 },
});
