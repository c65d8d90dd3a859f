import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const CARD_MS = 5000;

/**
 * Counts a card's time while `running`, from zero for each new `turn`, and returns the part that
 * has passed. A timer decides when it is up; the animation only shows it.
 */
export function useCardClock(turn: string, running: boolean, onTimeUp: () => void) {
  const passed = useSharedValue(0);
  const spent = useRef(0);
  const timeUp = useEffectEvent(onTimeUp);

  useLayoutEffect(() => {
    spent.current = 0;
    passed.set(0);
  }, [turn, passed]);

  useLayoutEffect(() => {
    if (!running) return;
    const started = performance.now();
    const duration = CARD_MS - spent.current;
    const timer = setTimeout(() => timeUp(), duration);
    // The bar is a clock, not an ornament: under Reduce Motion it would be full from the start.
    passed.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    return () => {
      clearTimeout(timer);
      spent.current = Math.min(CARD_MS, spent.current + performance.now() - started);
      passed.set(spent.current / CARD_MS);
    };
  }, [turn, running, passed]);

  return passed;
}
