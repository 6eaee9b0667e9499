import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import type { Ink } from '@/constants/palettes';
import { FONTS, TYPE, type TypeVariant } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

type AppTextProps = TextProps & { variant?: TypeVariant; ink?: Ink | 'onAccent' };

export function AppText({
  variant = 'body',
  ink = 'text',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { colours, isRtl, textScale } = useAppearance();
  const { fontSize, lineHeight, fontWeight } = TYPE[variant];
  const own = {
    color: colours[ink],
    fontFamily: FONTS.system,
    fontWeight,
    fontSize: fontSize * textScale,
    lineHeight: lineHeight * textScale * (isRtl ? 1.2 : 1),
    // Phones mirror "left" themselves.
    textAlign: isRtl && Platform.OS === 'web' ? ('right' as const) : ('left' as const),
  };
  return <Text allowFontScaling={false} style={[own, style]} {...rest} />;
}
