import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { mapValues } from 'es-toolkit/object';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

type TypeScale = MD3Theme['fonts'];

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

// Each weight is a family of its own, so `fontWeight` stays at 400: more would embolden it a second time.
export const INTER = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '400' },
  semiBold: { fontFamily: 'Inter_600SemiBold', fontWeight: '400' },
} as const;

const VARIANTS: Partial<Record<keyof TypeScale, object>> = {
  headlineSmall: { ...INTER.semiBold, fontSize: 20, lineHeight: 28 },
  titleLarge: INTER.semiBold,
  titleMedium: INTER.semiBold,
  titleSmall: INTER.medium,
  labelLarge: INTER.medium,
  labelMedium: INTER.semiBold,
  labelSmall: INTER.medium,
};

export const TYPE_SCALE = mapValues(MD3LightTheme.fonts, (font, variant) => ({
  ...font,
  ...INTER.regular,
  letterSpacing: 0,
  // Paper would impose the app's direction, which moves the punctuation of Arabic or Hebrew to the wrong end.
  writingDirection: 'auto',
  ...VARIANTS[variant],
})) as TypeScale;
