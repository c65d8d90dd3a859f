import type { BoardMember } from '@crews/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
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
    <View style={styles.actions}>
      <Button
        small
        tone="plain"
        icon={Flag}
        label={t('report.member', { name })}
        onPress={async () =>
          (await report(crewId, { kind: 'member', targetId }, member)) && onDone()
        }
      />
      <Button
        small
        tone="plain"
        icon={Ban}
        label={t(blocked ? 'block.unblockName' : 'block.action', { name })}
        onPress={async () => (await (blocked ? unblock : block)(member)) && onDone()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 6 } });
