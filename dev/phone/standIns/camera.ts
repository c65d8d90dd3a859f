import type { Camera } from '@crews/app/src/photos/camera';
import { cameraWith } from '@crews/app/src/platform/imagePicker';
import { remembered } from '../remembered';

const denied = remembered('cameraDenied', false);
const real = cameraWith((uri) => URL.revokeObjectURL(uri));

/** The real picker and manipulator. A browser only lacks the permission that a phone can deny. */
export const camera: Camera = {
  ...real,
  pick: async (source) => (source === 'camera' && denied.get() ? 'denied' : real.pick(source)),
};

export const cameraControls = { denied, deny: denied.set };
