import { boardRows } from '@crews/contract';
import type { Store } from '../store/store';
import { withPending } from '../sync/boards';
import { OUTBOX, pendingIn } from '../sync/outbox';
import { ACCOUNT, BOARDS, CHOSEN_CREW, MEMBERSHIPS } from '../sync/records';
import type { CrewGlance } from '../widgets/glance';
import { cachedName } from './cache';
import type { ShownPhoto } from './shown';

/** The chosen crew as its board shows it, pending actions included. */
export function glanceOf(
  store: Store,
  photos: readonly ShownPhoto[],
  files: ReadonlyMap<string, string>,
): CrewGlance | null {
  const me = store.slot(ACCOUNT).get()?.id;
  const crewIds = [...store.records(MEMBERSHIPS).get().keys()];
  const id = crewIds.find((it) => it === store.slot(CHOSEN_CREW).get()) ?? crewIds[0];
  const cached = id && store.record(BOARDS, id).get();
  if (!me || !cached) return null;

  const board = withPending(cached, me, pendingIn(store.records(OUTBOX).get(), me, id));
  return {
    id,
    name: board.crew.name,
    color: board.crew.color,
    members: boardRows(board, me, store.moment().now).map(
      ({ member: { name, color, timeZone }, today: { outcome, date } }) => ({
        name,
        color,
        timeZone,
        outcome,
        day: date,
      }),
    ),
    photos: photos
      .filter(({ crewId }) => crewId === id)
      .map((photo) => ({
        id: photo.id,
        author: photo.author.name,
        thumbnail: files.get(cachedName(photo.id, 'thumbnail')),
        expiresAt: photo.expiresAt,
        seen: photo.seen,
      })),
  };
}
