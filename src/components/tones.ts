import type { ColorName } from '@/theme/colors';

/** Tinted backgrounds, each with the accent color that is legible on it. */
export const TONES = {
  neutral: { background: 'surfaceMuted', accent: 'textMuted' },
  primary: { background: 'primarySurface', accent: 'primary' },
  danger: { background: 'dangerSurface', accent: 'danger' },
} satisfies Record<string, Record<'background' | 'accent', ColorName>>;

export type Tone = keyof typeof TONES;
