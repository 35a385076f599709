import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import type { OuterRoutes } from './routes';
import { Workspace } from './Workspace';

const { Navigator, Screen } = createNativeStackNavigator<OuterRoutes>();

export function OuterStack(): ReactNode {
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Workspace" component={Workspace} />
      </Navigator>
    </NavigationContainer>
  );
}
