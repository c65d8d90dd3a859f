import { fitToPlan, isClockWrong, type Day } from '@crews/core';
import { z } from 'zod';
import { defineSlot } from '../store/records';
import type { Transaction } from '../store/transaction';

/** The plan in force, which `startPro` keeps true. Restore never writes it. */
export const PLAN = defineSlot('plan', z.enum(['free', 'pro']), 'free');

/** Ends every change to the habits or the plan, so that the limit always holds. */
export function keepWithinPlan(tx: Transaction, lockFrom: Day = tx.today): void {
  if (isClockWrong(tx.today)) return;
  for (const habit of fitToPlan(tx.habits(), tx.slot(PLAN), tx.today, lockFrom)) tx.putHabit(habit);
}
