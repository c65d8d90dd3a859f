import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { setApart } from '../../i18n/direction';
import { transformOf, type Line, type Shape, type Sheet } from '../../print/page';
import { Directed } from '../../ui/Directed';
import { FONTS, GAP, GUTTER, useTheme } from '../../ui/theme';

const HEIGHT = 340;

function drawn(item: Shape | Line, key: number) {
  if ('text' in item) {
    const { x, y, size, color, bold, text } = item;
    const font = bold ? FONTS.bold : FONTS.regular;
    return (
      <Text
        key={key}
        x={x}
        y={y}
        fontSize={size}
        fontFamily={font}
        fill={color}
        textAnchor="middle"
      >
        {setApart(text, 'ltr')}
      </Text>
    );
  }
  const { d, fill = 'none', stroke, strokeWidth } = item;
  return (
    <Path
      key={key}
      d={d}
      transform={transformOf(item)}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
    />
  );
}

/** The pages side by side, from the very shapes that are printed. */
export function SheetPreview({ sheet: { width, height, pages } }: { sheet: Sheet }) {
  const { t, direction } = useWords();
  const { colors } = useTheme();
  return (
    // A list takes its direction from the phone, so it is told to run backwards instead.
    <Directed direction="ltr" style={styles.strip}>
      <FlatList
        horizontal
        inverted={direction === 'rtl'}
        data={pages}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={styles.pages}
        renderItem={({ item, index }) => (
          <View
            accessible
            role="img"
            aria-label={t('print.preview', { page: index + 1, pages: pages.length })}
            style={[styles.page, { borderColor: colors.line }]}
          >
            <Svg
              width={(HEIGHT * width) / height}
              height={HEIGHT}
              viewBox={`0 0 ${width} ${height}`}
            >
              {item().map(drawn)}
            </Svg>
          </View>
        )}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  pages: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, gap: GAP },
  page: { backgroundColor: 'white', borderWidth: 1, borderRadius: 6 },
});
