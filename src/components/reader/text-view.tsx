import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useColumnLayout } from '@/hooks/use-column-layout';
import { useDayName } from '@/hooks/use-day-name';
import { useReadingPlace } from '@/hooks/use-reading-place';
import type { Composed } from '@/liturgy/compose/compose';
import type { IsoDate } from '@/types/calendar';
import type { Section } from '@/types/content';

import { ReaderToolbar } from './reader-toolbar';
import { RowView } from './row-view';
import { Unfolding } from './unfolding';

type TextViewProps = {
  text: Composed;
  section: Section;
  date: IsoDate;
  startRowId?: string;
  onShown: () => void;
};

export function TextView({
  text: { rows, next, isCut },
  section,
  date,
  startRowId,
  onShown,
}: TextViewProps): ReactElement {
  const { t } = useTranslation('reader');
  const { lang } = useAppearance();
  const { openText } = useAppNavigation();
  const { height } = useWindowDimensions();
  const layout = useColumnLayout(rows);
  const dayName = useDayName(section, date);
  const { listRef, startIndex, prayerStore, onTopRow, jumpTo } = useReadingPlace({
    rows,
    date,
    layout,
    startRowId,
  });
  return (
    <>
      <ReaderToolbar rows={rows} prayerStore={prayerStore} onJump={jumpTo} />
      <View testID="reader" style={{ flex: 1 }}>
        <LegendList
          ref={listRef}
          data={rows}
          extraData={JSON.stringify([layout, dayName])}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.kind}
          renderItem={({ item }) => (
            <RowView row={item} layout={layout} date={date} dayName={dayName} />
          )}
          estimatedItemSize={160}
          drawDistance={isCut ? 0 : height}
          initialScrollIndex={startIndex}
          onFirstVisibleItemChanged={({ item }) => onTopRow(item)}
          onLoad={onShown}
          recycleItems
          maintainVisibleContentPosition
          style={{ flex: 1 }}
          ListFooterComponent={
            // Tall enough for the last prayer to reach the top.
            <View
              style={{
                minHeight: height,
                width: layout.width,
                alignSelf: 'center',
                paddingTop: SPACE.section,
              }}
            >
              {next?.titles && !isCut && (
                <Card
                  isMinor
                  title={next.titles[lang]}
                  subtitle={t('next')}
                  onPress={() => openText({ sectionId: next.id }, date)}
                />
              )}
            </View>
          }
        />
      </View>
      {!isCut && <Unfolding />}
    </>
  );
}
