import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** A screen that keeps its scroll position while covered, but takes no focus or touch. */
export function Layer({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && COVERED]}>
      {children}
    </View>
  );
}

const COVERED = (
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' }
) as ViewStyle;
