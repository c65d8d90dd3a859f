import { runningPause, takesSlot } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { resumeHabits } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Row, Rows } from '../../ui/Row';
import { PauseSheet } from '../habitEditor/PauseSheet';
import { ProRow } from '../paywall/ProRow';

export function HabitSettings() {
  const navigation = useNavigation();
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const today = useToday();
  const [pausing, setPausing] = useState(false);
  const habits = useHabits().filter((habit) => takesSlot(habit, today));
  const paused = habits
    .filter(({ pauses }) => runningPause(pauses, 'user', today))
    .map(({ id }) => id);
  const running = habits.map(({ id }) => id).filter((id) => !paused.includes(id));

  return (
    <Section title={t('settings.habits')}>
      <Rows>
        <ProRow
          reason="order"
          icon={ListOrdered}
          title={t('order.title')}
          onPress={() => navigation.navigate('Order')}
        />
        <Row
          icon={Archive}
          title={t('archive.title')}
          onPress={() => navigation.navigate('Archive')}
        />
        {running.length > 0 && (
          <Row
            icon={Pause}
            title={t('pause.all')}
            detail={t('pause.detail')}
            onPress={() => setPausing(true)}
          />
        )}
        {paused.length > 0 && (
          <Row
            icon={Play}
            title={t('pause.resumeAll')}
            detail={t('pause.paused', { count: paused.length })}
            onPress={() => attempt(() => resumeHabits(store, paused))}
          />
        )}
      </Rows>
      {pausing && (
        <PauseSheet title={t('pause.all')} habitIds={running} onClose={() => setPausing(false)} />
      )}
    </Section>
  );
}
