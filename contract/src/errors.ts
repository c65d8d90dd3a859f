import { z } from 'zod';

/** Each code with its HTTP status. The app translates the codes, so they never change meaning. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  unauthenticated: 401,
  adminOnly: 403,
  profileIncomplete: 403,
  /** Pro would allow it. */
  proRequired: 403,
  /** Not even Pro allows it. */
  crewLimit: 403,
  removedFromCrew: 403,
  accountBanned: 403,
  routeNotFound: 404,
  /** A crew that does not exist and one that the caller is not in look alike. */
  crewNotFound: 404,
  memberNotFound: 404,
  inviteNotFound: 404,
  /** Also one that has expired, or is hidden from the caller. */
  photoNotFound: 404,
  /** It is gone, or the caller's own. */
  nothingToReport: 404,
  methodNotOffered: 404,
  crewFull: 409,
  crewIdTaken: 409,
  challengeOver: 409,
  kindFixed: 409,
  dayClosed: 409,
  beforeJoin: 409,
  nudgeNotNeeded: 409,
  photoIdTaken: 409,
  /** The day's uploads are used up. */
  photoLimit: 409,
  commentLimit: 409,
  /** Another account holds it, and Restore would move it. */
  purchaseTaken: 409,
  /** Too many bytes or, in a photo, too many pixels. */
  tooLarge: 413,
  /** Not a whole JPEG. */
  photoInvalid: 422,
  /** Forged, another app's, unpaid, refunded or over. */
  purchaseInvalid: 422,
  identityInvalid: 422,
  codeWrong: 422,
  /** Also a code that is used up, or was never sent. */
  codeExpired: 422,
  rateLimited: 429,
  serverFault: 500,
  signInUnavailable: 503,
  /** The App Store or Google Play. */
  storeUnavailable: 503,
  /** Where the photos are kept. */
  storageUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** With `invalidRequest`. Where a user can cause the problem, it is one of core's codes. */
  fields: z.array(z.object({ path: z.string(), problem: z.string() })).optional(),
  /** With `rateLimited` and `photoLimit`. */
  retryAfterMs: z.number().optional(),
});

type RefusalDetails = Omit<z.output<typeof refusalSchema>, 'code'>;

/** The server's "no": thrown by its handlers, and again by the client that reads the reply. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.details = details;
  }
}

/** No answer from our server. The request may still have been carried out. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';
  /** `foreignReply` came from something in between, such as a proxy or a hotel's login page. */
  readonly reason: 'network' | 'timeout' | 'foreignReply';

  constructor(reason: Unreachable['reason']) {
    super(reason);
    this.reason = reason;
  }
}

/** Whether the same request may succeed later with nothing else changed. */
export function isTemporary(error: unknown): boolean {
  if (!(error instanceof Refusal)) return error instanceof Unreachable;
  return error.code === 'rateLimited' || ERROR_STATUS[error.code] >= 500;
}

const MAX_FIELDS_NAMED = 10;

export function validOrRefused<Value>(result: z.ZodSafeParseResult<Value>): Value {
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, MAX_FIELDS_NAMED)
    .map(({ path, message }) => ({ path: z.core.toDotPath(path), problem: message }));
  throw new Refusal('invalidRequest', { fields });
}
