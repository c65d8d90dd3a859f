import { api, isTemporary, Refusal, replyOf, requestOf } from '@crews/contract';
import type { Day } from '@crews/core';
import pLimit from 'p-limit';
import type { PhoneBase } from '../phone';
import { variable, type Watched } from '../store/watched';
import { enqueue } from '../sync/outbox';
import { changePhotos, withPhoto } from '../sync/photoLists';
import { ACCOUNT, UNSENT_PHOTOS, type UnsentPhoto } from '../sync/records';
import type { Visit } from '../sync/session';
import type { Crews } from '../sync/startCrews';
import type { PhotoCache } from './cache';
import { keepOnly } from './photoFiles';

const nameOf = (photoId: string) => `${photoId}.jpg`;

/** Photos travel beside the outbox, so that a slow one holds up no mark. */
export function createUploads({ ports, store }: PhoneBase, crews: Crews, cache: PhotoCache) {
  const { photoFiles } = ports;
  const unsent = store.records(UNSENT_PHOTOS);
  const progress = variable<ReadonlyMap<string, number>>(new Map());
  const [onDisk, onWire] = [pLimit(1), pLimit(1)];

  function setProgress(photoId: string, part: number | null) {
    const all = new Map(progress.get());
    if (part === null) all.delete(photoId);
    else all.set(photoId, part);
    progress.set(all);
  }

  async function transfer({ userId, token }: Visit, photoId: string) {
    const waiting = unsent.get().get(photoId);
    if (waiting?.userId !== userId) return;
    const { crewId, date } = waiting;
    const jpeg = await photoFiles.unsent.read(nameOf(photoId));
    // A phone's backup holds the record, but not the file.
    if (!jpeg) throw new Refusal('photoNotFound');

    const server = { baseUrl: ports.serverUrl, token: () => token };
    const request = await requestOf(api.postPhoto, { crewId, date, photoId }, server);
    const { ok, text } = await photoFiles.upload(request, jpeg, (part) =>
      setProgress(photoId, part),
    );
    const { photo } = replyOf(api.postPhoto, ok, text);
    await crews.inTurn(async (visit) => {
      // Someone else may have signed in while it travelled.
      if (visit.userId !== userId) return;
      await visit.write((tx) => {
        tx.deleteRecord(UNSENT_PHOTOS, photoId);
        if (photo) changePhotos(tx, crewId, (photos) => withPhoto(photos, photo));
      });
    });
    await cache.put(photoId, 'full', jpeg);
  }

  function noteFailure(photoId: string, error: unknown) {
    const final =
      error instanceof Refusal && !isTemporary(error) && error.code !== 'unauthenticated';
    return store.write((tx) => {
      const waiting = tx.record(UNSENT_PHOTOS, photoId);
      if (waiting)
        tx.putRecord(UNSENT_PHOTOS, photoId, { ...waiting, refused: final ? error.code : null });
    });
  }

  /** Resolves after the try, however it went. The photo keeps its id, so a repeat posts nothing. */
  async function send(photoId: string): Promise<void> {
    if (progress.get().has(photoId)) return onWire(() => undefined);
    setProgress(photoId, 0);
    await onWire(async () => {
      await crews
        .asAccount((visit) => transfer(visit, photoId))
        .catch((error: unknown) => noteFailure(photoId, error))
        .catch(() => undefined);
      setProgress(photoId, null);
    });
  }

  return {
    /** For each photo that is on its way, the part that has left. */
    progress: progress as Watched<ReadonlyMap<string, number>>,
    send,

    /** Resolves once the photo is safe on the phone. It is sent from there. */
    async post(crewId: string, date: Day, jpeg: Uint8Array): Promise<void> {
      const [photoId, userId] = [ports.newId(), store.slot(ACCOUNT).get()?.id];
      if (!userId) throw new Refusal('unauthenticated');
      await onDisk(async () => {
        await photoFiles.unsent.write(nameOf(photoId), jpeg);
        await store.write((tx) =>
          tx.putRecord(UNSENT_PHOTOS, photoId, { userId, crewId, date, refused: null }),
        );
      });
      void send(photoId);
    },

    async resume(): Promise<void> {
      const me = store.slot(ACCOUNT).get()?.id;
      const due = [...unsent.get()].filter(([, { userId, refused }]) => userId === me && !refused);
      await Promise.all(due.map(([photoId]) => send(photoId)));
    },

    /** It is deleted on the server too, where it may have arrived with only the answer lost. */
    discard: (photoId: string, { userId, crewId }: UnsentPhoto) =>
      onWire(() =>
        store.write((tx) => {
          tx.deleteRecord(UNSENT_PHOTOS, photoId);
          enqueue(tx, userId, { name: 'deletePhoto', input: { crewId, photoId } });
        }),
      ),

    addressOf: async (photoId: string) =>
      (await photoFiles.unsent.list()).get(nameOf(photoId)) ?? null,

    prune: () => onDisk(() => keepOnly(photoFiles.unsent, Array.from(unsent.get().keys(), nameOf))),
  };
}
