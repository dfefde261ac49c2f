import type { Colors } from './theme';

/** A button's fill and ink. `overlay` floats over a photo. */
export const tones = {
  accent: { fill: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentTint', ink: 'accentText' },
  neutral: { fill: 'fill', ink: 'text' },
  danger: { fill: 'dangerFill', ink: 'onAccent' },
  overlay: { fill: 'overlay', ink: 'onOverlay' },
  onOverlay: { fill: null, ink: 'onOverlay' },
  plain: { fill: null, ink: 'accentText' },
} satisfies Record<string, { fill: keyof Colors | null; ink: keyof Colors }>;

export type Tone = keyof typeof tones;
