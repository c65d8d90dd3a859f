import type { Diagnostics } from '@crews/app/src/usage/diagnostics';

export const diagnostics: Diagnostics = {
  appVersion: '0.0.0',
  platform: 'web',
  onUncaught(listener) {
    const hear = ({ error }: ErrorEvent) => listener(error);
    addEventListener('error', hear);
    return () => removeEventListener('error', hear);
  },
};
