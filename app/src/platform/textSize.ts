import { Dimensions } from 'react-native';
import type { Watched } from '../store/watched';

export const textSize: Watched<number> = {
  get: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
