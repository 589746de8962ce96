import type { SessionType } from '@/domain/workouts/types';

export const colors = {
  background: '#060709',
  surface: '#111318',
  raised: '#1A1D24',
  border: '#262A33',
  strongBorder: '#3A404D',
  bar: '#353B48',
  text: '#F4F6F8',
  secondary: '#B9C0CC',
  muted: '#8A93A3',
  accent: '#C8FF3D',
  onAccent: '#0A0F00',
  danger: '#FF6B5E',
  warning: '#FFB224',
  info: '#3DE1FF',
} as const;

export const sessionColors: Record<SessionType, string> = {
  easy: colors.info,
  long: '#B794FF',
  tempo: colors.warning,
  intervals: '#FF5CA8',
  race: colors.accent,
  rest: colors.secondary,
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { md: 12, control: 16, card: 20, sheet: 28, full: 999 } as const;
export const iconSizes = { sm: 16, md: 20, lg: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const MOTION_DURATION_MS = 220;

/** `hexColor` must have the form `#RRGGBB`. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaHex = Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');
  return `${hexColor}${alphaHex}`;
}

/** Returns a `boxShadow` value. */
export function createGlow(hexColor: string, blurRadius = 16, alpha = 0.45): string {
  return `0 0 ${blurRadius}px ${withAlpha(hexColor, alpha)}`;
}
