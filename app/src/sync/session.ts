import {
  createClient,
  isTemporary,
  Refusal,
  type Account,
  type Client,
  type SignedIn,
} from '@crews/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Ports } from '../ports';
import { parseJson } from '../store/json';
import type { Collection } from '../store/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { ACCOUNT, BLOCKED, CREW_CACHES, FAREWELLS } from './records';
import { unlinkOthers } from './unlink';

const SECRET = 'session';

/** Secure storage takes about 2 KB, and a session that is dropped here still expires. */
const MAX_ENDED = 2;

/** Names the session's pushes, and ends them even when its token is no longer taken. */
const registration = z.object({ registrationId: z.string() });

const vaultSchema = z
  .object({
    current: registration
      .extend({ userId: z.string(), token: z.string(), renewAfter: z.number() })
      .nullable(),
    /** Signed out on this phone, while the server has yet to hear of it. */
    ended: z.array(registration.extend({ token: z.string().nullable() })),
  })
  .catch({ current: null, ended: [] });

type Vault = z.output<typeof vaultSchema>;

/** What belongs to whoever is signed in, and goes when they sign out. */
const CACHES: Collection<unknown>[] = [...CREW_CACHES, BLOCKED, FAREWELLS];

/** One account's way to the server and to the store. It never turns into another's. */
export interface Visit {
  userId: string;
  token: string;
  registrationId: string;
  client: Client;
  store: Store;
  /** Refuses once that account has signed out, so that a late reply leaves nothing behind. */
  write: Store['write'];
}

function throwIfTemporary(error: unknown): void {
  if (isTemporary(error)) throw error;
}

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions({ secrets, network, serverUrl, clock, newId }: Ports, store: Store) {
  const clientWith = (token: string | null) =>
    createClient({ baseUrl: serverUrl, fetch: network.fetch, token: () => token });
  const inTurn = pLimit(1);
  const readVault = async () => vaultSchema.parse(parseJson((await secrets.get(SECRET)) ?? ''));
  const changeVault = async (change: (vault: Vault) => Partial<Vault>) => {
    const vault = await readVault();
    await secrets.set(SECRET, JSON.stringify({ ...vault, ...change(vault) }));
  };

  function setAccount(tx: Transaction, account: Account | null) {
    for (const cache of CACHES)
      for (const id of tx.records(cache).keys()) tx.deleteRecord(cache, id);
    if (account) unlinkOthers(tx, account.id);
    tx.putSlot(ACCOUNT, account);
  }

  const replace = (next: Vault['current'], { refused = false } = {}) =>
    changeVault(({ current, ended }) => {
      if (!current) return { current: next };
      const last = {
        registrationId: current.registrationId,
        token: refused ? null : current.token,
      };
      return { current: next, ended: [...ended, last].slice(-MAX_ENDED) };
    });

  async function end() {
    await replace(null);
    await store.write((tx) => setAccount(tx, null));
  }

  async function current() {
    const session = (await readVault()).current;
    if (session?.userId === store.slot(ACCOUNT).get()?.id) return session;
    // A reinstall keeps the token and loses the store. A phone's backup does the opposite.
    await end();
    return null;
  }

  return {
    /** For what needs no account. */
    anonymous: clientWith(null),

    begin: ({ session, account }: SignedIn) =>
      inTurn(async () => {
        await replace({ ...session, userId: account.id, registrationId: newId() });
        await store.write((tx) => setAccount(tx, account));
      }),

    end: () => inTurn(end),

    /** For a session that the server has ended, if it is still the current one. */
    forget: (token: string) =>
      inTurn(async () => {
        if (token !== (await readVault()).current?.token) return;
        await replace(null, { refused: true });
        await end();
      }),

    async visit(): Promise<Visit | null> {
      const session = await inTurn(current);
      if (!session) return null;
      const { userId, token, registrationId } = session;
      const write: Store['write'] = (work) =>
        store.write((tx) => {
          if (tx.slot(ACCOUNT)?.id !== userId) throw new Refusal('unauthenticated');
          return work(tx);
        });
      return { userId, token, registrationId, client: clientWith(token), store, write };
    },

    /** Tells the server of sessions that ended here, and renews the current one when it is due. */
    async tend() {
      const { current: session, ended } = await inTurn(readVault);
      for (const { token, registrationId } of ended) {
        const client = clientWith(token);
        await client
          .signOut()
          .catch((error: unknown) => {
            throwIfTemporary(error);
            return client.forgetDevice({ registrationId });
          })
          .catch(throwIfTemporary);
        await inTurn(() =>
          changeVault((vault) => ({
            ended: vault.ended.filter((it) => it.registrationId !== registrationId),
          })),
        );
      }
      if (!session || clock.now() < session.renewAfter) return;
      const renewed = await clientWith(session.token).renewSession();
      await inTurn(() =>
        changeVault((vault) =>
          vault.current?.token === session.token ? { current: { ...session, ...renewed } } : {},
        ),
      );
    },
  };
}
