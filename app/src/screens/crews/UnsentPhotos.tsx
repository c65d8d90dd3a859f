import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { UNSENT_PHOTOS, type UnsentPhoto } from '../../sync/records';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { useConfirm } from '../../ui/Question';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';

export function UnsentPhotos({ crewId }: { crewId: string }) {
  const me = useAccount()?.id;
  return [...useWatched(usePhone().store.records(UNSENT_PHOTOS))]
    .filter(([, unsent]) => unsent.userId === me && unsent.crewId === crewId)
    .map(([id, unsent]) => <Unsent key={id} photoId={id} unsent={unsent} />);
}

function Unsent({ photoId, unsent }: { photoId: string; unsent: UnsentPhoto }) {
  const { uploads } = usePhone().photos;
  const { t } = useWords();
  const attempt = useAttempt();
  const agrees = useConfirm();
  const part = useWatched(uploads.progress).get(photoId);
  const file = useQuery({
    queryKey: ['unsentPhoto', photoId],
    queryFn: () => uploads.addressOf(photoId),
  });
  // A photo is saved a moment before it sets off, which is no failure to tell of.
  const [tried, setTried] = useState(false);
  if (part !== undefined && !tried) setTried(true);
  useAnnouncement(tried && part === undefined && t('upload.failed'));

  async function discard() {
    if (await agrees(t('upload.discardTitle'), t('upload.discardBody'), t('upload.discard')))
      await attempt(() => uploads.discard(photoId, unsent));
  }

  return (
    <Card style={styles.card}>
      <Picture uri={file.data} missing={!file.isPending} style={styles.picture} />
      {part === undefined ? (
        <View style={styles.words}>
          <Text role="alert" variant="label">
            {t('upload.failed')}
          </Text>
          <Text variant="detail" color="muted">
            {unsent.refused ? t(`serverErrors.${unsent.refused}`) : t('upload.kept')}
          </Text>
          <View style={styles.actions}>
            <Button small label={t('upload.retry')} onPress={() => uploads.send(photoId)} />
            <Button small tone="quiet" label={t('upload.discard')} onPress={discard} />
          </View>
        </View>
      ) : (
        <Sending percent={Math.round(part * 100)} />
      )}
    </Card>
  );
}

function Sending({ percent }: { percent: number }) {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.sending')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.words}
    >
      <Text variant="label">{t('upload.sending')}</Text>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={{ width: `${percent}%`, backgroundColor: colors.ink }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  picture: { width: 48, height: 48, borderRadius: RADIUS.field },
  words: { flex: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4, marginBottom: -5 },
  track: { flexDirection: 'row', height: 6, marginTop: 8, borderRadius: 3, overflow: 'hidden' },
});
