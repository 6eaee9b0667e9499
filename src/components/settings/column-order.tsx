import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useSetting } from '@/hooks/use-setting';
import { moveTextLang } from '@/stores/settings-store';

export function ColumnOrder(): ReactElement {
  const { t } = useTranslation(['common', 'display']);
  const langs = useSetting('textLangs');
  return (
    <View>
      <AppText variant="small" ink="secondary">
        {t('display:order')}
      </AppText>
      {langs.map((lang, index) => (
        <View key={lang} style={styles.row}>
          <AppText style={styles.name}>{t(lang)}</AppText>
          <IconButton
            icon="arrow-upward"
            label={t('moveUp', { name: t(lang) })}
            disabled={index === 0}
            onPress={() => moveTextLang(index, index - 1)}
          />
          <IconButton
            icon="arrow-downward"
            label={t('moveDown', { name: t(lang) })}
            disabled={index === langs.length - 1}
            onPress={() => moveTextLang(index, index + 1)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
