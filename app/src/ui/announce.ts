import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once it has finished. A browser's goes by roles instead. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
}

/** Announces a text when it appears, and whenever it changes. */
export function useAnnouncement(text: string | false | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
