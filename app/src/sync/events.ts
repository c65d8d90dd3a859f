import type { ServerMessage } from '@crews/contract';
import type { PhoneBase } from '../phone';
import { entryOn } from '../store/tracked';
import { changeBoard, withDay, withNudge, withReaction } from './boards';
import { catchUpComments } from './catchUpPhotos';
import { changePhotos, withoutPhoto, withPhoto, withPhotoReaction } from './photoLists';
import { ACCOUNT, BOARDS, habitOfCrew } from './records';
import { EVERYTHING, type Rounds } from './rounds';
import type { Visit } from './session';

/** Takes in what the socket says. An event that cannot be applied is made up for by reading. */
export function handleEvent(
  { store, words, cue }: PhoneBase,
  rounds: Rounds,
  message: ServerMessage,
): void {
  const me = store.slot(ACCOUNT).get()?.id;
  const memberOf = (crewId: string, userId: string) =>
    store
      .record(BOARDS, crewId)
      .get()
      ?.members.find((it) => it.userId === userId);
  const apply = (crewId: string, work: (visit: Visit) => Promise<void>) =>
    void rounds.inTurn(work).catch(() => rounds.sync(`board ${crewId}`));
  const patch = (crewId: string, change: Parameters<typeof changeBoard>[2]) =>
    apply(crewId, ({ write }) => write((tx) => changeBoard(tx, crewId, change)));
  const patchPhotos = (crewId: string, change: Parameters<typeof changePhotos>[2]) =>
    apply(crewId, ({ write }) => write((tx) => changePhotos(tx, crewId, change)));

  switch (message.type) {
    case 'mark': {
      const { crewId, userId, day } = message;
      patch(crewId, (board) => withDay(board, userId, day));
      // A mark that was long offline changes a part of the streak that the board holds as a sum.
      if (day.date <= (memberOf(crewId, userId)?.checkpoint?.through ?? -Infinity))
        void rounds.sync(`board ${crewId}`);
      const own =
        userId === me && store.tracked(habitOfCrew(store.habits.get(), crewId)?.id ?? '').get();
      const entry = own && entryOn(own, day.date);
      const fromOtherPhone =
        entry && (entry.updatedAt !== day.updatedAt || entry.status !== day.status);
      if (fromOtherPhone) void rounds.sync('crews');
      return;
    }
    case 'reaction':
      return patch(message.crewId, (board) => withReaction(board, message));
    case 'nudge': {
      const name = memberOf(message.crewId, message.from)?.name;
      if (name && message.to === me)
        cue.set({ toast: { text: words.get().t('board.nudgedYou', { name }) } });
      return patch(message.crewId, (board) => withNudge(board, message));
    }
    case 'photoPosted':
      return patchPhotos(message.crewId, (all) => withPhoto(all, message.photo));
    case 'photoRemoved':
      return patchPhotos(message.crewId, (all) => withoutPhoto(all, message.photoId));
    case 'photoReaction':
      return patchPhotos(message.crewId, (all) => withPhotoReaction(all, message.photoId, message));
    case 'commentsChanged':
      return apply(message.crewId, (visit) => catchUpComments(visit, message));
    case 'reportsChanged':
      return void rounds.sync('crews');
    case 'subscribed':
      return void rounds.sync(`board ${message.crewId}`);
    case 'crewChanged':
    case 'departed':
    case 'refused':
      return void rounds.sync('crews', `board ${message.crewId}`);
    case 'ready':
    case 'accountChanged':
      return void rounds.sync('account', 'crews');
    case 'reload':
      return void rounds.sync(...EVERYTHING);
  }
}
