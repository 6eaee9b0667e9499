import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { IconButton } from './icon-button';

type StepperProps = {
  lessLabel: string;
  moreLabel: string;
  canLess: boolean;
  canMore: boolean;
  onStep: (step: number) => void;
};

export function Stepper({
  lessLabel,
  moreLabel,
  canLess,
  canMore,
  onStep,
}: StepperProps): ReactElement {
  const { colours } = useAppearance();
  return (
    <View style={[styles.pair, { borderColor: colours.border, backgroundColor: colours.card }]}>
      <IconButton icon="remove" label={lessLabel} disabled={!canLess} onPress={() => onStep(-1)} />
      <View style={[styles.joint, { backgroundColor: colours.border }]} />
      <IconButton icon="add" label={moreLabel} disabled={!canMore} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.popover },
  joint: { width: 1 },
});
