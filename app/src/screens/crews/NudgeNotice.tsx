import BellRing from 'lucide-react-native/icons/bell-ring';
import { useAccount, useBoard, useMemberships } from '../../hooks/useCrews';
import { useWords } from '../../hooks/useWords';
import { Notice } from '../../ui/Notice';

/** Shows who nudged the user, for as long as their day is open. */
export function NudgeNotice({ crewId }: { crewId: string }) {
  const { t } = useWords();
  const me = useAccount()?.id;
  const board = useBoard(crewId);
  const today = board?.rows.find(({ member }) => member.userId === me)?.today;
  if (!board || today?.outcome !== 'open') return null;
  const [first, ...others] = board.members.filter(({ userId }) =>
    board.nudges.some(({ from, to, date }) => from === userId && to === me && date === today.date),
  );
  if (!first) return null;
  const about = { name: first.name, habit: board.crew.habit.name };
  return (
    <Notice
      icon={BellRing}
      text={
        others.length > 0
          ? t('board.nudgedByMany', { ...about, count: others.length })
          : t('board.nudgedBy', about)
      }
    />
  );
}

export function NudgeNotices() {
  return useMemberships().map(({ crew }) => <NudgeNotice key={crew.id} crewId={crew.id} />);
}
