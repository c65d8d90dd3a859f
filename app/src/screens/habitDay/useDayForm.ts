import {
  countSchema,
  decideMark,
  noteSchema,
  sameMark,
  type Entry,
  type Goal,
  type Status,
} from '@crews/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';

/** What the user has changed. The rest follows the store, so a mark made elsewhere shows up here. */
interface Edits {
  date: number;
  /** First this is applied to the stored mark, and then the choice, so no choice costs the count. */
  count?: number | null;
  choice?: Status;
  typedCount?: string;
  note?: string;
}

export type DayForm = ReturnType<typeof useDayForm>;

export function useDayForm(goal: Goal, entry: Entry) {
  const { format } = useWords();
  const { date } = entry;
  const [edits, setEdits] = useState<Edits>({ date });
  if (edits.date !== date) setEdits({ date });

  const counted =
    edits.count === undefined
      ? entry
      : decideMark(goal, entry, { type: 'count', count: edits.count });
  const mark = edits.choice
    ? decideMark(goal, counted, { type: 'choose', status: edits.choice })
    : counted;
  const note = edits.note ?? entry.note;
  const readCount = (typed: string) => countSchema.nullable().safeParse(format.readCount(typed));
  const countError = readCount(edits.typedCount ?? '').error?.issues[0]?.message;
  const changes = {
    action: sameMark(mark, entry) ? undefined : ({ type: 'set', mark } as const),
    note: note.trim() === entry.note ? undefined : note,
  };

  return {
    mark,
    note,
    countText: edits.typedCount ?? format.countField(mark.count),
    countError,
    noteError: noteSchema.safeParse(note).error?.issues[0]?.message,
    changes,
    unsaved: changes.action !== undefined || changes.note !== undefined || countError !== undefined,

    choose(choice: Status) {
      setEdits({ ...edits, choice, typedCount: undefined });
    },
    add(amount: number) {
      const { status, count } = decideMark(goal, mark, { type: 'add', amount });
      setEdits({
        date,
        note: edits.note,
        count,
        choice: status === 'minimum' ? status : undefined,
      });
    },
    typeCount(typedCount: string) {
      const { success, data: count } = readCount(typedCount);
      setEdits({ ...edits, typedCount, ...(success && { count, choice: undefined }) });
    },
    dropMark() {
      setEdits({ date, note: edits.note });
    },
    typeNote(typed: string) {
      setEdits({ ...edits, note: typed });
    },
  };
}
