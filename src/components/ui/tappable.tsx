import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, SPACE, TARGET } from '@/constants/theme';

type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A row of content, large enough for a thumb, that shows when it is pressed. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.35 },
});
