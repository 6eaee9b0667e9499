import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Options } from '@/components/ui/options';
import { Overlay } from '@/components/ui/overlay';
import { Tappable } from '@/components/ui/tappable';
import { MOTION_MS, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { UI_LANG_NAMES } from '@/i18n/language-names';
import { changeSettings } from '@/stores/settings-store';
import { sideMenuStore } from '@/stores/shell-stores';
import { UI_LANGS } from '@/types/language';

const WIDTH = 300;

export function SideMenu(): ReactElement {
  const { t } = useTranslation();
  const { colours, lang, isRtl } = useAppearance();
  const { open, openDay, openTab } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const hidden = useSharedValue(WIDTH);
  useEffect(() => hidden.set(withTiming(0, { duration: MOTION_MS })), [hidden]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: hidden.get() * (isRtl ? 1 : -1) }],
  }));
  const close = (): void => sideMenuStore.set(false);
  const entries = [
    { name: 'today', icon: 'today', go: (): void => openDay() },
    { name: 'library', icon: 'menu-book', go: (): void => openTab('Library') },
    { name: 'settings', icon: 'settings', go: (): void => open('DisplaySettings') },
  ] as const;
  return (
    <Overlay label={t('menu')} onClose={close}>
      <Animated.View
        style={[
          styles.menu,
          { backgroundColor: colours.card, paddingTop: insets.top, paddingBottom: insets.bottom },
          slide,
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title">{t('appName')}</AppText>
          <View style={styles.entries}>
            {entries.map(({ name, icon, go }) => (
              <Tappable
                key={name}
                style={styles.entry}
                onPress={() => {
                  close();
                  go();
                }}
              >
                <Icon name={icon} ink="accent" />
                <AppText variant="strong">{t(name)}</AppText>
              </Tappable>
            ))}
          </View>
          <Options
            title={t('appLanguage')}
            values={UI_LANGS}
            chosen={lang}
            labelOf={(value) => UI_LANG_NAMES[value]}
            onPick={(uiLang) => changeSettings({ uiLang })}
          />
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, width: WIDTH, boxShadow: '0 0 32px rgba(0,0,0,0.4)' },
  content: { flexGrow: 1, padding: SPACE.large, gap: SPACE.large },
  entries: { flexGrow: 1, gap: SPACE.hair },
  entry: { gap: SPACE.large },
});
