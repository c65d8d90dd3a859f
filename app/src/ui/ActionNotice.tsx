import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';
import { RADIUS, useTheme } from './theme';

interface Props {
  icon: LucideIcon;
  text: string;
  action: string;
  onPress: () => void;
}

/** A notice with its button beneath, for words too long to share a line with it. */
export function ActionNotice({ action, onPress, ...notice }: Props) {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.track, borderRadius: RADIUS.control }}>
      <Notice {...notice} />
      <View style={styles.action}>
        <Button small label={action} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-start',
    marginStart: 42,
    marginEnd: 14,
    marginTop: -8,
    marginBottom: 8,
  },
});
