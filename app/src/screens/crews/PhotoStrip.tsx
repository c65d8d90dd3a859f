import type { BoardRow, Crew } from '@crews/contract';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePhotoFile, usePhotos } from '../../hooks/usePhotos';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { unseenFirst, type ShownPhoto } from '../../photos/shown';
import { Section } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { GUTTER, RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describePhoto } from '../story/describePhoto';
import { UnsentPhotos } from './UnsentPhotos';

/** Each author's own today, with one more circle for all the days before. */
export function PhotoStrip({ crew, rows }: { crew: Crew; rows: BoardRow[] }) {
  const navigation = useNavigation();
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  const photos = unseenFirst(usePhotos(crew.id));
  const isEarlier = ({ userId, date }: ShownPhoto) =>
    rows.some(({ member, today }) => member.userId === userId && date < today.date);
  const earlier = photos.filter(isEarlier);
  const unseen = earlier.filter(({ seen }) => !seen).length;

  const tileOf = (photo: ShownPhoto, caption: string, label: string) => (
    <Tile
      key={photo.id}
      caption={caption}
      label={label}
      ring={photo.seen ? undefined : colors.habit[crew.color]}
      onPress={() => navigation.navigate('Story', { crewId: crew.id, photoId: photo.id })}
    >
      <Thumbnail photo={photo} />
    </Tile>
  );

  return (
    <Section title={t('photos.today')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        <Tile
          caption={t('photos.post')}
          label={t('photoPost.title')}
          onPress={() => navigation.navigate('PhotoPost', { crewId: crew.id })}
        >
          <View style={[styles.disc, { backgroundColor: colors.track }]}>
            <Camera size={23} color={colors.ink} />
          </View>
        </Tile>
        {photos
          .filter((photo) => !isEarlier(photo))
          .map((photo) =>
            tileOf(
              photo,
              photo.own ? t('board.me') : photo.author.name,
              describePhoto(words, photo),
            ),
          )}
        {earlier[0] &&
          tileOf(
            earlier[0],
            t('photos.earlier'),
            joinPhrases(
              t('photos.earlierPhotos', { count: earlier.length }),
              unseen > 0 && t('photos.unseen', { count: unseen }),
            ),
          )}
      </ScrollView>
      <UnsentPhotos crewId={crew.id} />
    </Section>
  );
}

interface TileProps {
  caption: string;
  label: string;
  ring?: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ caption, ring = 'transparent', children, ...control }: TileProps) {
  return (
    <Touchable {...control} style={styles.tile}>
      <View style={[styles.ring, { borderColor: ring }]}>{children}</View>
      <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

function Thumbnail({ photo }: { photo: ShownPhoto }) {
  const { uri, status } = usePhotoFile(photo, 'thumbnail');
  return <Picture uri={uri} missing={status !== 'pending'} style={styles.disc} />;
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  tiles: { paddingHorizontal: GUTTER, gap: 8 },
  tile: { maxWidth: 96, alignItems: 'center', gap: 1 },
  ring: { padding: 2.5, borderWidth: 3, borderRadius: RADIUS.round },
  disc: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
