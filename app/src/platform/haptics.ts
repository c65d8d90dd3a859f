import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../ports';

const FEELS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  hold: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A phone that cannot vibrate loses nothing that is worth an error. */
export const haptics: Haptics = (feel) => void FEELS[feel]().catch(() => undefined);
