import { AppState } from 'react-native';
import type { Ports } from '../ports';

export const active: Ports['active'] = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
