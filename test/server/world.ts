import { randomUUID } from 'node:crypto';
import { boardRows, createClient, localTime, Refusal } from '@crews/contract';
import { createServer } from '@crews/server/createServer';
import { createPool } from '@crews/server/db/connection';
import pino from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createFakeAuth } from '../../dev/fakeAuth';
import { createMailbox } from '../../dev/server/standIns';
import { createTestDatabase } from './database';

/** A Tuesday. */
const START = Date.parse('2027-02-09T12:00:00Z');

export const LOCALE = { timeZone: 'UTC', language: 'en' };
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
  log = [];
  others = [];
  private phones = 0;

  async open() {
    this.database = await createTestDatabase(inject('template'));
    this.pool = createPool(this.database.url, 6);
    this.auth = await createFakeAuth(this.clock);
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
      ...deps,
      config: {
        SESSION_SECRET: 's'.repeat(32),
        TRUSTED_PROXIES: [],
        CLIENT_RATE_FACTOR: 1,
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
        return { ok: reply.statusCode === 200, text: async () => reply.body };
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
    return {
      crewId,
      code,
      people,
      tap,
      rows,
      mark: (person, fields) => person.mark(tap(person, fields)),
    };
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
