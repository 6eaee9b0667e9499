import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

type CardProps = {
  title: string;
  subtitle?: string;
  isMinor?: boolean;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
};

export function Card({
  title,
  subtitle,
  isMinor,
  onPress,
  testID,
  children,
}: CardProps): ReactElement {
  const { colours } = useAppearance();
  const style = [styles.card, { backgroundColor: colours.card, borderColor: colours.border }];
  const words = (
    <View style={styles.words}>
      <AppText variant={isMinor ? 'strong' : 'cardTitle'}>{title}</AppText>
      {subtitle ? (
        <AppText variant="small" ink="secondary">
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  );
  if (!onPress)
    return (
      <View testID={testID} style={style}>
        {words}
      </View>
    );
  return (
    <Tappable testID={testID} onPress={onPress} style={style}>
      {words}
      <Icon name="chevron-right" ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 1px 2px rgba(0,0,0,0.08)',
  },
  words: { flex: 1, gap: SPACE.hair },
});
