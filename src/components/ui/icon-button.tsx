import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  hasTooltip?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  hasTooltip,
}: IconButtonProps): ReactElement {
  const { colours } = useAppearance();
  const [isPointedAt, setPointedAt] = useState(false);
  const [show, hide] = [(): void => setPointedAt(true), (): void => setPointedAt(false)];
  const tooltip = hasTooltip && {
    onHoverIn: show,
    onFocus: show,
    onLongPress: show,
    onHoverOut: hide,
    onBlur: hide,
    onPressOut: hide,
  };
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
      {...tooltip}
    >
      <Icon name={icon} />
      {isPointedAt && (
        <View style={styles.tooltipPlace}>
          <AppText
            role="tooltip"
            variant="caption"
            ink="onAccent"
            style={[styles.tooltip, { backgroundColor: colours.text }]}
          >
            {label}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  tooltipPlace: {
    position: 'absolute',
    end: TARGET,
    width: 160,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  tooltip: { padding: SPACE.hair, borderRadius: RADIUS.cell },
});
