import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { TextSharing } from '../sync/crewPorts';

export const textSharing: TextSharing = {
  share: (message) => Share.share({ message }),
  copy: setStringAsync,
};
