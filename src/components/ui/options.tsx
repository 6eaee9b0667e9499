import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Tappable } from './tappable';

type OptionsProps<T> = {
  title: string;
  values: readonly T[];
  /** A list lets several be chosen. */
  chosen: T | T[];
  labelOf: (value: T) => string;
  onPick: (value: T) => void;
};

export function Options<T extends string>({
  title,
  values,
  chosen,
  labelOf,
  onPick,
}: OptionsProps<T>): ReactElement {
  const { colours } = useAppearance();
  const isMultiple = Array.isArray(chosen);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={title} style={styles.group}>
      <AppText variant="small" ink="secondary">
        {title}
      </AppText>
      <View style={styles.options}>
        {values.map((value) => {
          const isChosen = isMultiple ? chosen.includes(value) : chosen === value;
          const look = {
            backgroundColor: isChosen ? colours.selected : colours.card,
            borderColor: isChosen ? colours.accent : colours.border,
          };
          return (
            <Tappable
              key={value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => onPick(value)}
              style={[styles.option, look]}
            >
              <AppText variant="small" style={isChosen && styles.chosen}>
                {labelOf(value)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.hair },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  chosen: { fontWeight: '600' },
});
