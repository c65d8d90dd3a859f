import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { usePhone } from '../hooks/usePhone';
import { useWords } from '../hooks/useWords';
import { ChallengeScreen } from '../screens/challenge/ChallengeScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { ScanScreen } from '../screens/join/ScanScreen';
import { InviteScreen } from '../screens/crewSettings/InviteScreen';
import { CrewSettingsScreen } from '../screens/crewSettings/CrewSettingsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ProfileScreen } from '../screens/signIn/ProfileForm';
import { CrewEditorScreen } from '../screens/crewEditor/CrewEditorScreen';
import { HabitDayScreen } from '../screens/habitDay/HabitDayScreen';
import { HabitEditorScreen } from '../screens/habitEditor/HabitEditorScreen';
import { ArchiveScreen } from '../screens/history/ArchiveScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { QuestionProvider } from '../ui/Question';
import { useTheme } from '../ui/theme';
import { FollowCues } from './FollowCues';
import { linkingOf } from './linking';
import type { Routes, TabRoutes } from './routes';
import { Tabs } from './Tabs';
import { ThemesScreen } from '../screens/themes/ThemesScreen';
import { OrderScreen } from '../screens/order/OrderScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { StreakScreen } from '../screens/streak/StreakScreen';
import { PrintScreen } from '../screens/print/PrintScreen';
import { RecapScreen } from '../screens/recap/RecapScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { SnapshotsScreen } from '../screens/snapshots/SnapshotsScreen';
import { PhotoPostScreen } from '../screens/photoPost/PhotoPostScreen';
import { StoryScreen } from '../screens/story/StoryScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { BlockedScreen } from '../screens/blocked/BlockedScreen';

const Stack = createNativeStackNavigator<Routes>();

/** For what a screen asks the server directly. Nothing is kept, so nothing outlives a sign-out. */
const queries = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
});

export function Navigation() {
  const phone = usePhone();
  const container = useNavigationContainerRef<Routes>();
  const [linking] = useState(() => linkingOf(phone));
  const { scheme, colors } = useTheme();
  const { direction } = useWords();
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

  function countScreen() {
    const name = container.getCurrentRoute()?.name as keyof Routes | keyof TabRoutes | undefined;
    if (name) phone.usage.show(name === 'Tabs' ? 'Today' : name);
  }

  return (
    <NavigationContainer
      ref={container}
      onStateChange={countScreen}
      onReady={() => {
        countScreen();
        setReady(true);
      }}
      theme={theme}
      direction={direction}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <QueryClientProvider client={queries}>
            <QuestionProvider>{children}</QuestionProvider>
          </QueryClientProvider>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="HabitDay" component={HabitDayScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="CrewSettings" component={CrewSettingsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="Themes" component={ThemesScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Timer" component={TimerScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Streak" component={StreakScreen} />
        <Stack.Screen name="Print" component={PrintScreen} />
        <Stack.Screen name="Recap" component={RecapScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="PhotoPost" component={PhotoPostScreen} />
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="CrewEditor" component={CrewEditorScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {ready && <FollowCues />}
    </NavigationContainer>
  );
}
