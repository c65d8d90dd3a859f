import Bell from 'lucide-react-native/icons/bell';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Palette from 'lucide-react-native/icons/palette';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const FEATURES = [
  ['habits', InfinityIcon, 'coral'],
  ['crews', Users, 'teal'],
  ['reminders', Bell, 'amber'],
  ['timer', Timer, 'indigo'],
  ['order', ListOrdered, 'green'],
  ['themes', Palette, 'violet'],
  ['health', HeartPulse, 'rose'],
  ['recaps', GalleryHorizontalEnd, 'sky'],
  ['widgets', LayoutGrid, 'coral'],
] as const;

export function ProFeatures() {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <Card role="list">
      {FEATURES.map(([feature, Icon, color]) => (
        <View key={feature} role="listitem" style={styles.feature}>
          <Icon size={20} color={colors.habit[color]} />
          <Text style={styles.text}>{t(`paywall.features.${feature}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
