import { setTimeout as sleep } from 'node:timers/promises';
import { serverFrames, SOCKET, type ServerMessage } from '@crews/contract';
import { crewsBySession, type Caller } from '../../access';
import type { Db } from '../../db/connection';
import { inGroups } from '../../db/inGroups';
import type { Line } from './line';
import type { Notice } from './notices';

/** Work on every line is done in slices of this many, so that no mark waits behind all of it. */
const SLICE = 200;

/** Time for one slice's pongs to come in before the next is pinged. */
const BETWEEN_PINGS_MS = 100;

class LinesByKey {
  private readonly groups = new Map<string, readonly Line[]>();

  of(key: string): readonly Line[] {
    return this.groups.get(key) ?? [];
  }

  add(key: string, line: Line): void {
    if (!this.of(key).includes(line)) this.groups.set(key, this.of(key).concat(line));
  }

  remove(key: string, line: Line): void {
    const others = this.of(key).filter((other) => other !== line);
    if (others.length > 0) this.groups.set(key, others);
    else this.groups.delete(key);
  }
}

function broadcast(lines: Iterable<Line>, message: ServerMessage): void {
  let frame;
  for (const line of lines) {
    if (line.admitted) line.sendFrame((frame ??= serverFrames.write(message)));
  }
}

/**
 * Who hears what on this process. A line is entered before its access is checked and hears nothing
 * until after, so a sign-out or removal that commits during the check still finds it.
 */
export class Switchboard {
  readonly lines = new Set<Line>();
  private readonly byUser = new LinesByKey();
  private readonly byCrew = new LinesByKey();
  private readonly crewsOf: (caller: Caller) => Promise<string[] | undefined>;

  constructor(db: Db) {
    this.crewsOf = inGroups(SLICE, async (callers: Caller[]) => {
      const sessionIds = callers.map(({ sessionId }) => sessionId);
      const standing = await crewsBySession(db, sessionIds);
      return sessionIds.map((id) => standing.get(id));
    });
  }

  async identify(line: Line, caller: Caller): Promise<void> {
    if (!line.isOpen) return;
    line.caller = caller;
    this.byUser.add(caller.userId, line);
    if (!(await this.crewsOf(caller))) return line.close('unauthenticated');
    line.admit();
    const admitted = this.byUser.of(caller.userId).filter((it) => it.admitted && it.isOpen);
    for (const oldest of admitted.slice(0, -SOCKET.perAccount)) oldest.close('overLimit');
  }

  async subscribe(line: Line, caller: Caller, crewId: string): Promise<void> {
    if (!line.crews.has(crewId)) line.crews.set(crewId, false);
    const crewIds = await this.crewsOf(caller);
    if (!crewIds) return line.close('unauthenticated');
    if (!crewIds.includes(crewId) || !line.crews.has(crewId)) return this.refuse(line, crewId);
    line.crews.set(crewId, true);
    this.byCrew.add(crewId, line);
    line.send({ type: 'subscribed', crewId });
  }

  unsubscribe(line: Line, crewId: string): void {
    line.crews.delete(crewId);
    this.byCrew.remove(crewId, line);
  }

  forget(line: Line): void {
    this.lines.delete(line);
    if (line.caller) this.byUser.remove(line.caller.userId, line);
    for (const crewId of line.crews.keys()) this.unsubscribe(line, crewId);
  }

  deliver(notice: Notice): void {
    if (notice.kind === 'crew') {
      const { message, except = [] } = notice;
      const mayHear = ({ caller }: Line) => caller && !except.includes(caller.userId);
      return broadcast(this.byCrew.of(message.crewId).filter(mayHear), message);
    }
    const lines = this.byUser.of(notice.userId);
    if (notice.kind === 'user') {
      const { message } = notice;
      if (message.type === 'departed') {
        for (const line of lines) this.unsubscribe(line, message.crewId);
      }
      return broadcast(lines, message);
    }
    for (const line of lines) {
      if (!notice.sessionId || notice.sessionId === line.caller?.sessionId) {
        line.close('unauthenticated');
      }
    }
  }

  async beat(): Promise<void> {
    for (const slice of this.slices()) {
      for (const line of slice) line.beat();
      if (slice.length === SLICE) await sleep(BETWEEN_PINGS_MS);
    }
  }

  /** Checks every session and subscription against the database. */
  async recheck(): Promise<void> {
    for (const slice of this.slices()) await Promise.all(slice.map((line) => this.check(line)));
  }

  reload(): void {
    broadcast(this.lines, { type: 'reload' });
  }

  private refuse(line: Line, crewId: string): void {
    this.unsubscribe(line, crewId);
    line.send({ type: 'refused', crewId });
  }

  private async check(line: Line): Promise<void> {
    if (!line.caller) return;
    // Noted first: the answer may be too old for what is subscribed while it is on its way.
    const crewIds = [...line.crews.keys()].filter((crewId) => line.crews.get(crewId));
    const allowed = await this.crewsOf(line.caller);
    if (!allowed) line.close('unauthenticated');
    for (const crewId of crewIds) if (!allowed?.includes(crewId)) this.refuse(line, crewId);
  }

  private *slices(): Generator<Line[]> {
    const lines = [...this.lines];
    while (lines.length > 0) yield lines.splice(-SLICE);
  }
}
