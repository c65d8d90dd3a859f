import { CLOSE_CODES, serverFrames, SOCKET, type ServerMessage } from '@crews/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../../access';

/** One phone's socket. There are tens of thousands, so it holds as little as it can. */
export class Line {
  caller: Caller | null = null;
  /** The caller's session was found to stand. */
  admitted = false;
  /** A crew is false here while its membership is being checked. */
  readonly crews = new Map<string, boolean>();
  /** Messages are answered in order, one at a time. */
  turn: Promise<void> | null = null;
  private heard = true;
  private frames = 0;

  constructor(private readonly socket: WebSocket) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: ServerMessage): void {
    this.sendFrame(serverFrames.write(message));
  }

  /** A reader that falls behind is cut off. It reloads when it comes back, so it loses nothing. */
  sendFrame(frame: string): void {
    if (this.socket.bufferedAmount > SOCKET.unreadBytes) this.socket.terminate();
    else if (this.isOpen) this.socket.send(frame);
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  /** Only an admitted line counts as heard, so one that never says hello goes like a dead one. */
  noteFrame(): void {
    this.heard ||= this.admitted;
    if (++this.frames > SOCKET.messagesPerHeartbeat) this.close('overLimit');
  }

  admit(): void {
    this.admitted = this.heard = true;
    this.send({ type: 'ready' });
  }

  beat(): void {
    if (!this.heard) return this.socket.terminate();
    this.heard = false;
    this.frames = 0;
    this.socket.ping();
  }
}
