import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { DIRECTIONAL_ICONS, glyphOf, ICON_FONT, type IconName } from '@/constants/icons';
import type { Ink } from '@/constants/palettes';
import { useAppearance } from '@/hooks/use-appearance';

type IconProps = { name: IconName; ink?: Ink };

export function Icon({ name, ink = 'text' }: IconProps): ReactElement {
  const { colours, isRtl } = useAppearance();
  const mirror = isRtl && DIRECTIONAL_ICONS.includes(name) && styles.mirrored;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, mirror, { color: colours[ink] }]}
    >
      {glyphOf(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT, fontSize: 24, lineHeight: 24, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
