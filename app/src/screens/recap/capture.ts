import type { View } from 'react-native';

/** A PNG picture of a view that is on the screen. */
export type Capture = (view: View) => Promise<Uint8Array>;
