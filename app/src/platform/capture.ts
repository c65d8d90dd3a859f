import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';
import type { Capture } from '../screens/recap/capture';

export const capture: Capture = async (view) =>
  toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
