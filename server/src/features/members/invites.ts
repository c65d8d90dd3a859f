import { randomInt } from 'node:crypto';
import { INVITE_CODE, MAX_MEMBERS, Refusal, type Crew, type InvitePreview } from '@crews/contract';
import type { Day } from '@crews/core';
import type { FastifyRequest } from 'fastify';
import type { NotNull } from 'kysely';
import type { Db } from '../../db/connection';
import { clientAddress } from '../../http/createHttp';
import type { Services } from '../../services';
import { todaysOnEarth } from '../../todays';
import { crewOfMembership, memberIdsOf } from '../crews/queries';
import { announce, crewChanged } from '../live/notices';

export function newInviteCode(): string {
  const { alphabet, length } = INVITE_CODE;
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function readInvite(db: Db, code: string) {
  return db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['u.id as inviterId', 'u.name as inviterName', crewOfMembership])
    .where('m.inviteCode', '=', code)
    .$narrowType<{ inviterName: NotNull }>()
    .executeTakeFirstOrThrow(() => new Refusal('inviteNotFound'));
}

export function whyClosed({ habit, memberCount }: Crew, today: Day): InvitePreview['closed'] {
  if (habit.end !== null && today > habit.end) return 'challengeOver';
  return memberCount >= MAX_MEMBERS ? 'crewFull' : null;
}

/** Only wrong codes count, so a whole class can join from one school's address. */
export async function tryInvite({ db, throttle }: Services, code: string, request: FastifyRequest) {
  const client = clientAddress(request);
  await throttle.spend('wrongInvitesPerClient', client);
  const invite = await readInvite(db, code);
  await throttle.refund('wrongInvitesPerClient', client);
  return invite;
}

export async function previewInvite(
  services: Services,
  code: string,
  request: FastifyRequest,
): Promise<InvitePreview> {
  const { crew, inviterName } = await tryInvite(services, code, request);
  return { crew, inviterName, closed: whyClosed(crew, todaysOnEarth(services.clock.now()).from) };
}

export async function replaceInviteCodes(tx: Db, crewId: string): Promise<void> {
  for (const userId of await memberIdsOf(tx, crewId)) {
    await tx
      .updateTable('memberships')
      .set({ inviteCode: newInviteCode() })
      .where((eb) => eb.and({ crewId, userId }))
      .execute();
  }
  await announce(tx, [crewChanged(crewId)]);
}
