import type { CrewDay, CrewHabit, Departure, Reaction, SignInMethod } from '@crews/contract';
import type { Checkpoint, Day, HabitColor, PausedSpan } from '@crews/core';
import type { Generated, JSONColumnType } from 'kysely';
import type { Seat } from '../access';

interface Expiring {
  expiresAt: number;
}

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
    proUntil: number | null;
    hasJoined: Generated<boolean>;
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
}
