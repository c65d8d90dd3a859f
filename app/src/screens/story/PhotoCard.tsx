import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoFile } from '../../hooks/usePhotos';
import { useWords } from '../../hooks/useWords';
import type { ShownPhoto } from '../../photos/shown';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** A photo of about the screen's shape fills it. Any other is proof of something, and shows whole. */
const fillsScreen = ({ width, height }: ShownPhoto) => height / width > 1.6 && height / width < 2;

export function PhotoCard({ photo, onShowing }: { photo: ShownPhoto; onShowing: () => void }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const backdrop = usePhotoFile(photo, 'thumbnail').uri;
  const { uri, status } = usePhotoFile(photo, 'full');
  const [decoded, setDecoded] = useState<boolean>();
  const onLoad = useCallback(() => setDecoded(true), []);
  const onError = useCallback(() => setDecoded(false), []);

  const settled = uri ? decoded !== undefined : status !== 'pending';
  const tell = useEffectEvent(onShowing);
  useEffect(() => {
    if (settled) tell();
  }, [settled]);

  const outOfReach = !uri && status === 'error';
  const Trouble = outOfReach ? CloudOff : ImageOff;
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {!!backdrop && <Image source={{ uri: backdrop }} blurRadius={24} style={styles.backdrop} />}
      {!settled && <Spinner />}
      {settled && !decoded && (
        <View style={styles.trouble}>
          <Trouble size={40} color={colors.ink} strokeWidth={1.5} />
          <Text centered>{outOfReach ? t('photos.notLoaded') : t('photos.unreadable')}</Text>
        </View>
      )}
      {!!uri && (
        <Image
          source={{ uri }}
          resizeMode={fillsScreen(photo) ? 'cover' : 'contain'}
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: -48, opacity: 0.3 },
  trouble: { alignItems: 'center', gap: 14, padding: 40 },
});
