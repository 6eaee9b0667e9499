import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

export const ICON_FONT = 'MaterialIcons';

export type IconName = keyof typeof glyphs;

/** These point the other way in a right-to-left interface. */
export const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'format-list-bulleted',
];

export function glyphOf(name: IconName): string {
  return String.fromCodePoint(glyphs[name]);
}
