import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SCRIPT_METRICS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useCatalog } from '@/hooks/use-library';
import type { TextSearch } from '@/hooks/use-text-search';
import { formatReference } from '@/liturgy/format-reference';
import { findMatch } from '@/liturgy/search-key';
import type { Cells } from '@/types/language';

const CONTEXT_WORDS = 9;
const FIRST_SCREEN_HITS = 6;

export function SearchHits({
  search: { query, hits, isCut },
}: {
  search: TextSearch;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { lang } = useAppearance();
  const { books } = useCatalog();
  const { openText } = useAppNavigation();
  // The hits below the first screen are drawn later, and typing can interrupt that.
  const isSettled = useDeferredValue(hits, []) === hits;
  return (
    <>
      {(isSettled ? hits : hits.slice(0, FIRST_SCREEN_HITS)).map(
        ({ bookId, path, ref, cells, place }) => (
          <Card
            key={place.rowId}
            isMinor
            title={path.map((titles) => titles[lang]).join(' · ')}
            subtitle={
              ref ? formatReference(ref, lang) : books.find(({ id }) => id === bookId)?.titles[lang]
            }
            onPress={() => openText(place)}
          >
            <Excerpt cells={cells} query={query} />
          </Card>
        ),
      )}
      {hits.length === 0 && <AppText ink="secondary">{t('common:nothingFound')}</AppText>}
      {isCut && <AppText ink="secondary">{t('firstHits')}</AppText>}
    </>
  );
}

function Excerpt({ cells, query }: { cells: Cells; query: string }): ReactElement {
  const { colours } = useAppearance();
  const columns = (['de', 'ar', 'cop', 'copTranslit'] as const)
    .filter((column) => cells[column])
    .map((column) => ({ column, text: (cells[column] ?? '').replace(/\{.*?\}/g, '…') }))
    .map((cell) => ({ ...cell, match: findMatch(cell.text, query) }));
  const {
    column = 'de',
    text = '',
    match,
  } = columns.find((cell) => cell.match) ?? columns[0] ?? {};
  const { start = 0, end = 0 } = match ?? {};
  const { fontFamily } = SCRIPT_METRICS[column === 'copTranslit' ? 'de' : column];
  return (
    <AppText style={{ fontFamily, lineHeight: 26 }}>
      {text.slice(0, start).split(/\s/).slice(-CONTEXT_WORDS).join(' ')}
      <Text style={{ backgroundColor: colours.tint }}>{text.slice(start, end)}</Text>
      {text.slice(end).split(/\s/).slice(0, CONTEXT_WORDS).join(' ')}
    </AppText>
  );
}
