import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { outOfReach } from '../components/access';
import { useIsCovered } from '../components/Overlay';
import { useIncomingShares } from '../hooks/useIncomingShares';
import { useLagging } from '../hooks/useLagging';
import { useUpkeep } from '../hooks/useUpkeep';
import { Editor } from '../screens/Editor';
import { useIsEditorShown } from '../store/notebook';
import { useMotionMs } from '../theme/motion';
import { InnerStack } from './InnerStack';
import { useIsHomePainted } from './useIsHomePainted';

/**
 * The inner stack, and over it the one editor pane. The pane stays mounted so that its page stays booted:
 * iOS creates no WebView for a route that is only preloaded.
 */
export function Workspace(): ReactNode {
  const isShown = useIsEditorShown();
  const isCovered = useIsCovered();
  const motionMs = useMotionMs();
  const hasSlidIn = useLagging(isShown, motionMs) && isShown;
  const isHomePainted = useIsHomePainted();
  useUpkeep();
  useIncomingShares();
  useEffect(() => (isShown ? () => void KeyboardController.dismiss() : undefined), [isShown]);

  return (
    <View style={styles.workspace}>
      <View
        style={styles.workspace}
        collapsable={false}
        {...outOfReach(hasSlidIn || isCovered)}
        aria-hidden={isShown || isCovered}
      >
        <InnerStack />
      </View>
      <Animated.View
        testID="editor-pane"
        {...outOfReach(isShown && isCovered)}
        aria-hidden={!isShown || isCovered}
        // iOS may refuse the keyboard to a view that takes no taps, and it lets them through an unseen one anyway.
        pointerEvents={isShown || Platform.OS === 'ios' ? 'auto' : 'none'}
        style={[
          StyleSheet.absoluteFill,
          isShown ? SHOWN : PUT_AWAY,
          { transitionProperty: ['opacity', 'transform'], transitionDuration: motionMs },
        ]}
      >
        {(isHomePainted || isShown) && <Editor />}
      </Animated.View>
    </View>
  );
}

const SHOWN = { opacity: 1, transform: [{ translateX: 0 }] };
const PUT_AWAY = { opacity: 0, transform: [{ translateX: 32 }] };

const styles = StyleSheet.create({ workspace: { flex: 1 } });
