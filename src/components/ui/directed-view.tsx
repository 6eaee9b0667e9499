import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

type DirectedViewProps = ViewProps & { isRtl: boolean };

/** Sets the direction of what is inside. The web needs the attribute, and phones the style. */
export function DirectedView({ isRtl, style, ...rest }: DirectedViewProps): ReactElement {
  const direction = isRtl ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View {...rest} {...{ dir: direction }} style={[styles.fill, style]} />
  ) : (
    <View {...rest} style={[styles.fill, { direction }, style]} />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 } });
