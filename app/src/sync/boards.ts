import type { Board, CrewDay, Nudge, Reaction } from '@crews/contract';
import type { Transaction } from '../store/transaction';
import type { CrewAction } from './outbox';
import { BOARDS } from './records';

export function changeBoard(
  tx: Transaction,
  crewId: string,
  change: (board: Board) => Board,
): void {
  const board = tx.record(BOARDS, crewId);
  if (board) tx.putRecord(BOARDS, crewId, change(board));
}

export function withDay(board: Board, userId: string, day: CrewDay): Board {
  const members = board.members.map((member) => {
    const outdated = member.days.some(
      ({ date, revision }) => date === day.date && revision > day.revision,
    );
    if (member.userId !== userId || outdated) return member;
    return { ...member, days: [...member.days.filter(({ date }) => date !== day.date), day] };
  });
  return { ...board, members };
}

function sameAim(a: Reaction | Nudge, b: Reaction | Nudge): boolean {
  return a.from === b.from && a.to === b.to && a.date === b.date;
}

export function withReaction(board: Board, reaction: Reaction): Board {
  const known = board.reactions.find((it) => sameAim(it, reaction));
  if (known && known.updatedAt > reaction.updatedAt) return board;
  return { ...board, reactions: [...board.reactions.filter((it) => it !== known), reaction] };
}

export function withNudge(board: Board, nudge: Nudge): Board {
  return { ...board, nudges: [...board.nudges.filter((it) => !sameAim(it, nudge)), nudge] };
}

function withBlock(board: Board, userId: string, blocked: boolean): Board {
  const shows = ({ from }: Reaction | Nudge) => !blocked || from !== userId;
  return {
    ...board,
    members: board.members.map((it) => (it.userId === userId ? { ...it, blocked } : it)),
    reactions: board.reactions.filter(shows),
    nudges: board.nudges.filter(shows),
  };
}

/** The board as it will be once the user's pending actions have arrived. */
export function withPending(cached: Board, from: string, pending: readonly CrewAction[]): Board {
  return pending.reduce((board, { name, input }): Board => {
    const { crew, members } = board;
    switch (name) {
      case 'mark':
        return withDay(board, from, { ...input, revision: Infinity });
      case 'react':
        return withReaction(board, { ...input, from });
      case 'nudge':
        return withNudge(board, { ...input, from, at: board.readAt });
      case 'setPauses':
        return {
          ...board,
          members: members.map((it) => (it.userId === from ? { ...it, pauses: input.spans } : it)),
        };
      case 'removeMember':
        return { ...board, members: members.filter(({ userId }) => userId !== input.userId) };
      case 'settleReport':
        return input.verdict === 'remove'
          ? { ...board, members: members.filter(({ userId }) => userId !== input.targetId) }
          : board;
      case 'block':
      case 'unblock':
        return withBlock(board, input.userId, name === 'block');
      case 'editCrew':
        return {
          ...board,
          crew: { ...crew, name: input.name ?? crew.name, color: input.color ?? crew.color },
        };
      default:
        return board;
    }
  }, cached);
}
