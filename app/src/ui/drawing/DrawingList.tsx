import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { SCREEN_CONTENT } from '../Screen';
import { GAP, GUTTER } from '../theme';
import { DrawingSurface } from './DrawingSurface';

const ROWS_PER_SURFACE = 4;

interface Props<Item> {
  items: readonly Item[];
  /** As many columns are made as fit cards of this width. */
  leastCardWidth: number;
  renderCard: (item: Item, width: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Cards with drawings. A few rows share a canvas, and only those near the screen are mounted. */
export function DrawingList<Item extends string | number>({
  items,
  leastCardWidth,
  renderCard,
  header,
  footer,
}: Props<Item>) {
  const [screenWidth, onLayout] = useWidth();
  const room = screenWidth - 2 * GUTTER + GAP;
  const columns = Math.max(1, Math.floor(room / (leastCardWidth + GAP)));
  const width = Math.floor(room / columns) - GAP;
  const size = columns * ROWS_PER_SURFACE;
  const groups = Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {screenWidth > 0 && (
        <FlatList
          data={groups}
          keyExtractor={(group) => group.join()}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={SCREEN_CONTENT}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          renderItem={({ item: group }) => (
            <DrawingSurface style={styles.group}>
              {group.map((item) => (
                <View key={item} style={{ width }}>
                  {renderCard(item, width)}
                </View>
              ))}
            </DrawingSurface>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
