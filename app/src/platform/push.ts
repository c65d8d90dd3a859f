import { PUSH_CHANNELS } from '@crews/contract';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from '../push/push';

export const push: Push = {
  async defineChannels({ normal, quiet }) {
    if (Platform.OS !== 'android') return;
    const { HIGH, LOW } = Expo.AndroidImportance;
    await Expo.setNotificationChannelAsync(PUSH_CHANNELS.normal, {
      name: normal,
      importance: HIGH,
    });
    await Expo.setNotificationChannelAsync(PUSH_CHANNELS.quiet, { name: quiet, importance: LOW });
  },

  async device() {
    const deviceToken = String((await Expo.getDevicePushTokenAsync()).data);
    if (Platform.OS !== 'ios') return { platform: 'android', deviceToken, sandbox: false };
    const environment = await getIosPushNotificationServiceEnvironmentAsync();
    return { platform: 'ios', deviceToken, sandbox: environment === 'development' };
  },

  onToken(listener) {
    const subscription = Expo.addPushTokenListener(({ data }) => listener(String(data)));
    return () => subscription.remove();
  },

  release: () => Expo.unregisterForNotificationsAsync(),

  onArrival(shouldShow) {
    Expo.setNotificationHandler({
      async handleNotification({ request }) {
        const show = shouldShow(request.content.data);
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
    return () => Expo.setNotificationHandler(null);
  },
};
