import { PHOTO } from '@crews/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoSource } from '../../photos/camera';
import { dataUriOf } from '../../photos/photoFiles';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { CameraDenied } from '../../ui/CameraDenied';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { GAP, GUTTER, RADIUS } from '../../ui/theme';
import { CrewGone } from '../crews/CrewGone';

export function PhotoPostScreen({ navigation, route }: ScreenProps<'PhotoPost'>) {
  const { ports, photos, usage } = usePhone();
  const { t, format } = useWords();
  const today = useToday();
  const attempt = useAttempt();
  const [choosing, whileChoosing] = useTask();
  const [posting, setPosting] = useState(false);
  const [chosen, setChosen] = useState<{ jpeg: Uint8Array; uri: string }>();
  const [trouble, setTrouble] = useState<'denied' | 'notPrepared'>();
  const { crewId } = route.params;
  const crew = useMembership(crewId)?.crew;
  useAnnouncement(trouble && t(trouble === 'denied' ? 'scan.denied' : 'photoPost.notPrepared'));
  if (!crew) return <CrewGone />;

  async function pick(source: PhotoSource) {
    const picked = await ports.camera.pick(source);
    setTrouble(picked === 'denied' ? picked : undefined);
    if (!picked || picked === 'denied') return;
    await ports.camera.prepare(picked).then(
      (jpeg) => setChosen({ jpeg, uri: dataUriOf(jpeg) }),
      () => setTrouble('notPrepared'),
    );
  }

  const choose = (source: PhotoSource) => () =>
    whileChoosing(() => attempt(() => pick(source), t('photoPost.notOpened')));

  async function post(jpeg: Uint8Array) {
    // It stays set while the screen slides away, so that a second tap posts no second photo.
    setPosting(true);
    if (!(await attempt(() => photos.uploads.post(crewId, today, jpeg)))) return setPosting(false);
    ports.haptics('success');
    usage.count('photoPosted');
    navigation.goBack();
  }

  const privacy = t('photoPost.privacy', { days: PHOTO.lifeDays });
  const header = (
    <StackHeader
      title={t('photoPost.title')}
      subtitle={joinPhrases(crew.name, format.date(today, 'short'))}
    />
  );

  if (chosen) {
    const footer = (
      <>
        <Button busy={posting} label={t('photoPost.confirm')} onPress={() => post(chosen.jpeg)} />
        <Button tone="plain" label={t('photoPost.another')} onPress={() => setChosen(undefined)} />
      </>
    );
    return (
      <Screen scroll={false} header={header} footer={footer}>
        <View style={styles.preview}>
          <Picture uri={chosen.uri} label={t('photos.yours')} fit="contain" style={styles.photo} />
          <Notice icon={Lock} text={privacy} />
        </View>
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        icon={Camera}
        disabled={choosing}
        label={t('photoPost.camera')}
        onPress={choose('camera')}
      />
      <Button
        tone="quiet"
        icon={Images}
        disabled={choosing}
        label={t('photoPost.library')}
        onPress={choose('library')}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {trouble === 'denied' && <CameraDenied />}
      <View aria-live="polite" style={styles.invitation}>
        {choosing ? (
          <Spinner />
        ) : trouble === 'notPrepared' ? (
          <EmptyState title={t('photoPost.notPrepared')} body={t('photoPost.notPreparedBody')} />
        ) : (
          <EmptyState title={t('photoPost.heading')} body={privacy} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingTop: '22%' },
  preview: { flex: 1, gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 4 },
  photo: { flex: 1, borderRadius: RADIUS.card },
});
