import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { TYPE_SCALE } from './typography';

type NotebookTheme = MD3Theme & { colors: Palette };

/** Sets every Material role, since Paper's own are tinted purple. */
function themeFrom(base: MD3Theme, palette: Palette): NotebookTheme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, onSurface } = palette;
  return {
    ...base,
    fonts: TYPE_SCALE,
    colors: {
      ...base.colors,
      ...palette,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onBackground: onSurface,
      onError: onPrimary,
      onErrorContainer: palette.error,
      inverseSurface: surface,
      inverseOnSurface: onSurface,
      inversePrimary: primary,
      surfaceDisabled: palette.pressed,
      onSurfaceDisabled: `${onSurface}61`,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = themeFrom(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = themeFrom(MD3DarkTheme, DARK_PALETTE);

export function usePalette(): NotebookTheme['colors'] {
  return useTheme<NotebookTheme>().colors;
}
