import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ChallengeScreen } from '../screens/challenge/ChallengeScreen';
import { HabitDayScreen } from '../screens/habitDay/HabitDayScreen';
import { HabitEditorScreen } from '../screens/habitEditor/HabitEditorScreen';
import { ArchiveScreen } from '../screens/history/ArchiveScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { QuestionProvider } from '../ui/Question';
import { useTheme } from '../ui/theme';
import { FollowCues } from './FollowCues';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation() {
  const { scheme, colors } = useTheme();
  const [ready, setReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.card,
      text: colors.ink,
    },
  };
  return (
    <NavigationContainer
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <QuestionProvider>{children}</QuestionProvider>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="HabitDay" component={HabitDayScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {ready && <FollowCues />}
    </NavigationContainer>
  );
}
