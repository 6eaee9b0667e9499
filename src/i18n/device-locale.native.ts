import { I18nManager, Platform, Settings } from 'react-native';

export function deviceLocale(): string | undefined {
  return Platform.OS === 'ios'
    ? Settings.get('AppleLanguages')?.[0]
    : (I18nManager.getConstants().localeIdentifier ?? undefined);
}
