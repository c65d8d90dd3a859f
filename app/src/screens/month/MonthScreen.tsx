import { monthSpan } from '@crews/core';
import { useState } from 'react';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Overview } from '../Overview';
import { MonthCard } from './MonthCard';

export function MonthScreen() {
  const { format } = useWords();
  const today = useToday();
  const [offset, setOffset] = useState(0);
  const span = monthSpan(today, offset);
  return (
    <Overview
      period="month"
      span={span}
      title={format.title(span.from, 'month')}
      subtitle={format.date(span.from, 'year')}
      onStep={(step) => setOffset(offset + step)}
      leastCardWidth={136}
      renderCard={(habitId, width) => (
        <MonthCard habitId={habitId} month={span.from} today={today} width={width} />
      )}
    />
  );
}
