import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import type { ContentsEntry } from '@/hooks/use-contents';
import { setContentsNodeOpen } from '@/stores/expansion-stores';

export function ContentsRow({ entry }: { entry: ContentsEntry }): ReactElement {
  const { t } = useTranslation('library');
  const { colours, lang } = useAppearance();
  const { openText } = useAppNavigation();
  const { id, depth, titles, parentTitles, hasChildren, folder, isOpen, isMatch, place } = entry;
  const toggle = (): void => setContentsNodeOpen(id, !isOpen);
  const indent = SPACE.large * (isMatch ? 1 : depth + 1);
  return (
    <View
      style={[
        styles.row,
        { paddingStart: indent, backgroundColor: colours.card, borderColor: colours.border },
      ]}
    >
      <Tappable style={styles.title} onPress={folder && !isMatch ? toggle : () => openText(place)}>
        <View style={styles.title}>
          <AppText style={depth === 0 && hasChildren && styles.bold}>{titles[lang]}</AppText>
          {isMatch && (
            <AppText variant="caption" ink="secondary">
              {parentTitles?.[lang]}
            </AppText>
          )}
        </View>
      </Tappable>
      {hasChildren && !isMatch && (
        <Tappable
          aria-label={t('partsOf', { title: titles[lang] })}
          aria-expanded={isOpen}
          onPress={toggle}
        >
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} ink="secondary" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  title: { flex: 1, paddingVertical: SPACE.hair },
  bold: { fontWeight: '700' },
});
