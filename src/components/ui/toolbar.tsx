import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOOLBAR_HEIGHT } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { sideMenuStore } from '@/stores/shell-stores';

import { IconButton } from './icon-button';

type ToolbarProps = { lead: 'menu' | 'back'; isTinted?: boolean; children?: ReactNode };

export function Toolbar({ lead, isTinted, children }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useAppearance();
  const { goBack } = useAppNavigation();
  return (
    <View style={[styles.bar, isTinted && [styles.raised, { backgroundColor: colours.tint }]]}>
      {lead === 'menu' ? (
        <IconButton icon="menu" label={t('menu')} onPress={() => sideMenuStore.set(true)} />
      ) : (
        <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />
      )}
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.hair,
    zIndex: 1,
  },
  raised: { boxShadow: '0 1px 4px rgba(0,0,0,0.2)' },
  rest: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
