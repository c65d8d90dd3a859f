import { pushDataSchema, type PushData } from '@crews/contract';
import { z } from 'zod';
import type { Destination } from '../navigation/routes';
import type { PhoneBase } from '../phone';
import { defineSlot } from '../store/records';
import { ACCOUNT } from '../sync/records';

/** A start from Android's Recents brings back the tap that once launched the app. */
const OPENED = defineSlot('openedPushes', z.array(z.string()), []);
const REMEMBERED_TAPS = 50;

function destinationOf(push: PushData): Destination {
  const { crewId } = push;
  return push.type === 'photo'
    ? { name: 'Story', params: { crewId, photoId: push.photoId } }
    : { name: 'Tabs', params: { screen: 'Crews', params: { crewId } } };
}

/** Opens the board or the photo of a tapped push, if it was meant for whoever is signed in. */
export function followTaps({ ports: { notifications }, store, cue }: PhoneBase): () => void {
  return notifications.onResponse(async (response) => {
    const push = pushDataSchema.safeParse(response.data).data;
    if (!push) return;
    notifications.settle(response);
    if (store.slot(OPENED).get().includes(response.key)) return;
    if (push.to === store.slot(ACCOUNT).get()?.id) cue.set({ open: destinationOf(push) });
    await Promise.allSettled([
      store.write((tx) =>
        tx.putSlot(OPENED, [...tx.slot(OPENED), response.key].slice(-REMEMBERED_TAPS)),
      ),
      notifications.dismiss(response.id),
    ]);
  });
}
