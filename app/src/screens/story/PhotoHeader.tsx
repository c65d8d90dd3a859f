import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useMinute } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import type { ShownPhoto } from '../../photos/shown';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { describeTimeLeft, describeWhen } from './describePhoto';

export function PhotoHeader({ photo, onOptions }: { photo: ShownPhoto; onOptions: () => void }) {
  const { clock } = usePhone().ports;
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const { author, own } = photo;
  return (
    <>
      <Avatar name={author.name} color={author.color} size={36} />
      <View style={styles.words}>
        <Text role="heading" variant="label" maxFontSizeMultiplier={1.4}>
          {own ? t('board.me') : author.name}
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={1.4}>
          {joinPhrases(
            describeWhen(words, photo.createdAt, now, clock.timeZone()),
            describeTimeLeft(words, photo.expiresAt - now),
          )}
        </Text>
      </View>
      <IconButton
        tone="plain"
        icon={own ? Trash : Ellipsis}
        label={own ? t('story.delete') : t('story.options')}
        onPress={onOptions}
      />
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
