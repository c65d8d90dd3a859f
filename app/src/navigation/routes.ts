import type { Day } from '@crews/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PaywallReason } from '../screens/paywall/useGate';
import type { SuggestionName } from '../screens/today/suggestions';

export type TabRoutes = {
  Today: undefined;
  Month: undefined;
  Year: undefined;
  Crews: { crewId?: string } | undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  HabitDay: { habitId: string; day: Day };
  /** Without a habit it makes one: blank, from a suggestion, or to go on from a challenge. */
  HabitEditor: { habitId?: string; suggestion?: SuggestionName; sequelTo?: string };
  History: { habitId: string };
  Challenge: { habitId: string };
  Archive: undefined;
  Blocked: undefined;
  Moderation: { crewId: string };
  Story: { crewId: string; photoId?: string };
  PhotoPost: { crewId: string };
  Snapshots: undefined;
  Import: undefined;
  Language: undefined;
  Recap: { period: 'month' | 'year'; day: Day } | { period: 'challenge'; habitId: string };
  Print: { month: Day };
  Streak: { habitId: string };
  Notes: { habitId: string };
  Insights: { habitId: string };
  Timer: { habitId: string };
  Order: undefined;
  Themes: undefined;
  SignIn: undefined;
  Profile: undefined;
  Join: { code?: string };
  Scan: undefined;
  Invite: { crewId: string };
  CrewSettings: { crewId: string };
  /** With a crew it edits that crew; otherwise it starts one, from the habit if one is given. */
  CrewEditor: { crewId?: string; habitId?: string };
  Paywall: { reason?: PaywallReason };
};

export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
