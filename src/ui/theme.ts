import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

const light = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  raised: '#F2F2F7',
  fill: '#E4E4EA',
  separator: '#D5D5DB',
  switchTrack: '#8A8A91',
  text: '#111114',
  secondaryText: '#5F5F66',
  accent: '#0A66E0',
  accentText: '#0A5FD0',
  accentTint: '#E1ECFC',
  onAccent: '#FFFFFF',
  danger: '#C8221A',
  dangerFill: '#C8221A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Behind controls that float over a photo. */
  overlay: 'rgba(36, 36, 38, 0.82)',
  onOverlay: '#FFFFFF',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  background: '#000000',
  surface: '#1C1C1E',
  raised: '#0F0F11',
  fill: '#2C2C2E',
  separator: '#38383B',
  switchTrack: '#6A6A70',
  text: '#F5F5F7',
  secondaryText: '#A8A8B0',
  accentText: '#6CB0FF',
  accentTint: '#12294A',
  danger: '#FF7B72',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { s: 8, m: 14, l: 22, capsule: 999 };
export const MIN_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const typeStyles = {
  largeTitle: { fontSize: 28, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17, fontWeight: '400' },
  callout: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  caption: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
} as const;

/** The Viewer is dark whatever the system's scheme. */
export const ForcedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useColorScheme();
  return use(ForcedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
