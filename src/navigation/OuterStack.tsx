import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { onDemand } from '../components/onDemand';
import { loadCanvasEngine } from '../device/canvasEngine';
import { useMotionMs } from '../theme/motion';
import { CoveringFrame } from './CoveringFrame';
import type { OuterRoutes } from './routes';
import { Workspace } from './Workspace';

const AudioRecorder = onDemand(() => import('../screens/AudioRecorder'));
const VideoRecorder = onDemand(() => import('../screens/VideoRecorder'));
const Scan = onDemand(() => import('../screens/Scan'));
const Sketching = lazy(() => loadCanvasEngine().then(() => import('../screens/Sketching')));

const { Group, Navigator, Screen } = createNativeStackNavigator<OuterRoutes>();

export function OuterStack(): ReactNode {
  const animation = useMotionMs() ? 'slide_from_bottom' : 'none';
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors],
  );
  // On iOS a modal would cover the app's dialogs and toasts. On Android a card would take the editor's WebView off the
  // window, where it cannot answer.
  const presentation = Platform.OS === 'android' ? 'transparentModal' : 'card';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false, animation, gestureEnabled: false }}>
        <Screen name="Workspace" component={Workspace} />
        <Group
          screenOptions={{ presentation, contentStyle: { backgroundColor: colors.background } }}
          screenLayout={({ navigation, children }) => (
            <CoveringFrame onBack={navigation.goBack}>{children}</CoveringFrame>
          )}
        >
          <Screen name="AudioRecorder" component={AudioRecorder} />
          <Screen name="VideoRecorder" component={VideoRecorder} />
          <Screen name="DrawingBoard" component={Sketching} />
          <Screen name="SignaturePad" component={Sketching} />
          <Screen name="Scan" component={Scan} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
