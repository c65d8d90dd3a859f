import type { Report, Verdict } from '@crews/contract';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useAct } from '../../hooks/useAct';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { cachedName } from '../../photos/cache';
import { dataUriOf } from '../../photos/photoFiles';
import type { OnPhoto } from '../../sync/catchUpPhotos';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pair } from '../../ui/Pair';
import { Picture } from '../../ui/Picture';
import { useConfirm } from '../../ui/Question';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';

export function ReportCard({ crewId, report }: { crewId: string; report: Report }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const act = useAct();
  const agrees = useConfirm();
  const { kind, targetId, text, reasons } = report;
  const { name, color } = report.person;

  const why = [...new Set(reasons)].map((code) => {
    const [reason, times] = [
      t(`report.reasons.${code}`),
      reasons.filter((it) => it === code).length,
    ];
    return times > 1 ? t('moderation.reasonTimes', { reason, times }) : reason;
  });

  const settle = (verdict: Verdict, done: string) =>
    act({ name: 'settleReport', input: { crewId, kind, targetId, verdict } }, done);

  async function remove() {
    const sure =
      kind !== 'member' ||
      (await agrees(
        t('crewSettings.removeTitle', { name }),
        t('crewSettings.removeBody'),
        t('crewSettings.remove'),
      ));
    if (sure) await settle('remove', t('moderation.removed'));
  }

  return (
    <Card role="group" aria-label={t(`moderation.kinds.${kind}`)}>
      <View style={styles.row}>
        <Avatar name={name} color={color} />
        <View style={styles.fill}>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="muted">
            {t(`moderation.kinds.${kind}`)}
          </Text>
        </View>
      </View>
      {kind === 'photo' && (
        <ReportedPhoto
          crewId={crewId}
          photoId={targetId}
          label={t('widgets.crew.photo', { name })}
        />
      )}
      {text !== null && (
        <Text style={[styles.quote, { backgroundColor: colors.track }]}>{text}</Text>
      )}
      <Text variant="emphasis" color="warning">
        {joinPhrases(...why)}
      </Text>
      <Pair>
        <Button
          tone="quiet"
          label={t('moderation.keep')}
          onPress={() => settle('keep', t('moderation.kept'))}
        />
        <Button tone="danger" label={t('moderation.remove')} onPress={remove} />
      </Pair>
    </Card>
  );
}

/** The queue ignores blocks, so what it fetches is only ever held in memory. */
function ReportedPhoto({ label, ...photo }: OnPhoto & { label: string }) {
  const { crews, photos } = usePhone();
  const thumbnail = useWatched(photos.cache.files).get(cachedName(photo.photoId, 'thumbnail'));
  const { data, isError } = useQuery({
    queryKey: ['reportedPhoto', photo, useWatched(crews.reachable)],
    queryFn: () =>
      crews.asAccount(({ client }) => client.photoFile({ ...photo, size: 'full' })).then(dataUriOf),
  });
  return (
    <Picture
      uri={data ?? thumbnail}
      missing={isError}
      label={label}
      fit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  quote: { padding: 14, borderRadius: RADIUS.field, overflow: 'hidden' },
  photo: { aspectRatio: 1, borderRadius: RADIUS.field },
});
