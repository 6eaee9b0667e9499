import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { TextSettings } from '@/components/settings/text-settings';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Popover } from '@/components/ui/popover';
import { Toolbar } from '@/components/ui/toolbar';
import { SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { useStore } from '@/hooks/use-store';
import type { Store } from '@/stores/create-store';
import type { HeadingRow, Row } from '@/types/row';

import { Outline } from './outline';

type ReaderToolbarProps = {
  rows: Row[];
  prayerStore: Store<HeadingRow | null>;
  onJump: (heading: HeadingRow) => void;
};

export function ReaderToolbar({ rows, prayerStore, onJump }: ReaderToolbarProps): ReactElement {
  const { t } = useTranslation('reader');
  const { lang } = useAppearance();
  const prayer = useStore(prayerStore);
  const [popover, setPopover] = useState<'outline' | 'textSettings' | null>(null);
  const close = (): void => setPopover(null);
  return (
    <Toolbar lead="back" isTinted={prayer !== null}>
      <AppText variant="strong" numberOfLines={1} style={styles.fill}>
        {prayer?.titles[lang]}
      </AppText>
      <IconButton
        icon="format-list-bulleted"
        label={t('outline')}
        onPress={() => setPopover('outline')}
      />
      <IconButton
        icon="format-size"
        label={t('textSettings')}
        onPress={() => setPopover('textSettings')}
      />
      {popover && (
        <Popover label={t(popover)} onClose={close}>
          {popover === 'outline' ? (
            <Outline
              rows={rows}
              currentId={prayer?.id}
              onPick={(heading) => {
                close();
                onJump(heading);
              }}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.popover}>
              <TextSettings />
            </ScrollView>
          )}
        </Popover>
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, popover: { padding: SPACE.medium } });
