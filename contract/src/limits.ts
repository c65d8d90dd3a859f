import { DAY_MS, MINUTE_MS } from './zones';

export const HOUR_MS = 60 * MINUTE_MS;

export const MAX_MEMBERS = 20;
export const MAX_CREW_NAME = 40;
export const MAX_DISPLAY_NAME = 30;
export const MAX_PAUSES = 1000;
export const BOARD_DAYS = 7;
export const DAYS_PER_PAGE = 1000;
export const MAX_BODY_BYTES = 64 * 1024;

export const SESSION = { lifeMs: 180 * DAY_MS, renewAfterMs: DAY_MS };
export const EMAIL_CODE = { digits: 6, lifeMs: 10 * MINUTE_MS, tries: 5 };
export const REFERRAL = { days: 7, grants: 4, windowMs: 365 * DAY_MS };

export const PHOTO = {
  lifeDays: 7,
  /** The longer side, in pixels, of what is stored. */
  side: 2048,
  thumbnailSide: 480,
  maxBytes: 8 * 1024 * 1024,
  maxPixels: 4096 * 4096,
  /** How long one may take to travel. */
  transferMs: 2 * MINUTE_MS,
};

export const COMMENT = { maxLength: 300, perMemberAndPhoto: 50 };
export const USAGE = { maxCount: 10_000, maxCrashes: 10, maxFrames: 30, keptDays: 90 };
export const REPORTS_KEPT_DAYS = 90;

export const SOCKET = {
  heartbeatMs: 30_000,
  messageBytes: 4096,
  messagesPerHeartbeat: 60,
  unreadBytes: 256 * 1024,
  perAccount: 10,
};

interface Rate {
  max: number;
  windowMs: number;
}

/** A client is one IPv4 address or one IPv6 /64. */
export const RATES = {
  /** For each account, or for each client that is not signed in. */
  requests: { max: 600, windowMs: MINUTE_MS },
  codesPerEmail: { max: 5, windowMs: HOUR_MS },
  codesPerEmailDaily: { max: 10, windowMs: DAY_MS },
  codesPerClient: { max: 20, windowMs: HOUR_MS },
  codeTriesPerClient: { max: 60, windowMs: HOUR_MS },
  wrongInvitesPerClient: { max: 30, windowMs: HOUR_MS },
  photosPerAccount: { max: 20, windowMs: DAY_MS },
  purchasesPerAccount: { max: 60, windowMs: HOUR_MS },
  usagePerClient: { max: 120, windowMs: HOUR_MS },
} satisfies Record<string, Rate>;
