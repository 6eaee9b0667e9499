import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, TOOLBAR_HEIGHT } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { Overlay, type OverlayProps } from './overlay';

const WIDTH = 342;

/** Hangs beneath the toolbar, over an undimmed page. */
export function Popover({ children, ...overlay }: OverlayProps): ReactElement {
  const { colours } = useAppearance();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const marginTop = insets.top + TOOLBAR_HEIGHT;
  const frame = {
    marginTop,
    marginHorizontal: SPACE.small + Math.max(insets.left, insets.right),
    width: Math.min(WIDTH, width - SPACE.large),
    maxHeight: height - marginTop - insets.bottom - SPACE.large,
    backgroundColor: colours.card,
    borderColor: colours.border,
  };
  return (
    <Overlay {...overlay}>
      <View style={[styles.popover, frame]}>{children}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  popover: {
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.popover,
    boxShadow: '0 4px 16px rgba(0,0,0,0.25)',
  },
});
