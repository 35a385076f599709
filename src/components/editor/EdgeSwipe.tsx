import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const FAR_ENOUGH = 60;

/** The swipe from the left edge by which iOS goes back. It lies in the gutter, so it covers no text. */
export function EdgeSwipe({ onSwipe }: { onSwipe: () => void }): ReactNode {
  const swipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .runOnJS(true)
    .activeOffsetX(10)
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && translationX > FAR_ENOUGH) onSwipe();
    });
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ edge: { position: 'absolute', top: 56, bottom: 48, left: 0, width: 16 } });
