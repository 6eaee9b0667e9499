import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import type { ColumnLayout } from '@/constants/column-layout';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import type { IsoDate } from '@/types/calendar';
import { isTextRow, type LinkRow, type Row, type RubricRow } from '@/types/row';

import { HeadingView } from './heading-view';
import { TextRowView } from './text-row-view';

type RowViewProps = { row: Row; layout: ColumnLayout; date: IsoDate; dayName?: string };

export function RowView({ row, layout, date, dayName }: RowViewProps): ReactElement {
  return (
    <View style={[styles.row, { width: layout.width }]}>
      {isTextRow(row) && <TextRowView row={row} layout={layout} />}
      {row.kind === 'heading' && <HeadingView row={row} dayName={dayName} />}
      {row.kind === 'rubric' && <Rubric row={row} fontSize={layout.fontSize} />}
      {row.kind === 'link' && <LinkChip row={row} date={date} />}
    </View>
  );
}

function Rubric({ row, fontSize }: { row: RubricRow; fontSize: number }): ReactElement {
  const { t } = useTranslation('reader');
  const { lang } = useAppearance();
  return (
    <View style={styles.rubric}>
      <AppText
        ink="secondary"
        style={{ fontStyle: 'italic', fontSize, lineHeight: fontSize * 1.5 }}
      >
        {row.titles[lang]}
      </AppText>
      {row.machineTranslated && lang !== 'de' && (
        <AppText variant="caption" ink="secondary">
          {t('unreviewed')}
        </AppText>
      )}
    </View>
  );
}

function LinkChip({ row, date }: { row: LinkRow; date: IsoDate }): ReactElement {
  const { colours, lang } = useAppearance();
  const { openText } = useAppNavigation();
  return (
    <Tappable
      onPress={() => openText(row.place, date)}
      style={[styles.chip, { borderColor: colours.accent }]}
    >
      <AppText ink="accent" style={styles.chipTitle}>
        {row.titles[lang]}
      </AppText>
      <Icon name="arrow-forward" ink="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center' },
  rubric: { paddingVertical: SPACE.small },
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: SPACE.hair,
    paddingHorizontal: SPACE.large,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  chipTitle: { flexShrink: 1 },
});
