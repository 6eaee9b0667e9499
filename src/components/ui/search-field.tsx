import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FONTS, RADIUS, SPACE, TARGET, TYPE } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

import { Icon } from './icon';
import { IconButton } from './icon-button';

type SearchFieldProps = { label: string; value: string; onChange: (value: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colours, isRtl } = useAppearance();
  const input = useRef<TextInput>(null);
  function clear(): void {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={[styles.field, { backgroundColor: colours.card, borderColor: colours.border }]}>
      <Icon name="search" ink="secondary" />
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, { color: colours.text, textAlign: isRtl ? 'right' : 'left' }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} onPress={clear} hasTooltip />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingStart: SPACE.medium,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 4,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.system,
  },
});
