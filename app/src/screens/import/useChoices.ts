import type { ImportChoice } from '@crews/core/import/index';
import { roomFor } from '@crews/core/import/room';
import { useState } from 'react';
import { PLAN } from '../../commands/plan';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { Prospect } from '../../import/prospects';
import type { Offer } from '../../import/readFile';
import { useToast } from '../../ui/Toast';

const isActive = ({ choice, canBeActive }: Prospect) => canBeActive && choice.active;

/** Which habits of an offer come, and how. The active ones never exceed the plan. */
export function useChoices({ prospects, foresee }: Offer) {
  const { t } = useWords();
  const toast = useToast();
  const room = roomFor(useHabits(), useSlot(PLAN), useToday());
  const [rows, setRows] = useState(() => prospects.map((prospect) => ({ prospect, wanted: true })));
  const coming = rows.flatMap(({ prospect, wanted }) =>
    wanted && prospect.hasNews ? prospect : [],
  );

  function choose(choice: ImportChoice, wanted: boolean) {
    const others = coming.filter((it) => it.choice.id !== choice.id && isActive(it));
    const overflows = wanted && choice.active && others.length >= room;
    if (overflows)
      toast({ text: room > 0 ? t('importing.preview.noRoom') : t('refusal.noFreeSlot') });
    const prospect = foresee(overflows ? { ...choice, active: false } : choice);
    setRows(rows.map((row) => (row.prospect.choice.id === choice.id ? { prospect, wanted } : row)));
  }

  const exceedsPlan = coming.filter(({ canBeActive }) => canBeActive).length > room;
  return { rows, coming, exceedsPlan, choose };
}
