import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { COMPACT_WIDTH, MINIMAL_WIDTH } from './metrics';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** The window width divided by the system text scale: how much room the window has for text. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow phone, or when large text leaves as little room as on one. */
export function useIsCompact(): boolean {
  return useTextWidth() < COMPACT_WIDTH;
}

/** True when large text leaves so little room that decoration gives way to it. */
export function useIsMinimalLayout(): boolean {
  return useTextWidth() < MINIMAL_WIDTH;
}

/** Builds both themes' style sheets once, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
