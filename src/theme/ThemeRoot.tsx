import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { themeSystemParts } from '../device/systemTheme';
import type { Settings } from '../model/settings';
import { DARK_THEME, LIGHT_THEME } from './themes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

// Icons here only ever decorate a labelled control, so screen readers skip them.
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

interface ThemeRootProps {
  choice: Settings['theme'];
  children: ReactNode;
}

export function ThemeRoot({ choice, children }: ThemeRootProps): ReactNode {
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? DARK_THEME : LIGHT_THEME;
  useEffect(() => themeSystemParts(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
