import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useReportBadge } from '../hooks/useCrews';
import { useWords } from '../hooks/useWords';
import { MonthScreen } from '../screens/month/MonthScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { YearScreen } from '../screens/year/YearScreen';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { FONTS, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';
import { CrewsScreen } from '../screens/crews/CrewsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Icon: LucideIcon) {
  return {
    title,
    tabBarIcon: ({ color, size }: { color: string; size: number }) => (
      <Icon color={color} size={size} />
    ),
  };
}

export function Tabs() {
  const { t } = useWords();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={tab(t('tabs.today'), CircleCheck)}
      />
      <Tab.Screen
        name="Month"
        component={MonthScreen}
        options={tab(t('tabs.month'), CircleDashed)}
      />
      <Tab.Screen name="Year" component={YearScreen} options={tab(t('tabs.year'), Grid3x3)} />
      <Tab.Screen name="Crews" component={CrewsScreen} options={tab(t('tabs.crews'), Users)} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}

/** Unlike the stock bar, it has no fixed height, so it grows with the text size. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const reports = useReportBadge();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, 10) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const ink = focused ? 'ink' : 'muted';
        const badge = route.name === 'Crews' ? reports : undefined;
        return (
          <Touchable
            key={route.key}
            label={title}
            accessibilityHint={badge?.spoken}
            role="tab"
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color: colors[ink], size: 24 })}
            {badge && <Badge count={badge.count} style={styles.badge} />}
            <Text
              variant="caption"
              color={ink}
              centered
              maxFontSizeMultiplier={1.2}
              style={focused && styles.focused}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 8 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 2 },
  badge: { position: 'absolute', top: 4, start: '56%' },
  focused: { fontFamily: FONTS.bold },
});
