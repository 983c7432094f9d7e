import { useWindowDimensions } from 'react-native';

const maxRegularFontScale = 1.3;

/** Reports whether the phone's text size calls for fewer columns and less decoration. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > maxRegularFontScale;
}
