import { HEALTH_SOURCES, takesSlot } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row, Rows, SwitchRow } from '../../ui/Row';
import { useGate } from '../paywall/useGate';
import { HealthNotice, useHealthLink } from './HealthNotice';

const ICONS = { steps: Footprints, sleep: Moon, workouts: Dumbbell };

export function HealthSettings() {
  const navigation = useNavigation();
  const { t } = useWords();
  const today = useToday();
  const gate = useGate();
  const { service, allowed, linked, link, unlink, openSettings } = useHealthLink();
  const on = allowed && linked;
  const filled = useHabits().flatMap((habit) =>
    habit.health && takesSlot(habit, today) ? { habit, source: habit.health.source } : [],
  );

  return (
    <Section title={t('health.title')} note={t('health.privacy')}>
      <HealthNotice sources={[...new Set(filled.map(({ source }) => source))]} />
      <Rows>
        <SwitchRow
          icon={HeartPulse}
          title={service}
          detail={allowed ? t('health.detail') : t('health.withPro')}
          value={on}
          onChange={(wanted) => (wanted ? gate('health', () => link(HEALTH_SOURCES)) : unlink())}
        />
        {on &&
          filled.map(({ habit, source }) => (
            <Row
              key={habit.id}
              icon={ICONS[source]}
              title={habit.name}
              detail={t(`health.sources.${source}`)}
              onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
            />
          ))}
        {on && (
          <Row
            icon={ShieldCheck}
            title={t('health.access')}
            detail={t('health.accessDetail')}
            onPress={openSettings}
          />
        )}
      </Rows>
      {on && filled.length === 0 && <Notice icon={Pencil} text={t('health.inEditor')} />}
    </Section>
  );
}
