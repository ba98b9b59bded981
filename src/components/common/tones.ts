import type { ColorToken } from '@/theme/colors';

export type Tone = 'accent' | 'neutral' | 'warning' | 'destructive';

/** A tinted surface and the content color that is legible on it. */
export const TONES: Record<Tone, { surfaceClass: string; color: ColorToken }> = {
  accent: { surfaceClass: 'bg-accent-subtle', color: 'accent' },
  neutral: { surfaceClass: 'bg-control', color: 'muted' },
  warning: { surfaceClass: 'bg-warning-subtle', color: 'warning' },
  destructive: { surfaceClass: 'bg-destructive-subtle', color: 'destructive' },
};
