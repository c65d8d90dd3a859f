import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { useWide } from '../Columns';
import { SCREEN_CONTENT } from '../Screen';
import { useLargeText } from '../textSize';
import { GAP, GUTTER } from '../theme';
import { DrawingSurface } from './DrawingSurface';

const ROWS_PER_SURFACE = 4;
/** What is mounted is worked out again after this much scrolling. */
const SCROLL_STEP = 100;
/** The least width of a card on a tablet, or with large text. */
const ROOMY_CARD = 220;

interface Props<Item> {
  items: readonly Item[];
  /** As many columns are made as fit cards of this width. */
  leastCardWidth: number;
  renderCard: (item: Item, width: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/**
 * Cards with drawings. A few rows share a canvas, and only those near the screen are mounted.
 * FlatList would wait for idle time to mount more, which a browser never has beside a Skia canvas.
 */
export function DrawingList<Item extends string | number>({
  items,
  leastCardWidth,
  renderCard,
  header,
  footer,
}: Props<Item>) {
  const [screenWidth, onLayout] = useWidth();
  const [wide, large] = [useWide(), useLargeText()];
  const screenHeight = useWindowDimensions().height;
  const [scrolled, setScrolled] = useState(0);
  const [heights, setHeights] = useState<Partial<Record<number | 'header', number>>>({});
  const measure =
    (part: number | 'header') =>
    ({
      nativeEvent: {
        layout: { height },
      },
    }: LayoutChangeEvent) => {
      if (height > 0)
        setHeights((known) => (known[part] === height ? known : { ...known, [part]: height }));
    };

  const room = screenWidth - 2 * GUTTER + GAP;
  const least = Math.max(leastCardWidth, wide || large ? ROOMY_CARD : 0);
  const columns = Math.max(1, Math.floor(room / (least + GAP)));
  const width = Math.floor(room / columns) - GAP;
  const size = columns * ROWS_PER_SURFACE;
  // Until the user scrolls, only what is on the screen: opening costs the same with any number.
  const margin = scrolled === 0 ? 0 : screenHeight;

  const groups = [];
  let top = heights.header ?? 0;
  for (let index = 0; screenWidth > 0 && index * size < items.length; index++) {
    const height = heights[index] ?? heights[0] ?? screenHeight;
    const near = top < scrolled + screenHeight + margin && top + height > scrolled - margin;
    top += height + GAP;
    groups.push(
      <View key={index} onLayout={measure(index)} style={!near && { height }}>
        {near && (
          <DrawingSurface style={styles.group}>
            {items.slice(index * size, (index + 1) * size).map((item) => (
              <View key={item} style={{ width }}>
                {renderCard(item, width)}
              </View>
            ))}
          </DrawingSurface>
        )}
      </View>,
    );
  }

  return (
    <ScrollView
      onLayout={onLayout}
      onScroll={({ nativeEvent }) =>
        setScrolled(Math.ceil(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
      }
      scrollEventThrottle={32}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCREEN_CONTENT}
    >
      {header && <View onLayout={measure('header')}>{header}</View>}
      {groups}
      {screenWidth > 0 && footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
