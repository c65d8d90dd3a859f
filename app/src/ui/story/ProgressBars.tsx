import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useWords } from '../../hooks/useWords';
import type { Playlist } from './playlist';

export function ProgressBars({ keys, at, passed }: Playlist & { passed: SharedValue<number> }) {
  const { t } = useWords();
  const growing = useAnimatedStyle(() => ({ width: `${passed.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.position', { position: at + 1, total: keys.length })}
      style={[styles.bars, { gap: keys.length > 24 ? 1 : 4 }]}
    >
      {keys.map((key, index) => (
        <View key={key} style={[styles.bar, index < at && styles.filled]}>
          {index === at && <Animated.View style={[styles.filled, growing]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: 3,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF59',
  },
  filled: { backgroundColor: 'white' },
});
