export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Tone = 'primary' | 'neutral' | 'overdue' | 'due_soon' | 'ok';

/** `text` meets WCAG AA on `tint` and on the surface. `bar` is for graphics only. */
export interface ToneColors {
  text: string;
  tint: string;
  bar: string;
}

export interface Colors {
  background: string;
  surface: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  danger: string;
  onDanger: string;
  switchTrack: string;
  backdrop: string;
  cardShadow: string;
  floatingShadow: string;
  headerGradient: readonly [string, string];
  signInGradient: readonly [string, string, string];
  tones: Record<Tone, ToneColors>;
}

/** Colors on a gradient header, which is dark in both themes. */
export const headerColors = {
  text: '#FFFFFF',
  textSecondary: '#F0F9FF',
  tile: 'rgba(2, 36, 79, 0.28)',
  buttonText: '#023E8A',
} as const;

/** Backgrounds for a white icon that tell bikes apart. */
export const avatarColors = ['#0077B6', '#C2410C', '#6D28D9', '#0F766E', '#BE185D'] as const;

export const lightColors: Colors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1F2937',
  textSecondary: '#5B6472',
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  switchTrack: '#8A94A3',
  backdrop: 'rgba(11, 18, 32, 0.55)',
  cardShadow: '0 2px 8px rgba(15, 23, 42, 0.08)',
  floatingShadow: '0 6px 16px rgba(2, 62, 138, 0.3)',
  headerGradient: ['#0077B6', '#023E8A'],
  signInGradient: ['#00B4D8', '#0077B6', '#023E8A'],
  tones: {
    primary: { text: '#005F94', tint: '#E3F2FD', bar: '#0077B6' },
    neutral: { text: '#5B6472', tint: '#F1F5F9', bar: '#8A94A3' },
    overdue: { text: '#B91C1C', tint: '#FEE2E2', bar: '#EF4444' },
    due_soon: { text: '#92400E', tint: '#FEF3C7', bar: '#F59E0B' },
    ok: { text: '#047857', tint: '#D1FAE5', bar: '#10B981' },
  },
};

export const darkColors: Colors = {
  background: '#0B1220',
  surface: '#162033',
  border: '#27344A',
  text: '#F1F5F9',
  textSecondary: '#9CA9BC',
  primary: '#4CC3F0',
  onPrimary: '#06233A',
  danger: '#FCA5A5',
  onDanger: '#431A1F',
  switchTrack: '#5B6B85',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.45)',
  headerGradient: ['#04507F', '#02244F'],
  signInGradient: ['#056A94', '#04507F', '#02244F'],
  tones: {
    primary: { text: '#7DD3F7', tint: '#12324A', bar: '#4CC3F0' },
    neutral: { text: '#9CA9BC', tint: '#1F2B42', bar: '#5B6B85' },
    overdue: { text: '#FCA5A5', tint: '#431A1F', bar: '#EF4444' },
    due_soon: { text: '#FCD34D', tint: '#3D2F10', bar: '#F59E0B' },
    ok: { text: '#6EE7B7', tint: '#0F3A2E', bar: '#10B981' },
  },
};
