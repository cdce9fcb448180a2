import type {ColorName} from './theme';

/** Red means recording or destroying; amber means an important moment or a warning. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: {foreground: 'textSecondary', background: 'surfaceRaised'},
  accent: {foreground: 'accentText', background: 'accentTint'},
  success: {foreground: 'successText', background: 'successTint'},
  warning: {foreground: 'warningText', background: 'warningTint'},
  danger: {foreground: 'dangerText', background: 'dangerTint'},
};
