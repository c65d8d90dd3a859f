import { calendarDate } from '@crews/core';
import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationResponse,
  Notifications,
  ShownNotification,
} from '../reminders/notifications';

/** A force stop ends Android's alarms but leaves them listed, so only this process's are trusted. */
const armed = new Set<string>();

function triggerOf({ at, wall, channel }: LocalNotification): Expo.NotificationTriggerInput {
  const { CALENDAR, DATE } = Expo.SchedulableTriggerInputTypes;
  if (!wall || Platform.OS !== 'ios') return { type: DATE, date: at, channelId: channel };
  // It names no zone, so that it travels with a phone on which the app stays closed.
  const { year, month, date } = calendarDate(wall.day);
  const [hour, minute] = [Math.floor(wall.minute / 60), wall.minute % 60];
  return { type: CALENDAR, year, month, day: date, hour, minute };
}

function shownOf({ request }: Expo.Notification): ShownNotification {
  return { id: request.identifier, data: request.content.data };
}

function responseOf(response: Expo.NotificationResponse): NotificationResponse {
  const { notification, actionIdentifier } = response;
  return {
    ...shownOf(notification),
    button: actionIdentifier === Expo.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    key: `${notification.request.identifier} ${notification.date} ${actionIdentifier}`,
  };
}

export const notifications: Notifications = {
  async permission() {
    const { status, granted, canAskAgain, ios } = await Expo.getPermissionsAsync();
    const quietly = ios?.status === Expo.IosAuthorizationStatus.PROVISIONAL;
    if (status === 'granted' || quietly) return 'granted';
    // Android says "denied" before it has ever asked, and `granted` while they are switched off.
    return canAskAgain && !granted ? 'askable' : 'denied';
  },
  async ask() {
    await Expo.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),

  async defineChannel(id, name) {
    if (Platform.OS !== 'android') return;
    await Expo.setNotificationChannelAsync(id, { name, importance: Expo.AndroidImportance.HIGH });
  },
  async defineButtons(id, buttons) {
    // An app that has been killed hears only of the buttons that open it.
    const options = { opensAppToForeground: true };
    await Expo.setNotificationCategoryAsync(
      id,
      buttons.map((button) => ({ identifier: button.id, buttonTitle: button.label, options })),
    );
  },

  async pending() {
    const requests = await Expo.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier: id, content }) => ({
      id,
      fingerprint: Platform.OS === 'ios' || armed.has(id) ? content.data?.fingerprint : null,
    }));
  },
  async schedule(notification, fingerprint) {
    const { id, title, body, buttons, data } = notification;
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { ...data, fingerprint },
        ...(buttons && { categoryIdentifier: buttons }),
      },
      trigger: triggerOf(notification),
    });
    armed.add(id);
  },
  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  shown: async () => (await Expo.getPresentedNotificationsAsync()).map(shownOf),
  dismiss: (id) => Expo.dismissNotificationAsync(id),

  onResponse(listener) {
    const hear = (response: Expo.NotificationResponse) => listener(responseOf(response));
    const subscription = Expo.addNotificationResponseReceivedListener(hear);
    const unsettled = Expo.getLastNotificationResponse();
    if (unsettled) hear(unsettled);
    return () => subscription.remove();
  },
  settle({ key }) {
    const last = Expo.getLastNotificationResponse();
    if (last && responseOf(last).key === key) Expo.clearLastNotificationResponse();
  },
};
