import { useEffect, useEffectEvent, useState } from 'react';
import { useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { usePhotos } from '../../hooks/usePhotos';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { playOrder } from '../../photos/shown';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { PhotoStory } from './PhotoStory';

export function StoryScreen({ route: { params } }: ScreenProps<'Story'>) {
  // A push or a widget may ask for another photo while one plays.
  return <Story key={`${params.crewId} ${params.photoId}`} {...params} />;
}

function Story({ crewId, photoId }: { crewId: string; photoId?: string }) {
  const photos = playOrder(usePhotos(crewId), photoId);
  const known = photos.some(({ id }) => id === (photoId ?? id));
  const [begun, setBegun] = useState(known);
  if (known && !begun) setBegun(true);
  return begun ? <PhotoStory photos={photos} /> : <Looking crewId={crewId} />;
}

/** A push knows of a photo before the phone does. If the server has none either, on to the board. */
function Looking({ crewId }: { crewId: string }) {
  const { crews, cue } = usePhone();
  const { t } = useWords();
  const crew = useMembership(crewId)?.crew;
  const [looked, setLooked] = useState(false);

  useEffect(() => {
    void crews.sync('crews', `board ${crewId}`).then(() => setLooked(true));
  }, [crews, crewId]);

  const giveUp = useEffectEvent(() => {
    const text = t(crews.reachable.get() ? 'serverErrors.photoNotFound' : 'photos.notLoaded');
    // Someone who is not in the crew is told so there.
    cue.set({
      open: { name: 'Tabs', params: { screen: 'Crews', params: { crewId } } },
      toast: crew && { text },
    });
  });
  useEffect(() => {
    if (looked) giveUp();
  }, [looked]);

  return (
    <Screen header={<StackHeader closes title={crew?.name ?? t('tabs.crews')} />}>
      <Spinner />
    </Screen>
  );
}
