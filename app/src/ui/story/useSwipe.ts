import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SLOP = 14;
const FAR_ENOUGH = 80;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK = 0.08;

/** Swipes up and down. The story follows a finger that pulls it down. */
export function useSwipe(onDown: () => void, onUp: () => void) {
  const [swiping, setSwiping] = useState(false);
  const pulled = useSharedValue(0);
  const swiped = useSharedValue(false);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SLOP, SLOP])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      const reach = translationY + velocityY * FLICK;
      if (released && reach > FAR_ENOUGH && translationY > 0) onDown();
      if (released && reach < -FAR_ENOUGH && translationY < 0) onUp();
      pulled.set(withTiming(0));
      setSwiping(false);
      swiped.set(true);
      setTimeout(() => swiped.set(false));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() / 2 }, { scale: 1 - pulled.get() / 4000 }],
  }));

  /** A mouse that is let go after a swipe also clicks what it was over. */
  const unlessSwiped = (press: () => void) => () => (swiped.get() ? swiped.set(false) : press());

  return { gesture, style, swiping, unlessSwiped };
}
