import { DAY_MS } from '@crews/contract';
import { chore } from '../chore';
import type { PhoneBase } from '../phone';
import { derived } from '../store/derived';
import { variable } from '../store/watched';
import { OUTBOX } from '../sync/outbox';
import { ACCOUNT, BOARDS, CHOSEN_CREW, PHOTOS, UNSENT_PHOTOS } from '../sync/records';
import type { Crews } from '../sync/startCrews';
import { createCache } from './cache';
import { glanceOf } from './glance';
import { forgetExpired, SEEN_PHOTOS, shownPhotos, unseenFirst } from './shown';
import { createUploads } from './uploads';

/** Fetched before anyone looks, for the widget and for a board that is opened offline. */
const THUMBNAILS_AHEAD = 60;

/** Keeps the phone's photos, sent and unsent, in step with what the user may see. */
export function startPhotos(base: PhoneBase, crews: Crews) {
  const { store } = base;
  const { clock, active, network, photoFiles } = base.ports;
  const account = store.slot(ACCOUNT);
  /** Moves whenever time alone may have taken a photo away. */
  const lookedAt = variable(clock.now());
  const records = [
    store.records(PHOTOS),
    store.records(BOARDS),
    store.records(SEEN_PHOTOS),
    store.records(OUTBOX),
  ];
  const shown = derived([...records, account, lookedAt], () => shownPhotos(store, clock.now()));
  const cache = createCache(photoFiles.cached, crews, shown);
  const uploads = createUploads(base, crews, cache);
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let thumbnails: Promise<unknown> | undefined;

  const look = () => lookedAt.set(clock.now());

  const tidying = chore(async () => {
    const nextEnd = Math.min(...shown.get().map(({ expiresAt }) => expiresAt));
    clearTimeout(expiry);
    if (nextEnd < Infinity) expiry = setTimeout(look, Math.min(nextEnd - clock.now(), DAY_MS));
    await Promise.all([cache.prune(), uploads.prune(), forgetExpired(store, clock.now())]);
    if (!crews.reachable.get()) return;
    // Not waited for: a download that hangs must never put off a deletion.
    const ahead = unseenFirst(shown.get()).slice(0, THUMBNAILS_AHEAD);
    thumbnails = Promise.allSettled(ahead.map((photo) => cache.load(photo, 'thumbnail')));
  }, active);
  const sending = chore(uploads.resume, active);

  function wake() {
    look();
    tidying.soon();
    sending.soon();
  }

  const stops = [
    shown.subscribe(tidying.soon),
    store.records(UNSENT_PHOTOS).subscribe(tidying.soon),
    account.subscribe(sending.soon),
    clock.onJump(look),
    active.subscribe(wake),
    network.onChange(wake),
    crews.reachable.subscribe(() => crews.reachable.get() && wake()),
    tidying.stop,
    sending.stop,
  ];
  wake();

  return {
    shown,
    cache,
    uploads,
    glance: derived([shown, cache.files, store.slot(CHOSEN_CREW)], () =>
      glanceOf(store, shown.get(), cache.files.get()),
    ),

    /** For work with no screen. Resolves once the copies on the phone are the ones that are due. */
    async refresh(): Promise<void> {
      look();
      await tidying.now();
      await thumbnails;
    },

    stop() {
      clearTimeout(expiry);
      for (const stop of stops) stop();
    },
  };
}
