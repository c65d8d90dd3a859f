import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAccount, useBoard } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { catchUpComments } from '../../sync/catchUpPhotos';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QuestionProvider } from '../../ui/Question';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { describeCheers } from '../crews/describeMember';
import { CommentField, type Drafting } from './CommentField';
import { CommentRow } from './CommentRow';

/** The field is on top and the newest comment next, so both stay clear of the keyboard. */
export function CommentSheet({ onClose, ...drafting }: Drafting & { onClose: () => void }) {
  const { crews } = usePhone();
  const words = useWords();
  const { t } = words;
  const { crewId, id: photoId, reactions, commentCount } = drafting.photo;
  const comments = drafting.photo.comments ?? [];
  const members = useBoard(crewId)?.members ?? [];
  const cheers = describeCheers(words, reactions, members, useAccount()?.id);
  const lacking = comments.length < commentCount;
  const reading = useQuery({
    queryKey: ['comments', photoId, lacking, useWatched(crews.reachable)],
    queryFn: () =>
      crews.inTurn((visit) => catchUpComments(visit, { crewId, photoId })).then(() => null),
  });

  return (
    <Sheet title={t('comments.title')} body={cheers} onClose={onClose}>
      <CommentField {...drafting} />
      {/* iOS shows a second sheet only from within the first. */}
      <QuestionProvider>
        {[...comments].reverse().map((comment) => {
          const author = members.find(({ userId }) => userId === comment.userId);
          return (
            author && (
              <CommentRow key={comment.id} crewId={crewId} comment={comment} author={author} />
            )
          );
        })}
      </QuestionProvider>
      {commentCount === 0 && (
        <Text variant="detail" color="muted" centered>
          {t('comments.empty')}
        </Text>
      )}
      {lacking &&
        (reading.isError ? (
          <Notice icon={CloudOff} text={t('comments.notLoaded')}>
            <Button
              small
              tone="plain"
              label={t('common.retry')}
              onPress={() => reading.refetch()}
            />
          </Notice>
        ) : (
          <Spinner />
        ))}
      <Button tone="plain" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
