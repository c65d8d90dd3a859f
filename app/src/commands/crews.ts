import { Unreachable, type api, type Input, type Membership } from '@crews/contract';
import type { Phone } from '../phone';
import type { Store } from '../store/store';
import { followMembership, linkHabit } from '../sync/crewHabit';
import { dropQueued, enqueue, type CrewAction } from '../sync/outbox';
import { ACCOUNT, CHOSEN_CREW, FAREWELLS } from '../sync/records';
import type { Visit } from '../sync/session';
import { quitCrew } from '../sync/unlink';
import { changeHabits, requireFreeSlot } from './habits';
import { keepWithinPlan } from './plan';

/** `habitId` is the habit to share, with its history; without one, the crew's becomes a new one. */
async function enterCrew(
  { ports, store, crews, accountPro, usage }: Phone,
  habitId: string | undefined,
  enter: (visit: Visit) => Promise<Membership>,
): Promise<string> {
  if (!habitId) await store.read(async (reader) => requireFreeSlot(reader));
  await accountPro.offerProof();
  const crewId = await crews.inTurn(async (visit) => {
    // A leave that is still waiting frees a place, and must not arrive after coming back.
    if (!(await crews.send(visit))) throw new Unreachable('network');
    const membership = await enter(visit);
    await visit.write(async (tx) => {
      await linkHabit(
        tx,
        visit.userId,
        membership,
        habitId ? { existing: habitId } : { fresh: ports.newId() },
      );
      await followMembership(tx, membership);
      tx.deleteRecord(FAREWELLS, membership.crew.id);
      keepWithinPlan(tx);
    });
    usage.count(membership.founder ? 'crewStarted' : 'crewJoined');
    return membership.crew.id;
  });
  await crews.sync('account', 'crews');
  return crewId;
}

export function startCrew(
  phone: Phone,
  crew: Input<typeof api.startCrew>,
  habitId?: string,
): Promise<string> {
  return enterCrew(phone, habitId, ({ client }) => client.startCrew(crew));
}

export function joinCrew(phone: Phone, code: string, habitId?: string): Promise<string> {
  return enterCrew(
    phone,
    habitId,
    async ({ client }) => (await client.joinCrew({ code })).membership,
  );
}

export function leaveCrew(
  store: Store,
  crewId: string,
  how: 'leaveCrew' | 'deleteCrew' = 'leaveCrew',
): Promise<void> {
  return changeHabits(store, (tx) => quitCrew(tx, crewId, how));
}

/** Puts an action in the outbox. It shows as pending until the server has it. */
export function actInCrew(store: Store, action: CrewAction): Promise<void> {
  return store.write((tx) => {
    const account = tx.slot(ACCOUNT);
    if (account) enqueue(tx, account.id, action);
  });
}

export function chooseCrew(store: Store, crewId: string): Promise<void> {
  return store.write((tx) => tx.putSlot(CHOSEN_CREW, crewId));
}

export function dismissRefusals(store: Store): Promise<void> {
  return store.write((tx) =>
    dropQueued(tx, ({ userId, refused }) => refused !== null && userId === tx.slot(ACCOUNT)?.id),
  );
}

export function dismissFarewell(store: Store, crewId: string): Promise<void> {
  return store.write((tx) => tx.deleteRecord(FAREWELLS, crewId));
}
