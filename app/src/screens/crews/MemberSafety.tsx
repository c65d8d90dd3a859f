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
      <View style={styles.half}>
        <Button
          small
          tone="quiet"
          icon={Flag}
          label={t('report.member', { name })}
          onPress={async () =>
            (await report(crewId, { kind: 'member', targetId }, member)) && onDone()
          }
        />
      </View>
      <View style={styles.half}>
        <Button
          small
          tone="quiet"
          icon={Ban}
          label={t(blocked ? 'block.unblockName' : 'block.action', { name })}
          onPress={async () => (await (blocked ? unblock : block)(member)) && onDone()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, marginTop: 10 },
  half: { flex: 1 },
});
