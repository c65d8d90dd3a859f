import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportBadge } from '../hooks/useCrews';
import { useWidth } from '../hooks/useWidth';
import { useWords } from '../hooks/useWords';
import { MonthScreen } from '../screens/month/MonthScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { YearScreen } from '../screens/year/YearScreen';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/textSize';
import { FONTS, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';
import { CrewsScreen } from '../screens/crews/CrewsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = {
  Today: { key: 'today', Icon: CircleCheck },
  Month: { key: 'month', Icon: CircleDashed },
  Year: { key: 'year', Icon: Grid3x3 },
  Crews: { key: 'crews', Icon: Users },
  Settings: { key: 'settings', Icon: Settings },
} as const;

const MOST_GROWTH = 1.2;
/** A bar this wide has room for the tabs' full names in every language. */
const ROOMY = 340;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Month" component={MonthScreen} />
      <Tab.Screen name="Year" component={YearScreen} />
      <Tab.Screen name="Crews" component={CrewsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** A browser keeps the other tabs behind the open one, where its keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }) {
  const attributes = { inert: !useIsFocused() };
  return (
    <View {...attributes} style={styles.scene}>
      {children}
    </View>
  );
}

/** Unlike the stock bar, it has no fixed height, so it grows with the text size. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { t } = useWords();
  const [width, onLayout] = useWidth();
  const scale = useTextScale(MOST_GROWTH);
  const narrow = width > 0 && width < ROOMY * scale;
  const reports = useReportBadge();
  return (
    <View
      role="tablist"
      onLayout={onLayout}
      style={[
        styles.bar,
        { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, 10) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { key, Icon } = TABS[route.name as keyof TabRoutes];
        const title = narrow ? t(`tabs.short.${key}`) : t(`tabs.${key}`);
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
            hitSlop={4}
            style={[styles.tab, narrow && styles.narrow]}
          >
            <Icon color={colors[ink]} size={24} />
            {badge && <Badge count={badge.count} style={styles.badge} />}
            <Text
              variant="caption"
              color={ink}
              centered
              maxFontSizeMultiplier={MOST_GROWTH}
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
  scene: { flex: 1 },
  bar: { flexDirection: 'row', justifyContent: 'space-around', paddingHorizontal: 5 },
  // A long name takes room from its neighbours.
  tab: {
    minWidth: '18%',
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: 2,
  },
  narrow: { minWidth: '15%' },
  badge: { position: 'absolute', top: 4, start: '56%' },
  focused: { fontFamily: FONTS.bold },
});
