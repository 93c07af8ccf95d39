import type { ColorName } from './theme';

/** Pairs of colors that have a contrast of at least 4.5. */
export const tones = {
  primary: { background: 'primaryMuted', foreground: 'primary' },
  positive: { background: 'positiveMuted', foreground: 'positive' },
  negative: { background: 'negativeMuted', foreground: 'negative' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  info: { background: 'infoMuted', foreground: 'info' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'accent', foreground: 'onAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
