import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, memo, Suspense, type ReactNode } from 'react';
import { Folders } from '../screens/Folders';
import { Home } from '../screens/Home';
import { Search } from '../screens/Search';
import { Trash } from '../screens/Trash';
import { useMotionMs } from '../theme/motion';
import type { InnerRoutes } from './routes';

const Settings = lazy(() => import('../screens/Settings'));

const { Navigator, Screen } = createNativeStackNavigator<InnerRoutes>();

export const InnerStack = memo(function InnerStack(): ReactNode {
  const motionMs = useMotionMs();
  const inPlace = { animation: motionMs ? 'fade' : 'none', animationDuration: motionMs } as const;
  return (
    <Navigator screenOptions={{ headerShown: false, animation: motionMs ? 'default' : 'none' }} screenLayout={({ children }) => <Suspense>{children}</Suspense>}>
      <Screen name="Home" component={Home} />
      <Screen name="Search" component={Search} options={inPlace} />
      <Screen name="Folders" component={Folders} />
      <Screen name="Trash" component={Trash} />
      <Screen name="Settings" component={Settings} />
    </Navigator>
  );
});
