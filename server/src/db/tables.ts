import type {
  Crash,
  CrewDay,
  CrewHabit,
  Departure,
  Device,
  Photo,
  PhotoComment,
  Reaction,
  ReportReason,
  ReportTarget,
  SignInMethod,
  Usage,
  VerifiedPurchase,
} from '@crews/contract';
import type { Checkpoint, Day, HabitColor, PausedSpan } from '@crews/core';
import type { Generated, JSONColumnType } from 'kysely';
import type { Seat } from '../access';

interface Expiring {
  expiresAt: number;
}

interface Hideable {
  /** Removed after a report. The operator can still see it. */
  hidden: Generated<boolean>;
}

type DailyTotal = Pick<Usage, 'appVersion' | 'platform'> & { date: Day; count: number };

export interface CheerKey {
  crewId: string;
  date: Day;
  receiverId: string;
  senderId: string;
}

export interface Tables {
  users: {
    id: Generated<string>;
    email: string | null;
    name: string | null;
    color: HabitColor;
    timeZone: string;
    language: string;
    termsAcceptedAt: number | null;
    /** The end of the Pro that was given and not bought. */
    proUntil: number | null;
    hasJoined: Generated<boolean>;
    banned: Generated<boolean>;
  };
  identities: {
    method: SignInMethod;
    subject: string;
    userId: string;
    refreshToken: string | null;
  };
  sessions: Expiring & { id: Generated<string>; userId: string };
  emailCodes: Expiring & { emailHash: Buffer; codeHash: Buffer; tries: number };
  appleNonces: Expiring & { nonce: string };
  appleRevocations: { refreshToken: string };
  throttles: Expiring & { key: Buffer; spent: number };

  crews: {
    id: string;
    name: string;
    color: HabitColor;
    adminId: string;
    habit: JSONColumnType<CrewHabit>;
  };
  memberships: Seat & {
    seniority: Generated<number>;
    joinedOn: Day;
    founder: boolean;
    inviteCode: string;
    muted: Generated<boolean>;
    /** Moves on with everything that the member's streak depends on. */
    revision: Generated<number>;
    pauses: JSONColumnType<PausedSpan[], string | undefined>;
    pausesUpdatedAt: Generated<number>;
    checkpoint: JSONColumnType<Checkpoint | null, undefined, string | null>;
  };
  removals: Seat;
  departures: Departure & { userId: string };
  actions: { userId: string; id: string; at: number };

  crewDays: Seat & CrewDay;
  reactions: CheerKey & Pick<Reaction, 'emoji' | 'updatedAt'>;
  nudges: CheerKey & { at: number };
  referralGrants: { userId: string; at: number };
  purchases: VerifiedPurchase & {
    reference: string;
    userId: string;
    inForce: boolean;
    askedAt: number;
  };
  replacedPurchases: Expiring & { reference: string };

  photos: Seat & Hideable & Omit<Photo, 'reactions' | 'commentCount'>;
  photoFiles: { id: string; crewId: string; postedAs: string | null; heldUntil: number };
  photoReactions: Seat & Pick<Reaction, 'emoji' | 'updatedAt'> & { photoId: string };
  comments: Seat & Hideable & PhotoComment & { photoId: string; place: Generated<number> };

  blocks: { userId: string; blockedId: string };
  reports: ReportTarget & {
    id: Generated<number>;
    crewId: string;
    accusedId: string;
    reporterId: string | null;
    reason: ReportReason;
    state: Generated<'open' | 'kept' | 'removed'>;
    /** Settled by the admin whom it is about, so the operator has yet to look. */
    escalated: Generated<boolean>;
    at: number;
  };
  devices: Device & { sessionId: string; registrationId: string; registeredAt: number };

  usageCounts: DailyTotal & { name: string };
  crashes: DailyTotal & { digest: Buffer; crash: JSONColumnType<Crash> };
}
