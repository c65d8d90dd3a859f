import { api, CLOSE_CODES, errorsOf, phoneMessageSchema, SOCKET_PATH } from '@crews/contract';
import { expect, test } from 'vitest';
import { openSocket } from './sockets';
import { soundInputs } from './soundInputs';
import { act, outcome, useWorld } from './world';

const world = useWorld();

/** Written out here, so that loosening a level in the contract fails a test. */
const LEVELS = {
  public:
    'signInMethods appleNonce signInWithApple signInWithGoogle sendEmailCode signInWithEmail previewInvite forgetDevice sendUsage',
  admin:
    'editCrew deleteCrew removeMember removedMembers allowBack replaceInviteCodes moderationQueue settleReport',
  member:
    'mark ownDays setPauses board react nudge muteCrew photos postPhoto photoFile reactToPhoto comments postComment deleteComment deletePhoto report',
  account:
    'account editProfile renewSession verifyPurchase registerDevice blockedPeople block unblock memberships startCrew joinCrew leaveCrew signOut deleteAccount',
};

const shutOut = { account: 'unauthenticated', member: 'unauthenticated', admin: 'unauthenticated' };
const outside = { member: 'crewNotFound', admin: 'crewNotFound' };
const hidden = 'photoNotFound';

const PAGES =
  '/ /today /month /year /crews /habit/* /join/* /crew/* /pro/* /privacy /terms /delete-account';

const CALLERS = [
  [
    'someone with a made-up token',
    shutOut,
    async () => ({ ...world.phone('a.b.c'), token: 'a.b.c' }),
  ],
  [
    'a member who signed out',
    shutOut,
    ({ people: [, , member] }) => member.signOut().then(() => member),
  ],
  ['a stranger', outside, () => world.person()],
  ["another crew's admin", outside, async () => (await world.crew()).people[0]],
  [
    'a removed member',
    outside,
    ({ crewId, people: [admin, , member] }) =>
      admin.removeMember(act({ crewId, userId: member.id })).then(() => member),
  ],
  ['a plain member', { admin: 'adminOnly' }, async ({ people }) => people[2]],
  [
    'a blocked member',
    {
      admin: 'adminOnly',
      photoFile: hidden,
      reactToPhoto: hidden,
      comments: hidden,
      postComment: hidden,
    },
    ({ people: [, author, member] }) => author.block(act({ userId: member.id })).then(() => member),
  ],
];

test('every route is in the contract, at the level that is meant', () => {
  const levels = Object.entries(LEVELS).flatMap(([level, names]) =>
    names.split(' ').map((name) => `${name} ${level}`),
  );
  expect(
    Object.entries(api)
      .map(([name, { access }]) => `${name} ${access}`)
      .sort(),
  ).toEqual(levels.sort());

  const routes = [
    ...Object.values(api),
    ...[SOCKET_PATH, '/health/live', '/health/ready', ...PAGES.split(' ')].map((path) => ({
      method: 'GET',
      path,
    })),
  ];
  const { http } = world.server;
  expect(routes.filter(({ method, path }) => !http.hasRoute({ method, url: path }))).toEqual([]);
  expect(http.printRoutes().match(/GET|POST|PUT|PATCH|DELETE/g)).toHaveLength(routes.length);
});

test.each(CALLERS)('every socket message and route, as %s', async (_, refusals, become) => {
  const crew = await world.crew({ zones: ['UTC', 'UTC', 'UTC'] });
  const { crewId, people } = crew;
  const inputFor = await soundInputs(crew, people[1]);
  let caller = await become(crew);

  const answers = {};
  for (const type of phoneMessageSchema.options.map(({ shape }) => shape.type.value)) {
    const socket = await openSocket(world.server);
    if (type !== 'hello') socket.send({ type: 'hello', token: caller.token });
    socket.send({ type, token: caller.token, crewId });
    socket.raw.send('goodbye');
    const refused = (await socket.closed) === CLOSE_CODES.unauthenticated;
    const replies = socket.heard.filter((it) => !/Changed|departed/.test(it.type));
    answers[type] = [...replies.map((it) => it.type), ...(refused ? ['closed'] : [])].join();
  }
  const subscribe = refusals.member ? 'ready,refused' : 'ready,subscribed';
  expect(answers).toEqual(
    refusals.account
      ? { hello: 'closed', subscribe: 'closed', unsubscribe: 'closed', ping: 'closed' }
      : { hello: 'ready', subscribe, unsubscribe: 'ready', ping: 'ready,pong' },
  );

  await world.jobsDone();
  for (const [level, names] of Object.entries(LEVELS)) {
    const before = await world.dump();
    for (const name of names.split(' ')) {
      const result = await outcome(caller[name](inputFor(name)));
      const notAboutAccess = ['ok', 'rateLimited', ...(api[name].errors ?? [])];
      const refusal = refusals[level] ?? refusals[name];
      expect(refusal ? [refusal] : notAboutAccess, name).toContain(result);
      expect(['ok', ...errorsOf(api[name])]).toContain(result);
      if (name === 'signOut' && result === 'ok') caller = await world.signIn(caller.email);
    }
    if (refusals[level]) expect(await world.dump()).toBe(before);
  }
  const { photos } = await people[1].photos({ crewId });
  expect(photos, "another's photo and comment").toMatchObject([{ commentCount: 1 }]);
});

test('a socket must say hello first', async () => {
  const { crewId } = await world.crew();
  const socket = await openSocket(world.server);
  socket.send({ type: 'subscribe', crewId });
  expect([await socket.closed, socket.heard]).toEqual([CLOSE_CODES.unauthenticated, []]);
});

test("another user's id in a request never changes whose data is written", async () => {
  const { crewId, people, tap } = await world.crew({ zones: ['UTC', 'UTC', 'UTC'] });
  const [victim, sender, third] = people;
  const theirRows = async () =>
    (await world.dump()).split('\n').filter((row) => row.includes(victim.id));
  const before = await theirRows();
  const claims = {
    id: victim.id,
    userId: victim.id,
    from: victim.id,
    senderId: victim.id,
    proUntil: 9e12,
  };

  for (const { method, path, body } of [
    api.mark,
    api.setPauses,
    api.react,
    api.nudge,
    api.editProfile,
    api.leaveCrew,
  ]) {
    const honest = body.encode({
      ...tap(sender),
      to: third.id,
      emoji: '🔥',
      spans: [],
      name: 'Mallory',
    });
    const reply = await world.server.http.inject({
      method,
      url: path.replace(':crewId', crewId),
      headers: { authorization: `Bearer ${sender.token}` },
      body: { ...honest, ...claims },
    });
    expect([reply.statusCode, await theirRows()]).toEqual([200, before]);
  }
  expect((await sender.account()).pro.until).toBeLessThan(claims.proUntil);
});
