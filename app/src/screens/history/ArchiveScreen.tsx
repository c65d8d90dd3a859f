import { standingOf } from '@crews/core';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Row, Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { useTheme } from '../../ui/theme';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>) {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const today = useToday();
  const all = useHabits();
  const groups = (['archived', 'completed'] as const)
    .map((standing) => ({
      standing,
      habits: all.filter((habit) => standingOf(habit, today) === standing),
    }))
    .filter(({ habits }) => habits.length > 0);

  return (
    <Screen header={<StackHeader title={t('archive.title')} />}>
      {groups.length === 0 && (
        <EmptyState title={t('archive.emptyTitle')} body={t('archive.emptyBody')} />
      )}
      {groups.map(({ standing, habits }) => (
        <Section key={standing} title={t(`archive.${standing}`)}>
          <Rows>
            {habits.map(({ id, name, color, start }) => (
              <Row
                key={id}
                title={name}
                detail={t('history.since', { date: format.date(start, 'dated') })}
                leading={
                  <StatusGlyph
                    status={standing === 'completed' ? 'full' : 'rest'}
                    color={colors.habit[color]}
                  />
                }
                onPress={() => navigation.navigate('History', { habitId: id })}
              />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
