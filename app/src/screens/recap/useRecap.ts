import { monthSpan, toIsoDate, yearOf, yearSpan } from '@crews/core';
import { recapOf } from '@crews/core/insights/recap';
import { totalsOf } from '@crews/core/insights/totals';
import { useMemo } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import type { Routes } from '../../navigation/routes';
import type { Store } from '../../store/store';
import { useEntries } from '../insights/useEntries';
import { MOST_TOTALS, recapCards } from './recapCards';

function subjectOf(store: Store, { t, format }: Words, wanted: Routes['Recap']) {
  const today = store.today.get();
  if (wanted.period === 'challenge') {
    const tracked = store.tracked(wanted.habitId).get();
    const { name, start = today, end } = tracked?.habit ?? {};
    const recap = recapOf(tracked ? [tracked] : [], { from: start, to: end ?? today }, today);
    return { today, recap, year: null, title: joinPhrases(name, t('challenge.complete')) };
  }
  const year = wanted.period === 'year' ? yearOf(wanted.day) : null;
  const span = year === null ? monthSpan(wanted.day) : yearSpan(year);
  const lives = store.habits.get().flatMap(({ id }) => store.tracked(id).get() ?? []);
  const period = format.date(span.from, year === null ? 'monthWithYear' : 'year');
  const title = format.capital(span.to > today ? t('recap.soFar', { period }) : period);
  return { today, recap: recapOf(lives, span, today), year, title };
}

/** A recap as it stood when it was opened. Its cards are null until the counts have been read. */
export function useRecap(wanted: Routes['Recap']) {
  const { store, ports } = usePhone();
  const words = useWords();
  const subject = useMemo(() => subjectOf(store, words, wanted), [store, words, wanted]);

  // What was logged against a limit is nothing to boast of, so only targets are added up.
  const counted = (subject.recap?.habits ?? [])
    .filter(({ habit }) => habit.goals.some(({ rule }) => rule.type === 'count'))
    .slice(0, MOST_TOTALS);
  const reading = useEntries(counted.map(({ habit }) => habit.id));
  const { entries } = reading;

  const cards = useMemo(() => {
    const { recap, year, today } = subject;
    if (!recap) return [];
    if (!entries) return null;
    const totals = recap.habits.flatMap(({ habit }) =>
      totalsOf(habit, entries[habit.id] ?? [], recap.span, today).map((total) => ({
        ...total,
        habit,
      })),
    );
    return recapCards({ words, recap, year, totals, weekStart: ports.locale.weekStart() });
  }, [subject, entries, words, ports]);

  const fileName = `recap-${toIsoDate(subject.recap?.span.from ?? subject.today)}`;
  return { title: subject.title, fileName, cards, reading };
}
