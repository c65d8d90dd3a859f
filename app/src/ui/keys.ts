import { useRef } from 'react';

/** A browser's. On a phone the system presses what has the focus, and these never fire. */
interface KeyEvent {
  key: string;
  repeat: boolean;
  preventDefault(): void;
}

/** A browser presses a button on Space, but no radio, checkbox or tab. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

/** Space and Enter act as a finger does: a tap when let go, or a hold once the key repeats. */
export function useKeyHold(tap: () => void, hold: () => void): object {
  const undecided = useRef(false);
  function settle(act: () => void) {
    if (undecided.current) act();
    undecided.current = false;
  }
  function presses(event: KeyEvent) {
    const pressing = event.key === ' ' || event.key === 'Enter';
    if (pressing) event.preventDefault();
    return pressing;
  }
  return {
    onKeyDown(event: KeyEvent) {
      if (!presses(event)) return;
      if (event.repeat) settle(hold);
      else undecided.current = true;
    },
    onKeyUp: (event: KeyEvent) => presses(event) && settle(tap),
  };
}
