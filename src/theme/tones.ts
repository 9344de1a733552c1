import type {ColorName} from './colors';

/** A soft fill with its matching text colour. Each Tone is also a TextTone. */
export type Tone =
  'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'error';

export const toneFillClasses: Record<Tone, string> = {
  neutral: 'bg-muted',
  accent: 'bg-accent-soft',
  info: 'bg-info-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  error: 'bg-error-soft',
};

export const textToneColors = {
  primary: 'primary',
  secondary: 'secondary',
  onInverse: 'on-inverse',
  onAccent: 'on-accent',
  onOwn: 'on-own',
  neutral: 'secondary',
  accent: 'on-accent-soft',
  info: 'info',
  success: 'success',
  warning: 'warning',
  error: 'error',
} satisfies Record<string, ColorName>;

export type TextTone = keyof typeof textToneColors;
