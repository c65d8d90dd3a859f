import { standingOf, takesSlot } from '@crews/core';
import { StyleSheet, View } from 'react-native';
import { archiveHabit } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Row, Rows } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { GUTTER, useTheme } from '../../ui/theme';

/** The way forward that costs nothing: archiving until only `keep` habits are left. */
export function MakeRoomSheet({ keep, onClose }: { keep: number; onClose: () => void }) {
  const { store } = usePhone();
  const { t } = useWords();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const today = useToday();
  const habits = useHabits().filter((habit) => takesSlot(habit, today));

  async function archive(id: string) {
    // The sheet would hide the message of a failure.
    if (!(await attempt(() => archiveHabit(store, id)))) onClose();
  }

  return (
    <Sheet
      title={t('pro.makeRoom')}
      body={t('pro.makeRoomBody', { count: habits.length - keep })}
      onClose={onClose}
    >
      <View style={styles.flush}>
        <Rows>
          {/* Archiving a crew's habit means leaving the crew, which its Editor asks about. */}
          {habits
            .filter(({ crewId }) => crewId === null)
            .map((habit) => (
              <Row
                key={habit.id}
                title={habit.name}
                detail={standingOf(habit, today) === 'locked' ? t('today.locked') : null}
                leading={
                  <StatusGlyph status="unmarked" color={colors.habit[habit.color]} size={22} />
                }
                trailing={
                  <Button
                    small
                    tone="quiet"
                    label={t('archive.action')}
                    spokenLabel={t('archive.actionFor', { name: habit.name })}
                    onPress={() => archive(habit.id)}
                  />
                }
              />
            ))}
        </Rows>
      </View>
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -GUTTER } });
