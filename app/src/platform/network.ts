import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../sync/crewPorts';

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  onChange(listener) {
    let last: string | undefined;
    // Android also reports every change of signal strength.
    const subscription = addNetworkStateListener(({ type, isConnected }) => {
      const state = `${type} ${isConnected}`;
      if (state !== last) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
