import { z } from 'zod';
import { action, done, idSchema, inCrew, type Endpoint } from '../endpoint';
import { colorSchema, proSchema } from './account';
import { crewSchema, membershipSchema } from './crews';

/** Crockford's base 32, which has no letter that looks like a digit. Ten of them are 50 bits. */
export const INVITE_CODE = { alphabet: '0123456789ABCDEFGHJKMNPQRSTVWXYZ', length: 10 };

/** Takes a code as people type it: in either case, in groups, with O for 0 and I or L for 1. */
export const inviteCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite((typed) => typed.replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .regex(new RegExp(`^[${INVITE_CODE.alphabet}]{${INVITE_CODE.length}}$`), 'inviteInvalid');

export const personSchema = z.object({ userId: idSchema, name: z.string(), color: colorSchema });

const invitePreviewSchema = z.object({
  crew: crewSchema.omit({ adminId: true }),
  inviterName: z.string(),
  /** What joining would be refused with, whoever tried. */
  closed: z.enum(['crewFull', 'challengeOver']).nullable(),
});

export type InvitePreview = z.output<typeof invitePreviewSchema>;

/** In the body, so that no proxy logs it with the path. */
const invite = z.object({ code: inviteCodeSchema });
export const actionOnMember = action.extend({ userId: idSchema });

export const memberEndpoints = {
  previewInvite: {
    summary: 'What an invite leads to, shown before sign-in',
    method: 'POST',
    path: '/v1/invites/preview',
    access: 'public',
    body: invite,
    reply: invitePreviewSchema,
    errors: ['inviteNotFound'],
  },
  joinCrew: {
    summary: 'Join by an invite. Someone who is a member already gets their membership',
    method: 'POST',
    path: '/v1/invites/join',
    access: 'account',
    body: invite,
    reply: z.object({ membership: membershipSchema, pro: proSchema }),
    errors: [
      'inviteNotFound',
      'profileIncomplete',
      'removedFromCrew',
      'crewFull',
      'challengeOver',
      'proRequired',
      'crewLimit',
    ],
  },
  leaveCrew: {
    summary: 'Leave. It also succeeds for someone who is not in the crew, as after a lost reply',
    method: 'POST',
    path: '/v1/crews/:crewId/leave',
    access: 'account',
    params: inCrew,
    body: action,
    reply: done,
  },
  removeMember: {
    summary: 'Remove a member, who cannot rejoin until allowed back',
    method: 'POST',
    path: '/v1/crews/:crewId/remove',
    access: 'admin',
    params: inCrew,
    body: actionOnMember,
    reply: done,
  },
  removedMembers: {
    summary: 'Those who were removed and not allowed back',
    method: 'GET',
    path: '/v1/crews/:crewId/removed',
    access: 'admin',
    params: inCrew,
    reply: z.object({ people: z.array(personSchema) }),
  },
  allowBack: {
    summary: 'Let a removed member join by an invite again',
    method: 'POST',
    path: '/v1/crews/:crewId/allow-back',
    access: 'admin',
    params: inCrew,
    body: actionOnMember,
    reply: done,
  },
  replaceInviteCodes: {
    summary: "Replace every member's invite code",
    method: 'POST',
    path: '/v1/crews/:crewId/replace-codes',
    access: 'admin',
    params: inCrew,
    body: action,
    reply: membershipSchema,
  },
} as const satisfies Record<string, Endpoint>;
