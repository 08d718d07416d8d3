import type { TextStyle } from 'react-native';

// PostScript names, which equal the file names, so that one value serves both platforms.
const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMIBOLD = 'Inter-SemiBold';
const DISPLAY = 'Outfit-SemiBold';

export const typography = {
  countdownLarge: { fontFamily: DISPLAY, fontSize: 46, lineHeight: 50 },
  total: { fontFamily: DISPLAY, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  display: { fontFamily: DISPLAY, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY, fontSize: 24, lineHeight: 29 },
  countdown: { fontFamily: DISPLAY, fontSize: 21, lineHeight: 23 },
  title: { fontFamily: DISPLAY, fontSize: 19, lineHeight: 24 },
  countdownWord: { fontFamily: DISPLAY, fontSize: 15, lineHeight: 16 },
  cardTitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  // A line height on a single-line iOS TextInput shifts its text down.
  input: { fontFamily: REGULAR, fontSize: 16 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  countdownUnit: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Display text is already large, so the system text size scales it less. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontFamily === DISPLAY ? 1.5 : 2;
}
