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
import { ACCOUNT, BOARDS, FAREWELLS, MEMBERSHIPS } from './records';

const SECRET = 'session';

/** Secure storage takes about 2 KB, and a session that is dropped here still expires. */
const MAX_ENDED = 2;

const vaultSchema = z
  .object({
    current: z.object({ userId: z.string(), token: z.string(), renewAfter: z.number() }).nullable(),
    /** Signed out on this phone, while the server has yet to hear of it. */
    ended: z.array(z.string()),
  })
  .catch({ current: null, ended: [] });

type Vault = z.output<typeof vaultSchema>;

/** What belongs to whoever is signed in, and goes when they sign out. */
const CACHES: Collection<unknown>[] = [MEMBERSHIPS, BOARDS, FAREWELLS];

/** One account's way to the server and to the store. It never turns into another's. */
export interface Visit {
  userId: string;
  token: string;
  client: Client;
  store: Store;
  /** Refuses once that account has signed out, so that a late reply leaves nothing behind. */
  write: Store['write'];
}

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions({ secrets, network, serverUrl, clock }: Ports, store: Store) {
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
    tx.putSlot(ACCOUNT, account);
  }

  const replace = (next: Vault['current']) =>
    changeVault(({ current, ended }) => ({
      current: next,
      ended: current ? [...ended, current.token].slice(-MAX_ENDED) : ended,
    }));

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
        await replace({ ...session, userId: account.id });
        await store.write((tx) => setAccount(tx, account));
      }),

    end: () => inTurn(end),

    /** For a session that the server has ended, if it is still the current one. */
    forget: (token: string) =>
      inTurn(async () => {
        if (token !== (await readVault()).current?.token) return;
        await changeVault(() => ({ current: null }));
        await end();
      }),

    async visit(): Promise<Visit | null> {
      const session = await inTurn(current);
      if (!session) return null;
      const { userId, token } = session;
      const write: Store['write'] = (work) =>
        store.write((tx) => {
          if (tx.slot(ACCOUNT)?.id !== userId) throw new Refusal('unauthenticated');
          return work(tx);
        });
      return { userId, token, client: clientWith(token), store, write };
    },

    /** Tells the server of sessions that ended here, and renews the current one when it is due. */
    async tend() {
      const { current: session, ended } = await inTurn(readVault);
      for (const token of ended) {
        await clientWith(token)
          .signOut()
          .catch((error: unknown) => {
            if (isTemporary(error)) throw error;
          });
        await inTurn(() =>
          changeVault((vault) => ({ ended: vault.ended.filter((it) => it !== token) })),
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
