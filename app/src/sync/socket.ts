import {
  phoneFrames,
  serverFrames,
  SOCKET,
  type PhoneMessage,
  type ServerMessage,
} from '@crews/contract';
import { backoffMs } from './backoff';

interface Options {
  open: () => WebSocket;
  token: () => Promise<string | undefined>;
  onMessage: (message: ServerMessage) => void;
  onDown: () => void;
}

export type LiveSocket = ReturnType<typeof keepSocket>;

/** Keeps one socket open and subscribed, through every failure, until it is stopped. */
export function keepSocket({ open, token, onMessage, onDown }: Options) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ready = false;
  let failures = 0;
  let crewIds: readonly string[] = [];

  const send = (message: PhoneMessage) => socket?.send(phoneFrames.write(message));

  function after(ms: number, next: () => void) {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  }

  function stop() {
    clearTimeout(timer);
    const closing = socket;
    [socket, ready] = [undefined, false];
    closing?.close();
  }

  function lose() {
    const wasReady = ready;
    stop();
    after(backoffMs(failures++), connect);
    if (wasReady) onDown();
  }

  /** A socket can die with no close event, so silence is asked about, and then given up on. */
  function expectLife() {
    after(SOCKET.heartbeatMs, () => {
      if (ready) send({ type: 'ping' });
      after(SOCKET.heartbeatMs / 3, lose);
    });
  }

  function receive(message: ServerMessage | null) {
    expectLife();
    if (message?.type === 'ready') {
      ready = true;
      for (const crewId of crewIds) send({ type: 'subscribe', crewId });
    }
    // Not at `ready`: a socket that is dropped right after that must still back off.
    if (message?.type === 'pong' || message?.type === 'mark') failures = 0;
    if (message) onMessage(message);
  }

  function connect() {
    const opened = (socket = open());
    expectLife();
    opened.onopen = async () => {
      const current = await token().catch(() => undefined);
      if (socket !== opened) return;
      if (current) send({ type: 'hello', token: current });
      else lose();
    };
    opened.onmessage = ({ data }) => socket === opened && receive(serverFrames.read(String(data)));
    opened.onclose = opened.onerror = () => socket === opened && lose();
  }

  connect();
  return {
    stop,
    isUp: () => ready,
    follow(wanted: readonly string[]) {
      if (ready) {
        for (const crewId of wanted)
          if (!crewIds.includes(crewId)) send({ type: 'subscribe', crewId });
        for (const crewId of crewIds)
          if (!wanted.includes(crewId)) send({ type: 'unsubscribe', crewId });
      }
      crewIds = wanted;
    },
  };
}
