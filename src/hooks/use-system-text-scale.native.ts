import { useWindowDimensions } from 'react-native';

/** Beyond this, the toolbar's titles would not fit a phone. */
const LARGEST = 2;

export function useSystemTextScale(): number {
  return Math.min(LARGEST, useWindowDimensions().fontScale);
}
