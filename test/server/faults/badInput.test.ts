import { api, CLOSE_CODES, errorsOf, phoneMessageSchema } from '@crews/contract';
import { APP_PATHS } from '@crews/server/features/site/associations';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { JPEG } from '../pictures';
import { openSocket } from '../sockets';
import { soundInputs } from '../soundInputs';
import { startSmtp } from '../stage/smtp';
import { forwarded, onStage } from '../stage/stage';
import { act, outcome, useWorld } from '../world';
import { LONG, TEST_MS } from './length';

const world = useWorld();
const RUNS = LONG ? 300 : 12;

/** As JSON text, since some have no value that would be written so. */
const badJson = fc.oneof(
  fc.constantFrom('1e999', '-0', '1e-400', '9007199254740993', '2147483648', '-2147483649', '0.5'),
  fc.constantFrom('{"__proto__":{"a":1}}', '{"toString":1}', '{"length":1e9}', '', '"', 'null'),
  fc.integer({ min: 1, max: 10_000 }).map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
  fc.integer({ min: 1, max: 5000 }).map((depth) => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
  fc.json({ maxDepth: 2 }),
  {
    weight: 4,
    arbitrary: fc
      .oneof(
        fc.string({
          unit: fc.constantFrom('a', '\0', '\ud800', '\udfff', '\u202e', "'", '\\', '%'),
        }),
        fc.string({ unit: 'binary', size: 'large' }),
        fc.constantFrom('0000-00-00', '0000-01-01', '2027-02-30', '9999-12-31', '+275760-09-13'),
        fc.date({ noInvalidDate: true }),
        fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-09T24:60:60Z'),
        fc.uuid(),
      )
      .map((value) => JSON.stringify(value)),
  },
);

const flaw = fc.record({ place: fc.nat(), json: badJson });

/** The value as JSON, with one of its parts at any depth replaced. */
function spoil(value, { place, json }) {
  let parts = 0;
  JSON.stringify(value, (_, part) => (parts++, part));
  let countdown = place % parts;
  return JSON.stringify(value, (_, part) => (countdown-- === 0 ? 'HERE' : part)).replace(
    '"HERE"',
    () => json,
  );
}

/** Also gives escapes that are not UTF-8. */
const inPath = ({ json }) =>
  encodeURIComponent(json.slice(0, 60).replaceAll('"', '').toWellFormed()).replace(
    /%5Cu(..)(..)/g,
    '%$1%$2',
  );

function spoilJpeg({ place, json }) {
  const jpeg = Buffer.from(JPEG);
  jpeg.write(json.slice(0, 8), place % jpeg.length);
  return jpeg;
}

function spoiledRequest({ method, path, params, body, takesJpeg }, input, bad, where) {
  const values = params?.encode(input) ?? {};
  const sound = body?.encode({ ...input, ...(input.actionId && act()) });
  const places = [
    ...Object.keys(values),
    'header',
    ...(method === 'GET' ? [] : Array(6).fill('body')),
  ];
  const place = places[where % places.length];
  const header = ['content-type', 'authorization', 'x-forwarded-for'][bad.place % 3];
  const [good, spoilt] = takesJpeg
    ? [JPEG, spoilJpeg(bad)]
    : [JSON.stringify(sound), spoil(sound ?? {}, bad)];
  return {
    method,
    path: path.replace(/:(\w+)/g, (_, name) => (name === place ? inPath(bad) : values[name])),
    headers: {
      'content-type': takesJpeg ? 'image/jpeg' : 'application/json',
      ...(place === 'header' && { [header]: `Bearer ${inPath(bad)}` }),
    },
    body: place === 'body' ? spoilt : good,
  };
}

async function tryEndpoint(server, name, endpoint) {
  const crew = await world.crew();
  const [admin, member] = crew.people;
  const inputFor = await soundInputs(crew, member);
  const allowed = ['ok', 'routeNotFound', ...errorsOf(endpoint)];
  const property = fc.asyncProperty(flaw, fc.nat(), async (bad, where) => {
    const request = spoiledRequest(endpoint, inputFor(name), bad, where);
    const headers = { authorization: `Bearer ${admin.token}`, ...forwarded(), ...request.headers };
    const { statusCode, body } = await server.origin.request({ ...request, headers });
    const text = await body.text();
    expect(statusCode, `${name} ${request.path} ${request.body}`.slice(0, 600)).toBeLessThan(500);
    expect(allowed, name).toContain(statusCode === 200 ? 'ok' : JSON.parse(text).code);
  });
  const seed = fc.readConfigureGlobal().seed + Object.keys(api).indexOf(name);
  await fc.assert(property, { numRuns: RUNS, seed, endOnFailure: true });

  // What was let in must not spoil what the others read.
  for (const read of ['memberships', 'board', 'photos']) {
    const result = await outcome(server.phone(member.token)[read](crew));
    expect(['ok', 'crewNotFound'], `${read} after ${name}`).toContain(result);
  }
}

async function trySocket(server, type) {
  const { crewId, people } = await world.crew();
  const [{ token }] = people;
  const message = { hello: { type, token }, ping: { type } }[type] ?? { type, crewId };
  const property = fc.asyncProperty(flaw, fc.boolean(), async (bad, binary) => {
    const socket = await openSocket(server, { headers: forwarded() });
    if (type !== 'hello') socket.send({ type: 'hello', token });
    socket.raw.send(spoil(message, bad), { binary });
    socket.raw.send('goodbye');
    expect([CLOSE_CODES.invalidMessage, CLOSE_CODES.unauthenticated, 1009]).toContain(
      await socket.closed,
    );
  });
  await fc.assert(property, { numRuns: RUNS });
}

async function tryPages(server) {
  const property = fc.asyncProperty(fc.constantFrom(...APP_PATHS), flaw, async (page, bad) => {
    const { statusCode, body } = await server.origin.request({
      method: 'GET',
      path: page.replace('*', inPath(bad)),
      headers: { ...forwarded(), 'accept-language': inPath(bad) },
    });
    await body.dump();
    expect(statusCode).toBeLessThan(500);
  });
  await fc.assert(property, { numRuns: RUNS });
}

test(
  'generated bad input at every endpoint, page and socket message is never a fault or a crash',
  async () => {
    world.now = Date.now();
    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const settings = {
      ...smtp.settings,
      SESSION_SECRET: world.server.services.config.SESSION_SECRET,
      IDENTITY_KEYS: JSON.stringify(world.auth.keySet),
    };
    await onStage(
      async ({ serve, release }) => {
        const server = await serve(settings, await release.standInMain());
        for (const [name, endpoint] of Object.entries(api))
          await tryEndpoint(server, name, endpoint);
        for (const { shape } of phoneMessageSchema.options)
          await trySocket(server, shape.type.value);
        await tryPages(server);
        expect(await server.stop()).toBe(0);
      },
      () => ({ ...world.database, drop() {} }),
    );
  },
  TEST_MS,
);
