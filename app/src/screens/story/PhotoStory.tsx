import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWords } from '../../hooks/useWords';
import { cachedName } from '../../photos/cache';
import { markSeen, type ShownPhoto } from '../../photos/shown';
import { useConfirm } from '../../ui/Question';
import { StoryPlayer } from '../../ui/story/StoryPlayer';
import { useSafety } from '../crews/useSafety';
import { CommentSheet } from './CommentSheet';
import { describePhoto } from './describePhoto';
import { PhotoCard } from './PhotoCard';
import { PhotoHeader } from './PhotoHeader';
import { PhotoReactions } from './PhotoReactions';

export function PhotoStory({ photos }: { photos: ShownPhoto[] }) {
  const navigation = useNavigation();
  const phone = usePhone();
  const words = useWords();
  const { t } = words;
  const act = useAct();
  const agrees = useConfirm();
  const { reportOrBlock } = useSafety();
  const [asking, whileAsking] = useTask();
  const [commentsOf, setCommentsOf] = useState<string>();
  /** By photo id. They outlast the sheet, which a stray tap can close. */
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  useUnsavedGuard(photos.some(({ id }) => drafts[id]?.trim()));
  const discussed = photos.find(({ id }) => id === commentsOf);
  const cards = photos.map((photo) => ({
    ...photo,
    key: photo.id,
    label: describePhoto(words, { ...photo, seen: true }),
  }));

  async function offerOptions({ id, crewId, own, author, label }: (typeof cards)[number]) {
    if (!own) await reportOrBlock(label, crewId, { kind: 'photo', targetId: id }, author);
    else if (await agrees(t('story.deleteTitle'), t('story.deleteBody'), t('story.delete')))
      await act({ name: 'deletePhoto', input: { crewId, photoId: id } }, t('story.deleted'));
  }

  function onSeen(photo: ShownPhoto) {
    // One that is out of reach for now keeps its ring.
    const here = phone.photos.cache.files.get().has(cachedName(photo.id, 'full'));
    if (!photo.seen && (here || phone.crews.isLive()))
      markSeen(phone.store, photo).catch(() => undefined);
  }

  return (
    <StoryPlayer
      cards={cards}
      paused={asking || !!discussed}
      renderCard={(photo, onShowing) => <PhotoCard photo={photo} onShowing={onShowing} />}
      renderHeader={(photo) => (
        <PhotoHeader photo={photo} onOptions={() => whileAsking(() => offerOptions(photo))} />
      )}
      renderFooter={(photo) => (
        <>
          <PhotoReactions photo={photo} />
          {discussed && (
            <CommentSheet
              photo={discussed}
              draft={drafts[discussed.id] ?? ''}
              onDraft={(text) => setDrafts((all) => ({ ...all, [discussed.id]: text }))}
              onClose={() => setCommentsOf(undefined)}
            />
          )}
        </>
      )}
      swipeUp={{
        label: ({ commentCount: count }) =>
          count > 0 ? t('comments.count', { count }) : t('comments.add'),
        run: ({ id }) => setCommentsOf(id),
      }}
      onSeen={onSeen}
      onClose={navigation.goBack}
    />
  );
}
