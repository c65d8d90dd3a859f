import { randomUUID } from 'node:crypto';
import { boardRows, createClient, localTime, Refusal } from '@crews/contract';
import { folderStorage } from '@crews/server/adapters/folder';
import { createServer } from '@crews/server/createServer';
import { createPool } from '@crews/server/db/connection';
import { operate } from '@crews/server/operator/commands';
import pino from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';
import { createFakeAuth } from '../../dev/fakeAuth';
import { createMailbox } from '../../dev/server/standIns';
import { FakePush } from '../fakePush';
import { createTestDatabase } from './database';
import { JPEG } from './pictures';

/** A Tuesday. */
const START = Date.parse('2027-02-09T12:00:00Z');

export const LOCALE = { timeZone: 'UTC', language: 'en' };
export const SITE = { OPERATOR_NAME: 'Example Ltd', CONTACT_EMAIL: 'hello@example.com' };
export const PAGES = {
  type: 'count',
  unit: 'pages',
  unitName: '',
  target: 20,
  minimum: 2,
  step: null,
};
export const READING = {
  name: 'Read',
  kind: 'build',
  end: null,
  goal: PAGES,
  schedule: { type: 'daily' },
};

export const act = (fields) => ({ actionId: randomUUID(), ...fields });

export const say = (photo, text) => ({ ...photo, commentId: randomUUID(), text });

