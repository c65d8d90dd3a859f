import type { Photo, PhotoComment, PhotoReaction } from '@crews/contract';
import type { Transaction } from '../store/transaction';
import type { CrewAction } from './outbox';
import { MEMBERSHIPS, PHOTOS, UNSENT_PHOTOS, type CachedPhoto } from './records';

type Photos = CachedPhoto[];

export function changePhotos(
  tx: Transaction,
  crewId: string,
  change: (photos: Photos) => Photos,
): void {
  if (!tx.record(MEMBERSHIPS, crewId)) return;
  const photos = change(tx.record(PHOTOS, crewId) ?? []);
  tx.putRecord(PHOTOS, crewId, photos);
  // An upload whose answer was lost has arrived all the same.
  for (const { id } of photos) if (tx.record(UNSENT_PHOTOS, id)) tx.deleteRecord(UNSENT_PHOTOS, id);
}

function changing(
  photos: Photos,
  photoId: string,
  change: (photo: CachedPhoto) => Partial<CachedPhoto>,
): Photos {
  return photos.map((photo) => (photo.id === photoId ? { ...photo, ...change(photo) } : photo));
}

export function withPhoto(photos: Photos, photo: Photo): Photos {
  if (photos.some(({ id }) => id === photo.id)) return photos;
  return [...photos, { ...photo, comments: photo.commentCount === 0 ? [] : null }];
}

export function withoutPhoto(photos: Photos, photoId: string): Photos {
  return photos.filter(({ id }) => id !== photoId);
}

export function withPhotoReaction(
  photos: Photos,
  photoId: string,
  reaction: PhotoReaction,
): Photos {
  return changing(photos, photoId, ({ reactions }) => {
    const known = reactions.find(({ from }) => from === reaction.from);
    if (known && known.updatedAt > reaction.updatedAt) return {};
    return { reactions: [...reactions.filter((it) => it !== known), reaction] };
  });
}

export function withComments(photos: Photos, photoId: string, comments: PhotoComment[]): Photos {
  return changing(photos, photoId, () => ({ comments, commentCount: comments.length }));
}

function withComment(photos: Photos, photoId: string, comment: PhotoComment): Photos {
  return changing(photos, photoId, ({ comments, commentCount }) =>
    comments?.some(({ id }) => id === comment.id)
      ? {}
      : { comments: [...(comments ?? []), comment], commentCount: commentCount + 1 },
  );
}

/** Hides the photo or the comment of that id, or all that is from the person of that id. */
function hiding(photos: Photos, hiddenId: string): Photos {
  const shows = ({ id, userId }: Photo | PhotoComment) => id !== hiddenId && userId !== hiddenId;
  return photos.filter(shows).map((photo) => ({
    ...photo,
    reactions: photo.reactions.filter(({ from }) => from !== hiddenId),
    comments: photo.comments?.filter(shows) ?? null,
    commentCount: photo.commentCount - (photo.comments?.filter((it) => !shows(it)).length ?? 0),
  }));
}

/** The photos as they will be once the user's pending actions have arrived. */
export function photosAfter(
  cached: Photos,
  userId: string,
  pending: readonly CrewAction[],
  now: number,
): Photos {
  return pending.reduce((photos, { name, input }) => {
    switch (name) {
      case 'reactToPhoto':
        return withPhotoReaction(photos, input.photoId, { ...input, from: userId });
      case 'postComment': {
        const { photoId, commentId: id, text } = input;
        return withComment(photos, photoId, { id, userId, text, createdAt: now });
      }
      case 'deleteComment':
        return hiding(photos, input.commentId);
      case 'deletePhoto':
        return hiding(photos, input.photoId);
      case 'block':
      case 'removeMember':
        return hiding(photos, input.userId);
      case 'report':
        return input.kind === 'member' ? photos : hiding(photos, input.targetId);
      case 'settleReport':
        return input.verdict === 'keep' ? photos : hiding(photos, input.targetId);
      default:
        return photos;
    }
  }, cached);
}
