import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { DirectedView } from '@/components/ui/directed-view';
import { paletteOf } from '@/constants/palettes';
import { AppearanceContext } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-setting';
import { useSystemTextScale } from '@/hooks/use-system-text-scale';
import { i18n } from '@/i18n/i18n';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const lang = useSetting('uiLang');
  const dark = useSetting('dark');
  const system = useColorScheme();
  const colours = paletteOf(useSetting('scheme'), (dark === 'system' ? system : dark) === 'dark');
  const textScale = useSystemTextScale();
  const isRtl = lang === 'ar';
  useLayoutEffect(() => void i18n.changeLanguage(lang), [lang]);
  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={{ colours, lang, isRtl, textScale }}>
        <StatusBar style={colours.isDark ? 'light' : 'dark'} />
        <DirectedView isRtl={isRtl} {...{ lang }} style={{ backgroundColor: colours.page }}>
          {children}
        </DirectedView>
      </AppearanceContext>
    </I18nextProvider>
  );
}
