/** The same in both themes: ink lies on paper, and video on a dark screen. */
export const MEDIA_GROUNDS = { paper: '#ffffff', screen: '#000000' } as const;

export const INKS = {
  black: '#000000',
  blue: '#2563eb',
  red: '#dc2626',
  green: '#16a34a',
  yellow: '#eab308',
  orange: '#ea580c',
  purple: '#9333ea',
  brown: '#92400e',
} as const;
