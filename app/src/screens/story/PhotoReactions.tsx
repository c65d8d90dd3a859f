import type { PhotoReaction } from '@crews/contract';
import { nextStamp } from '@crews/core';
import { useAct } from '../../hooks/useAct';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import type { ShownPhoto } from '../../photos/shown';
import { ReactionBar } from '../../ui/ReactionBar';

export function PhotoReactions({ photo: { crewId, id, reactions } }: { photo: ShownPhoto }) {
  const { ports, usage } = usePhone();
  const { t } = useWords();
  const act = useAct();
  const me = useAccount()?.id;
  const own = reactions.find(({ from }) => from === me);

  function react(emoji: PhotoReaction['emoji']) {
    const updatedAt = nextStamp(ports.clock.now(), own?.updatedAt);
    ports.haptics('tap');
    if (emoji) usage.count('reactionSent');
    void act({ name: 'reactToPhoto', input: { crewId, photoId: id, emoji, updatedAt } });
  }

  return (
    <ReactionBar
      label={t('story.react')}
      value={own?.emoji ?? null}
      given={reactions}
      onChange={react}
    />
  );
}
