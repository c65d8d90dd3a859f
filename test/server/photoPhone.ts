import { startPhotos } from '@crews/app/src/photos/startPhotos';
import { startPush } from '@crews/app/src/push/startPush';
import { variable } from '@crews/app/src/store/watched';
import { catchUp } from '@crews/app/src/widgets/catchUp';
import { startWidgets } from '@crews/app/src/widgets/startWidgets';
import { EMPTY_CENTRE, notificationCentre } from '@crews/dev/phone/standIns/notificationCentre.ts';
import { pushService } from '@crews/dev/phone/standIns/pushService.ts';
import { onTestFinished } from 'vitest';
import { syncingPhone } from './syncingPhone';

const folderOf = (files) => ({
  list: async () => new Map(Array.from(files.keys(), (name) => [name, `file:///${name}`])),
  read: async (name) => files.get(name) ?? null,
  write: async (name, bytes) => files.set(name, bytes) && `file:///${name}`,
  remove: async (name) => void files.delete(name),
});

const newDevice = () => ({
  cached: new Map(),
  unsent: new Map(),
  token: variable(null),
  centreState: variable({ ...EMPTY_CENTRE, permission: 'granted' }),
});

/** A syncing phone with the real photos, pushes and widgets running on it. */
export async function photoPhone(world, { device = newDevice(), ...options } = {}) {
  const phone = await syncingPhone(world, options);
  const centre = notificationCentre(device.centreState, phone.clock);
  const { port: push, showsInForeground } = pushService(device.token);
  let timeline;
  Object.assign(phone.ports, {
    push,
    notifications: centre.port,
    widgets: {
      taps: async () => [],
      onTap: () => () => undefined,
      show: async (it) => (timeline = it),
    },
    photoFiles: {
      cached: folderOf(device.cached),
      unsent: folderOf(device.unsent),
      async upload({ url, ...request }, body) {
        const reply = await phone.ports.network.fetch(url, { ...request, body });
        return { ok: reply.ok, text: await reply.text() };
      },
    },
  });
  const photos = startPhotos(phone, phone.crews);
  const parts = {
    photos,
    push: startPush(phone, phone.crews),
    widgets: startWidgets(phone, photos.glance),
  };
  const stop = () => Object.values(parts).forEach((part) => part.stop());
  onTestFinished(stop);

  return Object.assign(phone, parts, device, {
    centre: centre.controls,
    showsInForeground,
    /** Wakes as for a push, and gives what the Crew widget then shows. */
    async wake() {
      await catchUp(phone);
      return timeline.crew[0].view;
    },
    async restart() {
      stop();
      phone.crews.stop();
      await phone.crews.sync();
      const { path, clock, keychain, wire } = phone;
      return photoPhone(world, { path, clock, keychain, wire, device });
    },
  });
}
