import { serverFrames, SOCKET, type ServerMessage } from '@crews/contract';
import { crewsBySession, type Caller } from '../../access';
import type { Db } from '../../db/connection';
import type { Line } from './line';
import type { Notice } from './notices';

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

  constructor(private readonly db: Db) {}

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

  /** Checks every session and subscription against the database, in one statement. */
  async recheck(): Promise<void> {
    // Noted first: the answer may be too old for what is subscribed while it is on its way.
    const held = [...this.lines].flatMap((line) => {
      const crewIds = [...line.crews.keys()].filter((crewId) => line.crews.get(crewId));
      return line.caller ? { line, sessionId: line.caller.sessionId, crewIds } : [];
    });
    if (held.length === 0) return;
    const standing = await crewsBySession(
      this.db,
      held.map(({ sessionId }) => sessionId),
    );
    for (const { line, sessionId, crewIds } of held) {
      const allowed = standing.get(sessionId);
      if (!allowed) line.close('unauthenticated');
      for (const crewId of crewIds) if (!allowed?.includes(crewId)) this.refuse(line, crewId);
    }
  }

  reload(): void {
    broadcast(this.lines, { type: 'reload' });
  }

  private refuse(line: Line, crewId: string): void {
    this.unsubscribe(line, crewId);
    line.send({ type: 'refused', crewId });
  }

  private async crewsOf({ sessionId }: Caller): Promise<string[] | undefined> {
    return (await crewsBySession(this.db, [sessionId])).get(sessionId);
  }
}
