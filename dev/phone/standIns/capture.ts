import type { Capture } from '@crews/app/src/screens/recap/capture';

/** The real adapter, fetched when first used: in a browser it brings a whole renderer along. */
export const capture: Capture = async (view) =>
  (await import('@crews/app/src/platform/capture')).capture(view);
