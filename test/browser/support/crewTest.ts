import { createClient } from '@crews/contract';
import { pages } from '@crews/core/habit.fixture';
import { randomUUID } from 'node:crypto';
import { startDevServer } from '../../../dev/server';
import { createTestDatabase } from '../../server/database';
import { NOW } from './Phone';
import { expect, providePhones, test as base } from './test';

export { expect };

export const emailOf = (name) => `${name.toLowerCase()}@example.com`;

/** People who act through the API, for the parts of a story that a test does not look at. */
export function castOf({ url, dev }) {
  const clientWith = (token) => createClient({ baseUrl: url, fetch, token: () => token });

  async function person(name, timeZone = 'UTC') {
    const proof = await dev.identityToken({ provider: 'google', email: emailOf(name) });
    const { session, account } = await clientWith(null).signInWithGoogle({
      ...proof,
      timeZone,
      language: 'en',
    });
    const client = clientWith(session.token);
    await client.editProfile({ name, acceptTerms: true });
    return { ...client, id: account.id, token: session.token };
  }

  /** Bookworms, who read 20 pages a day. The first name is its admin's. */
  async function crew(...names) {
    const people = await Promise.all(names.map((name) => person(name)));
    await dev.grantPro({ email: emailOf(names[0]) });
    const crewId = randomUUID();
    const habit = {
      name: 'Read',
      kind: 'build',
      end: null,
      goal: pages(20, 2),
      schedule: { type: 'daily' },
    };
    const { inviteCode: code } = await people[0].startCrew({
      crewId,
      name: 'Bookworms',
      color: 'teal',
      weekStart: 1,
      habit,
    });
    for (const joiner of people.slice(1)) await joiner.joinCrew({ code });
    return { crewId, code, people };
  }

  return { person, crew };
}

export const test = base.extend({
  /** The real server, on a database of this test's own and at the phones' time. */
  server: async ({}, use) => {
    const database = await createTestDatabase(process.env.TEMPLATE_DATABASE);
    const server = await startDevServer({ databaseUrl: database.url });
    await server.dev.setClock({ now: Date.parse(NOW) });
    await use({ ...server, ...castOf(server), databaseUrl: database.url });
    await server.close();
    await database.drop();
  },

  // After the server, so that the phones are closed before it is.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  newPhone: async ({ server, browser, expectedErrors }, use) =>
    providePhones({ browser, expectedErrors }, use),

  /** Opens the phone of someone whom Apple and Google would sign in by that name. */
  phoneOf: async ({ newPhone, server }, use) =>
    use(async (name, { context, serverUrl = server.url, standIns, ...options } = {}) => {
      const phone = await newPhone(context);
      const at = new Date((await server.dev.clock()).now).toISOString();
      const person = { email: emailOf(name), cancels: false };
      return phone.open({ at, ...options, standIns: { serverUrl, person, ...standIns } });
    }),

  /** The same for a member of a crew, signed in and looking at the board. */
  boardOf: async ({ phoneOf }, use) =>
    use(async (name, options) => {
      const phone = await phoneOf(name, { path: '/crews', ...options });
      await phone.press('Already in a crew? Sign in', 'Continue with Google');
      await phone.heading('Members').waitFor();
      return phone;
    }),
});
