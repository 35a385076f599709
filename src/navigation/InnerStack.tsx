import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, memo, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { BottomBar, type Section } from '../components/BottomBar';
import { onDemand } from '../components/onDemand';
import { ScreenFrame } from '../components/ScreenFrame';
import { useBackButton } from '../hooks/useBackButton';
import { Folders } from '../screens/Folders';
import { Home } from '../screens/Home';
import { Search } from '../screens/Search';
import { Trash } from '../screens/Trash';
import { useEditorState } from '../store/notebook';
import { useMotionMs } from '../theme/motion';
import type { InnerRoutes, InnerScreen } from './routes';
import { useIsHomePainted } from './useIsHomePainted';

const Calendar = onDemand(() => import('../screens/Calendar'));
const Plans = onDemand(() => import('../screens/Plans'));
const Settings = onDemand(() => import('../screens/Settings'));
const TodoList = onDemand(() => import('../screens/TodoList'));
const ReminderWatch = lazy(() => import('./ReminderWatch'));

const { Group, Navigator, Screen } = createNativeStackNavigator<InnerRoutes>();

/** The navigator answers a phone's Back by itself, but not a browser's. */
function StackedScreen({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const isUnderEditor = useEditorState(({ isShown }) => isShown);
  const isOnTop = useIsFocused() && !isUnderEditor;
  useBackButton(navigation.goBack, Platform.OS === 'web' && isOnTop && !isHome);
  return children;
}

/** A screen of the bottom bar. The others lie directly over Home, so Back leads there from any of them. */
function SectionFrame({
  route,
  navigation,
  children,
}: InnerScreen<keyof InnerRoutes> & { children: ReactNode }): ReactNode {
  const goTo = (section: Section): void => {
    if (section === 'Home') navigation.popToTop();
    else if (route.name === 'Home') navigation.navigate(section);
    else navigation.replace(section);
  };
  return (
    <ScreenFrame bottomBar={<BottomBar current={route.name} onChoose={goTo} />}>
      <StackedScreen>{children}</StackedScreen>
    </ScreenFrame>
  );
}

function Reminders(): ReactNode {
  return <Suspense>{useIsHomePainted() && <ReminderWatch />}</Suspense>;
}

export const InnerStack = memo(function InnerStack(): ReactNode {
  const motionMs = useMotionMs();
  const inPlace = { animation: motionMs ? 'fade' : 'none', animationDuration: motionMs } as const;
  return (
    <>
      <Navigator
        screenOptions={{ headerShown: false, animation: motionMs ? 'default' : 'none' }}
        screenLayout={({ children }) => <StackedScreen>{children}</StackedScreen>}
      >
        <Group
          screenOptions={{ ...inPlace, gestureEnabled: false }}
          screenLayout={(screen) => <SectionFrame {...screen} />}
        >
          <Screen name="Home" component={Home} />
          <Screen name="Calendar" component={Calendar} />
          <Screen name="Plans" component={Plans} />
        </Group>
        <Screen name="Search" component={Search} options={inPlace} />
        <Screen name="Folders" component={Folders} />
        <Screen name="Trash" component={Trash} />
        <Screen name="Settings" component={Settings} />
        <Screen name="TodoList" component={TodoList} getId={({ params }) => params.id} />
      </Navigator>
      <Reminders />
    </>
  );
});