export const newCrew = (habit = {}) => ({
  crewId: randomUUID(),
  name: 'Bookworms',
  color: 'teal',
  weekStart: 1,
  habit: { ...READING, ...habit },
});

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** `ok`, or the code that the request was refused with. */
export function outcome(request) {
  return request.then(
    () => 'ok',
    (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );
}

export function tally(outcomes) {
  return outcomes.reduce((counts, it) => ({ ...counts, [it]: (counts[it] ?? 0) + 1 }), {});
}

/** A server on a database of the file's own, with a clock that stands still until a test moves it. */
class World {
  now = START;
  clock = { now: () => this.now };
  mailbox = createMailbox();
  push = new FakePush();
  log = [];
  others = [];
  private phones = 0;

  async open() {
    this.database = await createTestDatabase(inject('template'));
    const url = new URL(this.database.url);
    // No test here stops PostgreSQL, so no commit needs to wait for the disk.
    url.searchParams.set('options', '-c synchronous_commit=off');
    // Each of the file's servers listens to it. Its deadlines lie beyond any jump of a faked timer.
    this.pool = createPool(url.href, 6, 600).setMaxListeners(0);
    this.auth = await createFakeAuth(this.clock);
    this.photoStorage = folderStorage(this.database.photoFolder);
    this.server = await this.start();
  }

  async close() {
    await this.server?.http.close();
    await this.pool?.end();
    await this.database?.drop();
  }

  private async start(deps = {}) {
    const server = await createServer({
      pool: this.pool,
      clock: this.clock,
      logger: pino({}, { write: (line) => this.log.push(line) }),
      mailer: this.mailbox,
      apple: this.auth.apple,
      google: this.auth.google,
      photoStorage: this.photoStorage,
      pushSenders: { ios: this.push, android: this.push },
      stores: {},
      ...deps,
      config: {
        SESSION_SECRET: 's'.repeat(32),
        OTHER_SESSION_SECRETS: [],
        TRUSTED_PROXIES: [],
        CLIENT_RATE_FACTOR: 1,
        site: SITE,
        ...deps.config,
      },
    });
    return { ...server, url: await server.http.listen({ host: '127.0.0.1', port: 0 }) };
  }

  /** One more server on the same database, for the rest of the test. */
  async otherServer(deps) {
    this.others.push(await this.start(deps));
    return this.others.at(-1);
  }

  at(instant) {
    this.now = Date.parse(instant);
  }

  today(timeZone = 'UTC') {
    return localTime(this.now, timeZone).day;
  }

  /** The app's client, from an address of its own. */
  phone(token = null, server = this.server, remoteAddress = `2001:db8:${++this.phones}::1`) {
    return createClient({
      baseUrl: '',
      token: () => token,
      async fetch(url, { method, headers, body }) {
        const reply = await server.http.inject({ url, method, headers, body, remoteAddress });
        return {
          ok: reply.statusCode === 200,
          text: async () => reply.body,
          arrayBuffer: async () => reply.rawPayload,
        };
      },
    });
  }

  async signIn(email = `${randomUUID()}@example.com`, timeZone = 'UTC') {
    const identityToken = await this.auth.mint('google', email);
    const { session, account } = await this.phone().signInWithGoogle({
      ...LOCALE,
      timeZone,
      identityToken,
    });
    return { ...this.phone(session.token), id: account.id, token: session.token, email, timeZone };
  }

  async person({ name = 'Someone', timeZone, pro = false } = {}) {
    const person = await this.signIn(undefined, timeZone);
    await person.editProfile({ name, acceptTerms: true });
    if (pro) await this.setProUntil(person, Date.parse('2100-01-01'));
    return person;
  }

  setProUntil(person, until) {
    return this.pool.query('update users set pro_until = $2 where id = $1', [person.id, until]);
  }

  /** A crew with an admin in the first zone, and a member in each of the others. */
  async crew({ zones = ['UTC', 'UTC'], habit } = {}) {
    const people = await times(zones.length, (index) =>
      this.person({ name: `Member ${index}`, timeZone: zones[index], pro: index === 0 }),
    );
    const { crew, inviteCode: code } = await people[0].startCrew(newCrew(habit));
    for (const person of people.slice(1)) await person.joinCrew({ code });
    const crewId = crew.id;
    const tap = (person, fields) =>
      act({
        crewId,
        date: this.today(person.timeZone),
        status: 'full',
        count: null,
        updatedAt: this.now,
        ...fields,
      });
    const rows = async (viewer = people[0]) =>
      boardRows(await viewer.board({ crewId }), viewer.id, this.now);
    /** Gives what was sent, which also names the photo in any other request. */
    const post = async (person, fields) => {
      const sent = {
        crewId,
        photoId: randomUUID(),
        date: this.today(),
        jpeg: JPEG,
        size: 'full',
        ...fields,
      };
      await person.postPhoto(sent);
      return sent;
    };
    return {
      crewId,
      code,
      post,
      people,
      tap,
      rows,
      mark: (person, fields) => person.mark(tap(person, fields)),
    };
  }

  async register(person, fields) {
    const device = {
      registrationId: randomUUID(),
      platform: 'ios',
      deviceToken: randomUUID(),
      sandbox: false,
      ...fields,
    };
    await person.registerDevice(device);
    return device;
  }

  /** Waits for every job that is due. */
  jobsDone() {
    const due = `select from pgboss.job where state < 'completed' and start_after <= now()`;
    return expect.poll(async () => (await this.pool.query(due)).rowCount).toBe(0);
  }

  /** Those handed to the gateway since the last look. */
  async pushes() {
    await this.jobsDone();
    return this.push.sent.splice(0);
  }

  async operate(...words) {
    return (await operate(this.server.services, words.map(String))).join('\n');
  }

  /** Every row of every table, as text. */
  async dump() {
    const { rows: tables } = await this.pool.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    const all = tables.map(
      ({ tablename }) => `select '${tablename}' || t::text as row from ${tablename} t`,
    );
    const { rows } = await this.pool.query(`${all.join(' union all ')} order by 1`);
    return rows.map(({ row }) => row).join('\n');
  }
}

export function useWorld() {
  const world = new World();
  beforeAll(() => world.open());
  beforeEach(() => void (world.now = START));
  afterEach(() => Promise.all(world.others.splice(0).map(({ http }) => http.close())));
  afterAll(() => world.close());
  return world;
}
