import type { BoardRow } from '@crews/contract';
import { isBreakGoal, outcomeOn, ruleOn } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import {
  describeChallengeDay,
  describeOutcome,
  describeRescue,
  joinPhrases,
} from '../../i18n/describe';
import { streakOn, type Tracked } from '../../store/tracked';
import { Row, Rows } from '../../ui/Row';
import { HabitCard } from '../today/HabitCard';

/** The user's own day in the crew, with the same circle and gestures as on Today. */
export function OwnDay({
  tracked,
  rows,
  pending,
}: {
  tracked: Tracked;
  rows: BoardRow[];
  pending: boolean;
}) {
  const navigation = useNavigation();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { id: habitId, end } = tracked.habit;
  if (end !== null && today > end) {
    return (
      <Rows>
        <Row
          icon={Flag}
          title={t('challenge.complete')}
          detail={t('challenge.title')}
          onPress={() => navigation.navigate('Challenge', { habitId })}
        />
      </Rows>
    );
  }

  const goal = ruleOn(tracked.habit.goals, today);
  const outcome = outcomeOn(tracked.habit, tracked.history, today, today);
  const streak = streakOn(tracked, today);
  const personal =
    outcome === 'open' || (!isBreakGoal(goal) && (outcome === 'full' || outcome === 'minimum'));
  const turnout =
    rows.length > 0 &&
    t('board.showedUp', { count: rows.filter((row) => row.showedUp).length, members: rows.length });
  return (
    <HabitCard
      tracked={tracked}
      day={today}
      today={today}
      streak={streak}
      warning={streak.atRisk ? describeRescue(words, goal) : undefined}
      title={personal ? t(`board.you.${outcome}`) : describeOutcome(words, goal, outcome)}
      state={joinPhrases(
        describeChallengeDay(words, tracked.habit, today),
        turnout,
        pending && t('crews.pending'),
      )}
    />
  );
}
