import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SCREEN_CONTENT } from './Screen';
import { GAP } from './theme';

/** A screen's list of cards. A list cannot measure `gap`, so the space belongs to each item. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Space}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

function Space() {
  return <View style={styles.space} />;
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: 0 },
  space: { height: GAP },
  header: { paddingBottom: GAP },
  footer: { paddingTop: GAP },
});
