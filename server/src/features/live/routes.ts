import { phoneFrames, Refusal, SOCKET, SOCKET_PATH, type PhoneMessage } from '@crews/contract';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import { Line } from './line';
import { listenForNotices } from './listener';
import { Switchboard } from './switchboard';

/** No reply follows an upgrade, and the socket would hold on to it for as long as it is open. */
async function releaseReply(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.ws) reply.raw.detachSocket(request.socket);
}

export async function serveSockets(http: FastifyInstance, services: Services) {
  const { db, tokens, logger, metrics } = services;
  const switchboard = new Switchboard(db);

  async function answer(line: Line, message: PhoneMessage | null): Promise<void> {
    if (!line.isOpen) return;
    if (!message) return line.close('invalidMessage');
    if (!line.caller) {
      const caller = message.type === 'hello' && (await tokens.verify(message.token));
      return caller ? switchboard.identify(line, caller) : line.close('unauthenticated');
    }
    switch (message.type) {
      case 'hello':
        return line.close('invalidMessage');
      case 'subscribe':
        return switchboard.subscribe(line, line.caller, message.crewId);
      case 'unsubscribe':
        return switchboard.unsubscribe(line, message.crewId);
      case 'ping':
        return line.send({ type: 'pong' });
    }
  }

  // These are a phone's broken or oversized frames, and ws has begun to close with their code.
  const noteBreak = (err: Error) => logger.info({ err }, 'socket broke');

  function accept(socket: WebSocket): void {
    const line = new Line(socket);
    const noteFrame = () => line.noteFrame();
    switchboard.lines.add(line);
    // The plugin's own listener would keep the whole upgrade request in memory.
    socket.removeAllListeners('error').on('error', noteBreak);
    socket.on('close', () => switchboard.forget(line));
    socket.on('ping', noteFrame).on('pong', noteFrame);
    socket.on('message', (data) => {
      noteFrame();
      if (!line.isOpen) return;
      const message = phoneFrames.read(String(data));
      line.turn = Promise.resolve(line.turn)
        .then(() => answer(line, message))
        .catch((err: unknown) => {
          logger.error({ err }, 'socket message failed');
          line.close('serverFault');
        });
    });
  }

  await http.register(websocket, {
    options: { maxPayload: SOCKET.messageBytes },
    // A closing handshake would make the shutdown wait for phones that have gone silent.
    preClose: async () => http.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  http.addHook('onRequest', (request, _, next) => {
    // The plugin would accept an upgrade on any route, and log the path that was asked for.
    const astray = request.ws && request.routeOptions.url !== SOCKET_PATH;
    next(astray ? new Refusal('routeNotFound') : undefined);
  });
  http.get(SOCKET_PATH, { websocket: true, preHandler: releaseReply }, accept);

  const listener = await listenForNotices(services, switchboard);
  http.addHook('onClose', listener.stop);
  const { isListening } = listener;
  metrics.gauge('sockets', 'Open sockets', () => switchboard.lines.size);
  metrics.gauge('database_up', 'Whether live events are heard', () => Number(isListening()));

  return {
    isListening,
    async heartbeat(): Promise<void> {
      await switchboard.beat();
      await switchboard.recheck();
    },
  };
}
