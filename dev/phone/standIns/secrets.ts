import type { Secrets } from '@crews/app/src/sync/crewPorts';
import { remembered } from '../remembered';

const keychain = remembered<Record<string, string>>('keychain', {});

export const secrets: Secrets = {
  get: async (key) => keychain.get()[key] ?? null,
  set: async (key, value) => keychain.set({ ...keychain.get(), [key]: value }),
};
