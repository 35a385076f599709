import { Appearance } from 'react-native';
import type { ThemeSystemParts } from './contract';

export const themeSystemParts: ThemeSystemParts = (choice) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
