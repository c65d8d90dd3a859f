import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Habit Tracker Crews',
  slug: 'habit-tracker-crews',
  version: '1.0.0',
  scheme: 'habitcrews',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-sqlite', 'expo-font', '@react-native-community/datetimepicker'],
  extra: {
    serverUrl: process.env.SERVER_URL ?? 'http://localhost:8090',
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID ?? '',
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID ?? '',
  },
} satisfies ExpoConfig;
