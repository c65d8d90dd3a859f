import { draftSchema, isWeekly, type Draft, type Habit } from '@crews/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { draftFrom, formOf, type Footing, type HabitForm } from './habitForm';

/**
 * A form that submits a checked `Draft`. `edited` is the habit whose rules are being changed. The
 * fields start again from `initial` when `subject` changes.
 */
export function useHabitForm(
  initial: Draft,
  edited?: Pick<Habit, 'start' | 'end' | 'weekStart'>,
  subject?: string,
) {
  const { ports } = usePhone();
  const { format } = useWords();
  const today = useToday();
  const footing: Footing = {
    start: edited?.start ?? today,
    cycleStart: initial.schedule.type === 'everyNDays' ? initial.schedule.startDate : today,
    weekStart:
      (isWeekly(initial.schedule) ? initial.schedule : edited)?.weekStart ??
      ports.locale.weekStart(),
  };
  const schema = z.custom<HabitForm>().transform((fields, context) => {
    // Encoding checks a value in its in-memory form, where dates are days and not text.
    const rules = draftSchema(today, edited);
    const checked = rules.safeEncode(draftFrom(fields, footing, format));
    for (const { path, message } of checked.error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
    return checked.success ? rules.decode(checked.data) : z.NEVER;
  });
  const form = useForm<HabitForm, unknown, Draft>({
    defaultValues: formOf(initial, footing, today, format),
    resolver: zodResolver(schema),
  });
  const startAgain = useEffectEvent(() => form.reset(formOf(initial, footing, today, format)));
  useEffect(() => startAgain(), [subject]);
  return { form, footing };
}
