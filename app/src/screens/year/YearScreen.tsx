import { yearOf, yearSpan } from '@crews/core';
import { useState } from 'react';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Overview } from '../Overview';
import { LEAST_YEAR_WIDTH, YearCard } from './YearCard';

export function YearScreen() {
  const { t, format } = useWords();
  const today = useToday();
  const [offset, setOffset] = useState(0);
  const year = yearOf(today) + offset;
  const span = yearSpan(year);
  return (
    <Overview
      period="year"
      span={span}
      title={format.date(span.from, 'year')}
      subtitle={t('tabs.year')}
      onStep={(step) => setOffset(offset + step)}
      leastCardWidth={LEAST_YEAR_WIDTH}
      renderCard={(habitId, width) => (
        <YearCard titled="habit" habitId={habitId} year={year} today={today} width={width} />
      )}
    />
  );
}
