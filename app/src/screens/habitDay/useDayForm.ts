import {
  countSchema,
  decideMark,
  noteSchema,
  sameMark,
  type Entry,
  type Goal,
  type Mark,
  type MarkAction,
} from '@crews/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';

/** What the user has changed. The rest follows the store, so a mark made elsewhere shows up here. */
interface Edits {
  date: number;
  mark?: Mark;
  typedCount?: string;
  note?: string;
}

export type DayForm = ReturnType<typeof useDayForm>;

export function useDayForm(goal: Goal, entry: Entry) {
  const { format } = useWords();
  const { date } = entry;
  const [edits, setEdits] = useState<Edits>({ date });
  if (edits.date !== date) setEdits({ date });

  const mark = edits.mark ?? entry;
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

    act(action: MarkAction) {
      setEdits({ ...edits, mark: decideMark(goal, mark, action), typedCount: undefined });
    },
    typeCount(typedCount: string) {
      const { success, data: count } = readCount(typedCount);
      setEdits({
        ...edits,
        typedCount,
        mark: success ? decideMark(goal, mark, { type: 'count', count }) : mark,
      });
    },
    typeNote(typed: string) {
      setEdits({ ...edits, note: typed });
    },
  };
}
