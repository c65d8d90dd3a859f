import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StoryPlayer } from '../../ui/story/StoryPlayer';
import { Text } from '../../ui/Text';
import { NotRead } from '../insights/NotRead';
import { Poster } from './Poster';
import { useRecap } from './useRecap';

export function RecapScreen({ navigation, route }: ScreenProps<'Recap'>) {
  const { ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const { title, fileName, cards, reading } = useRecap(route.params);
  const posters = useRef(new Map<string, View | null>());
  const [sharing, setSharing] = useState(false);

  async function share(key: string) {
    const poster = posters.current.get(key);
    if (!poster) return;
    setSharing(true);
    await attempt(async () => {
      const content = await ports.capture(poster);
      await ports.files.share({ name: `${fileName}-${key}.png`, mimeType: 'image/png', content });
    }, t('recap.shareFailed'));
    setSharing(false);
  }

  if (!cards?.length) {
    return (
      <Screen header={<StackHeader closes title={t('recap.title')} subtitle={title} />}>
        {cards ? (
          <EmptyState title={t('recap.emptyTitle')} body={t('recap.emptyBody')} />
        ) : (
          <NotRead {...reading} />
        )}
      </Screen>
    );
  }

  return (
    <StoryPlayer
      framed
      lingers
      cards={cards}
      paused={sharing}
      renderHeader={() => (
        <Text role="heading" variant="heading">
          {t('recap.title')}
        </Text>
      )}
      renderCard={(card, onShowing) => (
        <Poster
          ref={(view) => void posters.current.set(card.key, view)}
          content={card}
          period={title}
          onShowing={onShowing}
        />
      )}
      renderFooter={({ key }) => (
        <Button
          tone="quiet"
          icon={Share}
          label={t('recap.share')}
          busy={sharing}
          onPress={() => share(key)}
        />
      )}
      onClose={() => navigation.goBack()}
    />
  );
}
