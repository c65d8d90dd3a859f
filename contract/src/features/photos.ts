import { isoDay, isoInstant, requiredText } from '@crews/core';
import { z } from 'zod';
import { done, idSchema, inCrew, jpegSchema, stampedAction, type Endpoint } from '../endpoint';
import { COMMENT } from '../limits';
import { reactionSchema } from './cheers';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;

export const onPhoto = inCrew.extend({ photoId: idSchema });
export const photoReactionSchema = reactionSchema.omit({ to: true, date: true });
export const commentTextSchema = requiredText(COMMENT.maxLength);

/** Authors, of comments and reactions too, are always on the board: a leaver's go with them. */
export const photoSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The author's day that it is proof of. */
  date: isoDay,
  createdAt: isoInstant,
  expiresAt: isoInstant,
  width: z.int(),
  height: z.int(),
  reactions: z.array(photoReactionSchema),
  commentCount: z.int(),
});

const commentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: z.string(),
  createdAt: isoInstant,
});

/** Oldest first. */
export const commentsSchema = z.object({ comments: z.array(commentSchema) });

export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type Photo = z.output<typeof photoSchema>;
export type PhotoReaction = z.output<typeof photoReactionSchema>;
export type PhotoComment = z.output<typeof commentSchema>;

export function startsAsJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}

export const photoEndpoints = {
  photos: {
    summary: 'The photos that the caller may see now, oldest first',
    method: 'GET',
    path: '/v1/crews/:crewId/photos',
    access: 'member',
    params: inCrew,
    reply: z.object({ photos: z.array(photoSchema) }),
  },
  postPhoto: {
    summary: "Post a JPEG under the phone's id. A repeat gives the photo, or null once it is gone",
    method: 'PUT',
    path: '/v1/crews/:crewId/days/:date/photos/:photoId',
    access: 'member',
    params: onPhoto.extend({ date: isoDay }),
    takesJpeg: true,
    reply: z.object({ photo: photoSchema.nullable() }),
    errors: [
      'photoInvalid',
      'photoLimit',
      'photoIdTaken',
      'dayClosed',
      'beforeJoin',
      'storageUnavailable',
    ],
  },
  photoFile: {
    summary: 'A photo or its thumbnail. The admin also gets those in the moderation queue',
    method: 'GET',
    path: '/v1/crews/:crewId/photos/:photoId/file/:size',
    access: 'member',
    params: onPhoto.extend({ size: z.enum(PHOTO_SIZES) }),
    reply: jpegSchema,
    errors: ['photoNotFound', 'storageUnavailable'],
  },
  deletePhoto: {
    summary: "Delete the caller's own photo, if it is still there",
    method: 'DELETE',
    path: '/v1/crews/:crewId/photos/:photoId',
    access: 'member',
    params: onPhoto,
    reply: done,
  },
  reactToPhoto: {
    summary: "Set or take back the caller's reaction to a photo. The reply is the one that won",
    method: 'PUT',
    path: '/v1/crews/:crewId/photos/:photoId/reaction',
    access: 'member',
    params: onPhoto,
    body: stampedAction.extend({ emoji: reactionSchema.shape.emoji }),
    reply: photoReactionSchema,
    errors: ['photoNotFound'],
  },
  comments: {
    summary: "A photo's comments that the caller may see",
    method: 'GET',
    path: '/v1/crews/:crewId/photos/:photoId/comments',
    access: 'member',
    params: onPhoto,
    reply: commentsSchema,
    errors: ['photoNotFound'],
  },
  postComment: {
    summary: "Comment under the phone's id, so that a repeat adds nothing",
    method: 'POST',
    path: '/v1/crews/:crewId/photos/:photoId/comments',
    access: 'member',
    params: onPhoto,
    body: z.object({ commentId: idSchema, text: commentTextSchema }),
    reply: commentsSchema,
    errors: ['photoNotFound', 'commentLimit'],
  },
  deleteComment: {
    summary: "Delete the caller's own comment, if it is still there",
    method: 'DELETE',
    path: '/v1/crews/:crewId/comments/:commentId',
    access: 'member',
    params: inCrew.extend({ commentId: idSchema }),
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
