import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Options } from '@/components/ui/options';
import { Stepper } from '@/components/ui/stepper';
import { Tappable } from '@/components/ui/tappable';
import { SPACE } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import {
  changeSettings,
  settingsStore,
  stepFontScale,
  toggleTextLang,
} from '@/stores/settings-store';
import { TEXT_LANGS } from '@/types/language';
import { DARK_MODES, DEFAULT_SETTINGS, FONT_SCALE, SCHEMES } from '@/types/settings';

/** What both the Reader's toolbar and the Display page offer. */
export function TextSettings(): ReactElement {
  const { t } = useTranslation(['display', 'common']);
  const { fontScale, scheme, dark, textLangs, copticInLatin } = useStore(settingsStore);
  return (
    <View style={styles.settings}>
      <View style={styles.size}>
        <AppText variant="strong" style={styles.label}>
          {t('textSize')}
        </AppText>
        <Tappable onPress={() => changeSettings({ fontScale: DEFAULT_SETTINGS.fontScale })}>
          <AppText variant="small" ink="accent">
            {t('reset')}
          </AppText>
        </Tappable>
        <Stepper
          lessLabel={t('smaller')}
          moreLabel={t('larger')}
          canLess={fontScale > FONT_SCALE.min}
          canMore={fontScale < FONT_SCALE.max}
          onStep={stepFontScale}
        />
      </View>
      <Options
        title={t('scheme')}
        values={SCHEMES}
        chosen={scheme}
        labelOf={(value) => t(value)}
        onPick={(value) => changeSettings({ scheme: value })}
      />
      <Options
        title={t('mode')}
        values={DARK_MODES}
        chosen={dark}
        labelOf={(value) => t(value)}
        onPick={(value) => changeSettings({ dark: value })}
      />
      <Options
        title={t('languages')}
        values={TEXT_LANGS}
        chosen={textLangs}
        labelOf={(value) => t(`common:${value}`)}
        onPick={toggleTextLang}
      />
      <Tappable
        role="switch"
        aria-checked={copticInLatin}
        onPress={() => changeSettings({ copticInLatin: !copticInLatin })}
      >
        <Icon name={copticInLatin ? 'check-box' : 'check-box-outline-blank'} ink="accent" />
        <AppText style={styles.label}>{t('copticInLatin')}</AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: SPACE.medium },
  size: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  label: { flex: 1 },
});
