import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { foldStore } from '@/stores/shell-stores';

const SLIDE = 240;

/**
 * Animates a prayer's opening or closing: a veil slides off whatever now follows its heading.
 * The list recycles its rows, so they cannot animate their own height.
 */
export function Unfolding(): ReactElement {
  const { colours } = useAppearance();
  const inset = useSafeAreaInsets().top;
  const start = useSharedValue(0);
  const progress = useSharedValue(1);
  useEffect(
    () =>
      foldStore.subscribe(() => {
        start.set(foldStore.get().bottom - inset);
        progress.set(0);
        progress.set(withTiming(1, { duration: MOTION_MS }));
      }),
    [inset, progress, start],
  );
  const veil = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    top: start.get() + progress.get() * SLIDE,
  }));
  return <Animated.View style={[styles.veil, { backgroundColor: colours.page }, veil]} />;
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
