import { standingOf, type HabitKind } from '@crews/core';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { Chips } from '../../ui/Choices';

interface Props {
  /** Only habits of this kind are offered. */
  kind?: HabitKind;
  /** Said when an existing habit is chosen. */
  note: string;
  /** Undefined is a new habit. */
  value: string | undefined;
  onChange: (habitId: string | undefined) => void;
}

/** A new habit for the crew, or one that the user already keeps. */
export function HabitChoice({ kind, note, value, onChange }: Props) {
  const { t } = useWords();
  const today = useToday();
  const own = useHabits().filter(
    (habit) =>
      habit.crewId === null &&
      habit.kind === (kind ?? habit.kind) &&
      standingOf(habit, today) === 'active',
  );
  if (own.length === 0) return null;
  return (
    <Section title={t('crews.whichHabit')} note={value ? note : null}>
      <Card>
        <Chips
          label={t('crews.whichHabit')}
          value={value}
          onChange={onChange}
          options={[
            { value: undefined, label: t('crews.newHabit') },
            ...own.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      </Card>
    </Section>
  );
}
