import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectedView } from '@/components/ui/directed-view';
import { COLUMN_GAP, type ColumnLayout } from '@/constants/column-layout';
import { SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-setting';
import type { TextRow } from '@/types/row';

import { TextCell } from './text-cell';

export function TextRowView({ row, layout }: { row: TextRow; layout: ColumnLayout }): ReactElement {
  const { t } = useTranslation('reader');
  const { colours } = useAppearance();
  const copticInLatin = useSetting('copticInLatin');
  const label = [
    row.speaker && t(row.speaker),
    row.speaker && row.silent && t('silent'),
    row.chorus && t('chorus'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View testID="row" style={[styles.row, { borderColor: colours.border }]}>
      {row.voice && <View style={[styles.voice, { backgroundColor: colours[row.voice] }]} />}
      {label !== '' && (
        <AppText variant="small" ink={row.voice ?? 'accent'} style={styles.label}>
          {label}
        </AppText>
      )}
      <DirectedView isRtl={false} style={layout.isStacked ? styles.stacked : styles.columns}>
        {layout.columns.map((column) => (
          <TextCell
            key={column.lang}
            row={row}
            column={column}
            fontSize={layout.fontSize}
            copticInLatin={copticInLatin}
          />
        ))}
      </DirectedView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.small, borderBottomWidth: StyleSheet.hairlineWidth },
  voice: { position: 'absolute', top: 0, bottom: 0, start: -SPACE.small, width: 3 },
  label: { fontWeight: '700' },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  stacked: { gap: SPACE.small },
});
