import { hex as getContrastRatio } from 'wcag-contrast';

import { type ColorName, darkColors, lightColors } from './colors';

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const ALL_BACKGROUNDS: ColorName[] = [
  ...NEUTRAL_BACKGROUNDS,
  'primarySurface',
  'urgentSurface',
  'dangerSurface',
];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: ALL_BACKGROUNDS,
  textMuted: ALL_BACKGROUNDS,
  primary: ALL_BACKGROUNDS,
  danger: ALL_BACKGROUNDS,
  urgentText: ALL_BACKGROUNDS,
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onUrgent: ['urgent'],
  onSummary: ['summary'],
  onSummaryMuted: ['summary'],
  urgent: ['summary'],
  onSummaryBar: ['summaryBar'],
  onToast: ['toast'],
  toastAction: ['toast'],
  onViewer: ['viewer'],
};

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor as ColorName, background] as const),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s has a contrast ratio of at least 4.5', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
