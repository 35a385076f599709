export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  error: string;
  errorContainer: string;
  outline: string;
  outlineVariant: string;
  backdrop: string;
  /** Laid over a control while it is held down. */
  pressed: string;
  warning: string;
  warningContainer: string;
  success: string;
  successContainer: string;
  match: string;
  currentMatch: string;
}

export const LIGHT_PALETTE: Palette = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  onSurface: '#1a1a1a',
  onSurfaceVariant: '#666666',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  primaryContainer: '#eff6ff',
  onPrimaryContainer: '#2563eb',
  error: '#b91c1c',
  errorContainer: '#fef2f2',
  outline: '#6b7280',
  outlineVariant: '#e5e7eb',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  pressed: 'rgba(26, 26, 26, 0.1)',
  warning: '#92400e',
  warningContainer: '#fef3c7',
  success: '#166534',
  successContainer: '#dcfce7',
  match: '#fde68a',
  currentMatch: '#fb923c',
};

export const DARK_PALETTE: Palette = {
  background: '#111827',
  surface: '#1f2937',
  surfaceVariant: '#111827',
  onSurface: '#f9fafb',
  onSurfaceVariant: '#9ca3af',
  primary: '#60a5fa',
  onPrimary: '#111827',
  primaryContainer: '#1e3a5f',
  onPrimaryContainer: '#93c5fd',
  error: '#f87171',
  errorContainer: '#451a1a',
  outline: '#9ca3af',
  outlineVariant: '#374151',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  pressed: 'rgba(249, 250, 251, 0.12)',
  warning: '#fbbf24',
  warningContainer: '#422006',
  success: '#86efac',
  successContainer: '#14532d',
  match: '#78350f',
  currentMatch: '#c2410c',
};

/** Each shows as a dot on both palettes' surfaces. */
export const FOLDER_COLOURS = {
  blue: '#3b82f6',
  teal: '#0d9488',
  green: '#16a34a',
  amber: '#d97706',
  red: '#ef4444',
  pink: '#ec4899',
  purple: '#a855f7',
  grey: '#6b7280',
} as const;

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 3px 8px rgba(0, 0, 0, 0.22)',
} as const;
