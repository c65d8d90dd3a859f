import { changeSettings } from '@crews/app/src/commands/settings';
import { variable } from '@crews/app/src/store/watched';
import { crashOf } from '@crews/app/src/usage/crashOf';
import { startUsage } from '@crews/app/src/usage/startUsage';
import { Unreachable } from '@crews/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testStore } from './support/testStore';

function usageOn(store, sendUsage) {
  const diagnostics = { appVersion: '1.0.0', platform: 'ios', onUncaught: () => () => undefined };
  const usage = startUsage(
    { store, ports: { active: variable(false), diagnostics } },
    { anonymous: { sendUsage } },
  );
  onTestFinished(usage.stop);
  return usage;
}

test('a crash report has the type and the frames of a Hermes stack, and nothing that was typed', () => {
  const error = new RangeError('No habit "Quit\n    at Gambling (secret.js:1:2)"');
  error.stack = `${error}\n    at streakOf (address at /var/containers/1F2E/main.jsbundle:1:4711)\n    at forEach (native)`;
  expect(crashOf(error, 'Today')).toEqual({
    type: 'RangeError',
    screen: 'Today',
    frames: [{ name: 'streakOf', line: 1, column: 4711 }],
  });
  expect(crashOf('Quit gambling', null)).toEqual({ type: 'Error', screen: null, frames: [] });
});

test.each([
  ['goes out after a restart', [], ['TypeError', 'RangeError']],
  ['is discarded by switching off', [false, true], ['RangeError']],
])('what could not be sent %s', async (_, switches, types) => {
  const { store } = await testStore();
  const offline = vi.fn().mockRejectedValue(new Unreachable('network'));
  const first = usageOn(store, offline);
  await first.crash(new TypeError());
  await expect.poll(() => offline.mock.settledResults).toHaveLength(1);
  for (const analyticsOn of [true, ...switches]) await changeSettings(store, { analyticsOn });
  first.stop();

  const sent = [];
  await usageOn(store, async ({ crashes }) => sent.push(...crashes.map(({ type }) => type))).crash(
    new RangeError(),
  );
  await expect.poll(() => sent).toEqual(types);
});
