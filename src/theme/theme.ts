import { createContext, use } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './tokens';

const LARGE_FONT_SCALE = 1.35;
const NARROW_WINDOW_WIDTH = 360;

/** App provides the user's scheme; a screen that is always dark provides 'dark'. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Whether the system's text size calls for stacking what otherwise sits side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns a hook that gives the styles for the current color scheme. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(getStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getSchemeStyles = (scheme: ColorScheme) =>
    (stylesByScheme[scheme] ??= StyleSheet.create(getStyles(COLORS[scheme])));
  return function useStyles() {
    return getSchemeStyles(useScheme());
  };
}

/** Whether the window is as narrow as the smallest phones. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
