import type { BoardMember } from '@crews/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/Pair';
import { useSafety } from './useSafety';

interface Props {
  crewId: string;
  member: BoardMember;
  onDone: () => void;
}

export function MemberSafety({ crewId, member, onDone }: Props) {
  const { t } = useWords();
  const { report, block, unblock } = useSafety();
  const { userId: targetId, name, blocked } = member;
  return (
    <Pair>
      <Button
        small
        tone="quiet"
        icon={Flag}
        label={t('report.member', { name })}
        onPress={async () =>
          (await report(crewId, { kind: 'member', targetId }, member)) && onDone()
        }
      />
      <Button
        small
        tone="quiet"
        icon={Ban}
        label={t(blocked ? 'block.unblockName' : 'block.action', { name })}
        onPress={async () => (await (blocked ? unblock : block)(member)) && onDone()}
      />
    </Pair>
  );
}
