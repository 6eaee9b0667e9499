import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { useAppearance } from '@/hooks/use-appearance';

import { DirectedView } from './directed-view';

export type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** Holds the focus while open. Escape, Back and a tap beside its content close it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useAppearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <DirectedView isRtl={isRtl}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        {children}
      </DirectedView>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { ...StyleSheet.absoluteFill, outlineWidth: 0 } });
