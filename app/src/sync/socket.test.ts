import { SOCKET } from '@crews/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepSocket } from './socket';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function kept() {
  const sockets = [];
  const onDown = vi.fn();
  function open() {
    const sent = [];
    sockets.push({
      sent,
      at: Date.now(),
      send: (text) => sent.push(JSON.parse(text).type),
      close() {},
    });
    return sockets.at(-1);
  }
  keepSocket({ open, onDown, token: async () => 'token', onMessage() {} });
  return { sockets, onDown };
}

test('a socket that goes silent is asked, and then replaced', async () => {
  const { sockets, onDown } = kept();
  const [first] = sockets;
  await first.onopen();
  for (const type of ['ready', 'pong']) {
    first.onmessage({ data: JSON.stringify({ type }) });
    vi.advanceTimersByTime(SOCKET.heartbeatMs);
  }
  expect([first.sent, sockets.length]).toEqual([['hello', 'ping', 'ping'], 1]);
  vi.advanceTimersByTime(SOCKET.heartbeatMs / 2);
  expect([onDown.mock.calls.length, sockets.length]).toEqual([1, 2]);
});

test('each failure waits longer, up to a minute, and never the same', () => {
  const { sockets } = kept();
  while (sockets.length < 20) {
    sockets.at(-1).onclose();
    vi.advanceTimersToNextTimer();
  }
  const waits = sockets.slice(1).map(({ at }, index) => at - sockets[index].at);
  waits.forEach((wait, failures) => {
    const longest = Math.min(60_000, 1000 * 2 ** failures);
    expect(wait).toSatisfy(() => wait >= longest / 2 && wait <= longest);
  });
  expect(new Set(waits.slice(-10)).size).toBeGreaterThan(5);
});
