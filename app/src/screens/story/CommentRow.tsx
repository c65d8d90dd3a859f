import type { BoardMember, PhotoComment } from '@crews/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useAct } from '../../hooks/useAct';
import { useAccount, useMinute, usePending } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/Button';
import { useConfirm } from '../../ui/Question';
import { Text } from '../../ui/Text';
import { useSafety } from '../crews/useSafety';
import { describeWhen } from './describePhoto';

interface Props {
  crewId: string;
  comment: PhotoComment;
  author: BoardMember;
}

export function CommentRow({ crewId, comment: { id, text, createdAt }, author }: Props) {
  const { clock } = usePhone().ports;
  const words = useWords();
  const { t } = words;
  const act = useAct();
  const agrees = useConfirm();
  const { reportOrBlock } = useSafety();
  const now = useMinute();
  const own = useAccount()?.id === author.userId;
  const pending = usePending(crewId).some(
    ({ name, input }) => name === 'postComment' && input.commentId === id,
  );

  async function offerOptions() {
    if (!own) await reportOrBlock(author.name, crewId, { kind: 'comment', targetId: id }, author);
    else if (await agrees(t('comments.deleteTitle'), text, t('comments.delete')))
      await act({ name: 'deleteComment', input: { crewId, commentId: id } });
  }

  return (
    <View style={styles.row}>
      <Avatar name={author.name} color={author.color} size={36} />
      <View style={styles.words}>
        <View style={styles.byline}>
          <Text variant="emphasis">{own ? t('board.me') : author.name}</Text>
          <Text variant="detail" color="muted">
            {pending ? t('crews.pending') : describeWhen(words, createdAt, now, clock.timeZone())}
          </Text>
        </View>
        <Text selectable>{text}</Text>
      </View>
      <IconButton
        tone="plain"
        icon={Ellipsis}
        label={own ? t('comments.delete') : t('comments.options', { name: author.name })}
        onPress={offerOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingTop: 6 },
  words: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
