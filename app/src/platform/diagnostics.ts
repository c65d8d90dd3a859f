import Constants from 'expo-constants';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { Diagnostics } from '../usage/diagnostics';

export const diagnostics: Diagnostics = {
  appVersion: Constants.expoConfig?.version ?? '0.0.0',
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  onUncaught(listener) {
    const usual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      void pTimeout(listener(error), { milliseconds: 1000, message: false }).then(() =>
        usual(error, isFatal),
      );
    });
    return () => ErrorUtils.setGlobalHandler(usual);
  },
};
