import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useCatalog } from '@/hooks/use-library';
import { formatReference } from '@/liturgy/format-reference';
import { togglePrayer } from '@/stores/expansion-stores';
import { foldStore } from '@/stores/shell-stores';
import type { HeadingRow } from '@/types/row';

export function HeadingView({ row, dayName }: { row: HeadingRow; dayName?: string }): ReactElement {
  const { t } = useTranslation('reader');
  const { colours, lang } = useAppearance();
  const frame = useRef<View>(null);
  const bible = useCatalog().translations.find(({ id }) => id === row.standInBible)?.name;
  const badge =
    row.unreviewed && t(row.unreviewed === 'text' ? 'unreviewed' : 'unreviewedFormulas');
  const notes = [bible && t('standIn', { bible }), badge].filter(Boolean).join(' · ');
  const subtitle = row.level === 0 ? dayName : row.ref && formatReference(row.ref, lang);
  const words = (
    <View style={styles.words}>
      <AppText variant={row.level === 0 ? 'title' : 'strong'}>{row.titles[lang]}</AppText>
      {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
      {notes !== '' && (
        <AppText variant="caption" ink="secondary">
          {notes}
        </AppText>
      )}
    </View>
  );
  return (
    <View
      ref={frame}
      role="heading"
      accessible={row.level === 0}
      {...{ 'aria-level': Math.min(row.level + 1, 6) }}
      style={styles.heading}
    >
      {row.level === 0 ? (
        words
      ) : (
        <Tappable
          aria-expanded={!row.collapsed}
          onPress={() => {
            frame.current?.measureInWindow((_x, y, _width, height) =>
              foldStore.set({ bottom: y + height }),
            );
            togglePrayer(row);
          }}
          style={[styles.button, { backgroundColor: colours.card, borderColor: colours.border }]}
        >
          {words}
          <Icon name={row.collapsed ? 'expand-more' : 'expand-less'} ink="secondary" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.small, paddingBottom: SPACE.hair },
  words: { flexGrow: 1, flexShrink: 1 },
  button: {
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
