import type { ColorName } from '@/theme';

export const TONES = {
  accent: { background: 'accent', foreground: 'onAccent' },
  neutral: { background: 'fill', foreground: 'textSecondary' },
  success: { background: 'successTint', foreground: 'successText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  error: { background: 'errorTint', foreground: 'errorText' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
