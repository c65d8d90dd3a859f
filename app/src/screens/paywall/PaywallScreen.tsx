import { FREE_HABITS, hasFreeSlot, takesSlot } from '@crews/core';
import { useEffect } from 'react';
import { archiveHabit } from '../../commands/habits';
import { PLAN } from '../../commands/plan';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Row, Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ProFeatures } from './ProFeatures';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { store } = usePhone();
  const { t } = useWords();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const today = useToday();
  const habits = useHabits();
  const satisfied = hasFreeSlot(habits, useSlot(PLAN), today);

  useEffect(() => {
    if (satisfied) navigation.goBack();
  }, [satisfied, navigation]);

  return (
    <Screen header={<StackHeader closes title={t('paywall.title')} />}>
      <Text role="heading" variant="figure" centered>
        {t('paywall.reasons.habits', { limit: FREE_HABITS })}
      </Text>
      <Text color="muted" centered>
        {t('paywall.intro')}
      </Text>
      <ProFeatures />
      <Section title={t('paywall.makeRoom')}>
        <Rows>
          {habits
            .filter((habit) => takesSlot(habit, today))
            .map(({ id, name, color }) => (
              <Row
                key={id}
                title={name}
                leading={<StatusGlyph status="unmarked" color={colors.habit[color]} size={22} />}
                trailing={
                  <Button
                    small
                    tone="quiet"
                    label={t('archive.action')}
                    spokenLabel={t('archive.actionFor', { name })}
                    onPress={() => attempt(() => archiveHabit(store, id))}
                  />
                }
              />
            ))}
        </Rows>
      </Section>
    </Screen>
  );
}
