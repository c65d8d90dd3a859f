import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface Props {
  uri: string | null | undefined;
  /** No address is going to come. */
  missing?: boolean;
  /** Without one, a screen reader passes over it. */
  label?: string;
  fit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** A photo in a frame of a given size, or a placeholder where it cannot be had or read. */
export function Picture({ uri, missing, label, fit = 'cover', style }: Props) {
  const { colors } = useTheme();
  const [unreadable, setUnreadable] = useState<Props['uri']>();
  const onError = useCallback(() => setUnreadable(uri), [uri]);
  const spoken = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...spoken} style={[styles.frame, { backgroundColor: colors.track }, style]}>
      {uri && uri !== unreadable ? (
        <Image
          source={{ uri }}
          resizeMode={fit}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (!!uri || missing) && <ImageOff size={22} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
