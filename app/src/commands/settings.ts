import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@crews/core';
import { defineSlot } from '../store/records';
import type { Store } from '../store/store';

export const SETTINGS = defineSlot('settings', settingsSchema, DEFAULT_SETTINGS);

export function changeSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  return store.write((tx) => tx.putSlot(SETTINGS, { ...tx.slot(SETTINGS), ...changes }));
}
