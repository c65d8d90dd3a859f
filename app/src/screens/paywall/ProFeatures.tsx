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
import { Section } from '../../ui/Card';
import { Row, Rows } from '../../ui/Row';
import { RADIUS, useTheme } from '../../ui/theme';
import type { PaywallReason } from './useGate';

export const FEATURES = {
  habits: { Icon: InfinityIcon, color: 'coral' },
  crews: { Icon: Users, color: 'teal' },
  reminders: { Icon: Bell, color: 'amber' },
  timer: { Icon: Timer, color: 'indigo' },
  order: { Icon: ListOrdered, color: 'green' },
  themes: { Icon: Palette, color: 'violet' },
  health: { Icon: HeartPulse, color: 'rose' },
  recaps: { Icon: GalleryHorizontalEnd, color: 'sky' },
  widgets: { Icon: LayoutGrid, color: 'coral' },
} as const;

type Feature = keyof typeof FEATURES;

export function featureFor(reason: PaywallReason): Feature {
  if (reason === 'joinedCrews' || reason === 'ownCrews') return 'crews';
  return reason === 'locked' ? 'habits' : reason;
}

export function ProFeatures() {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <Section title={t('pro.everything')} note={t('pro.promise')}>
      <Rows>
        {(Object.keys(FEATURES) as Feature[]).map((feature) => {
          const { Icon, color } = FEATURES[feature];
          return (
            <Row
              key={feature}
              title={t(`pro.features.${feature}.title`)}
              detail={t(`pro.features.${feature}.detail`)}
              leading={
                <View style={[styles.disc, { backgroundColor: colors.habit[color] }]}>
                  <Icon size={19} color={colors.card} />
                </View>
              }
            />
          );
        })}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({ disc: { padding: 8.5, borderRadius: RADIUS.round } });
